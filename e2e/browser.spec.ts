import { devices } from '@playwright/test';
import { clubOf, matchOf, scripted } from '@/testing/samples';
import { expect, test } from './app';

const FINISHED = clubOf(scripted(matchOf('singles', { bestOf: 1 }), 'A*21'));

/** Presses the browser's Back, and waits until the history is at the screen that stays. */
async function back(page, depth) {
  await page.evaluate(() => new Promise((moved) => (addEventListener('popstate', moved), history.back())));
  await page.waitForFunction((wanted) => history.state.depth === wanted, depth);
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
}

for (const reloads of [false, true]) {
  test(`Back closes a sheet, then the screen${reloads ? ', after a reload too' : ''}`, async ({
    app,
    page,
  }) => {
    await app.open(clubOf(scripted(matchOf(), 'A')));
    await app.tap('match-match');
    await app.expectScore(1, 0);
    if (reloads) await page.reload();
    await app.tap('net');
    await back(page, 1);
    await expect(app.id('shot-skip')).toBeHidden();
    await app.expectScore(1, 0);
    await back(page, 0);
    await expect(app.id('match-match')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL(/metadata/);
  });
}

test('Back asks before it drops a filled form', async ({ app, page }) => {
  await app.open(clubOf());
  await app.tap('new-match');
  await app.id('title').fill('Spring cup');
  await back(page, 1);
  await expect(app.id('dialog-confirm')).toBeVisible();
  await back(page, 1);
  await expect(app.id('dialog-confirm')).toBeHidden();
  await expect(app.id('title')).toHaveValue('Spring cup');
  await back(page, 1);
  await app.tap('dialog-confirm');
  await expect(app.id('new-match')).toBeVisible();
});

test('Back closes a dialog over a tab, then returns to the match list', async ({ app, page }) => {
  await app.open(clubOf());
  await app.tap('tab-players');
  await expect(app.id('add-player')).toBeVisible();
  await page.reload();
  await app.tap('add-player');
  await back(page, 1);
  await expect(app.id('name-input')).toBeHidden();
  await back(page, 0);
  await expect(app.id('new-match')).toBeVisible();
});

test('old finished matches bring a reminder, until a backup is saved', async ({ app }) => {
  await app.open(FINISHED);
  await expect(app.id('backup-reminder')).toContainText('1 match is not backed up');
  await app.tap('to-backup');
  await app.saveBackup();
  await app.tap('tab-matches');
  await expect(app.id('match-match')).toBeVisible();
  await expect(app.id('backup-reminder')).toBeHidden();
});

test.describe(() => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test("an iPhone's browser explains Add to Home Screen, and the installed app does not", async ({
    app,
    page,
  }) => {
    await app.open();
    await expect(app.id('home-screen-hint')).toContainText('Add to Home Screen');
    await page.addInitScript(() => (navigator.standalone = true));
    await app.open();
    await expect(app.id('new-match')).toBeVisible();
    await expect(app.id('home-screen-hint')).toBeHidden();
  });
});
