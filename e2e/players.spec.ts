import { matchOf, player, sampleClub, scripted } from '@/testing/samples';
import { App, expect, test } from './app';

const ROW = /^player-(?!search)/;

const CLUB = {
  players: [player('A1', 'Ann', 'North'), player('B1', 'Bea', 'South'), player('cy', 'Cy', 'North')],
  matches: [scripted(matchOf('singles', { title: 'Spring Cup', bestOf: 1 }), 'A*21')],
};

const rows = (app) => app.id(ROW);

test('search results start at the top, and nothing hides a player just added', async ({ app, page }) => {
  await app.open(sampleClub(1, 0, 200));
  await app.tap('tab-players');
  await rows(app).first().hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByText('Player 1', { exact: true })).not.toBeInViewport();
  await app.id('player-search').fill('nroth player');
  await expect(page.getByText('Player 1', { exact: true })).toBeInViewport();

  await app.tap('team-filter', 'team-0');
  await app.addPlayer('Zoe', 'West');
  await expect(app.id('player-search')).toHaveValue('');
  await expect(rows(app).filter({ hasText: 'Zoe' })).toBeInViewport();
});

test('the team filter is remembered, and the team table follows it and the period', async ({ app }) => {
  await app.open(CLUB);
  await app.tap('tab-players', 'team-filter', 'team-0');
  await expect(rows(app)).toHaveCount(2);
  await app.open();
  await app.tap('tab-players');
  await expect(rows(app)).toHaveText(['AnnNorth · 1 match', 'CyNorth · No matches']);

  await app.tap('team-table');
  await expect(app.id('member-A1').getByTestId('member-figure')).toHaveText(['1–0', '–', '–']);
  await expect(app.id('member-B1')).toBeHidden();
  await app.tap('team-period');
  await app.id('period-from').fill('2026-04-02');
  await app.tap('sheet-close');
  await expect(app.id('member-A1')).toContainText('No matches in this period');

  await app.tap('back');
  await app.id('player-search').fill('bea');
  await app.tap('search-all-teams');
  await expect(rows(app)).toHaveText([/^Bea/]);
});

test('the remembered team hides nobody who was added from New Match since launch', async ({ app }) => {
  await app.open(CLUB);
  await app.tap('tab-players', 'team-filter', 'team-0');
  await expect(rows(app)).toHaveCount(2);
  await app.open();
  await app.tap('new-match', 'slot-A1');
  for (const name of ['Yan', 'Zoe']) {
    await app.tap('picker-add');
    await app.id('name-input').fill(name);
    await app.tap('dialog-confirm');
  }
  await app.tap('back', 'dialog-confirm', 'tab-players');
  await expect(rows(app)).toHaveText([/^Zoe.*New$/, /^Ann/, /^Cy/, /^Yan/]);
});

test('a form left open in a second tab saves only what was changed in it', async ({ app, context }) => {
  await app.open(CLUB);
  const second = new App(await context.newPage());
  await second.open();
  await second.tap('tab-players', 'edit-player-A1');
  await second.id('name-input').fill('Anna');

  await app.tap('tab-players', 'edit-player-A1', 'hand-left');
  await app.id('team-input').fill('North High');
  await app.tap('dialog-confirm');
  await expect(second.id('team-input')).toHaveValue('North High');
  // The team was saved as it was typed. The hand shows that the first tab's Save has arrived too.
  await expect(second.id('hand-left')).toBeChecked();
  await second.tap('dialog-confirm');

  await expect(app.id('player-A1')).toContainText('AnnaNorth High');
  await app.tap('edit-player-A1');
  await expect(app.id('hand-left')).toBeChecked();
});
