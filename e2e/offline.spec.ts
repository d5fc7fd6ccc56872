import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, type Page, test as base } from '@playwright/test';
import sirv from 'sirv';
import { App } from './app';

/** A static host of its own, with the app in a sub-folder and nothing at the root. */
const test = base.extend<{ host: { url: string; folder: string; stop: () => void } }>({
  host: async ({ page: _ }, run, info) => {
    const folder = info.outputPath('site/club/app');
    cpSync('dist', folder, { recursive: true });
    const server = createServer(sirv(info.outputPath('site'), { dev: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const stop = () => server.close().closeAllConnections();
    await run({ url: `http://127.0.0.1:${server.address().port}/club/app/`, folder, stop });
    stop();
  },
});

async function scoreFirstPoint(app: App) {
  await app.addPlayer('Player 1');
  await app.addPlayer('選手二');
  await app.tap('tab-matches', 'new-match', 'slot-A1');
  for (const name of ['Player 1', '選手二'])
    await app
      .id(/^pick-/)
      .filter({ hasText: name })
      .tap();
  await app.tap('start');
  await app.rally(0.3, 0.8, 'A1', 'smash');
  await app.expectScore(1, 0);
}

const untilStored = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit under a sub-path, everything works with the server gone', async ({ page, host }) => {
    const app = new App(page);
    await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
    await page.goto(host.url);
    await untilStored(page);
    expect(await page.evaluate('askedToPersist')).toBe(true);
    const devTools = await page.context().newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    await devTools.send('Network.clearBrowserCache');
    host.stop();

    await page.addInitScript(() => (window.print = () => frameElement!.setAttribute('data-printed', '')));
    const failed = [];
    page.on('requestfailed', (request) => failed.push(request.url()));
    await page.reload();
    await scoreFirstPoint(app);
    await page.reload();
    await app.expectScore(1, 0);
    await page.waitForFunction(() =>
      [...document.fonts].some(({ family, status }) => /BIZ/.test(family) && status === 'loaded'),
    );
    await app.tap('menu', 'menu-points', 'menu', 'print-sheet');
    await expect(page.frameLocator('iframe[data-printed]').locator('body')).toContainText('選手二');
    await page.goto(host.url);
    expect(JSON.parse(String(await app.saveBackup())).rallies).toHaveLength(1);
    expect(failed).toEqual([]);
  });

  test('a new version waits until the app is closed', async ({ page, context, host }) => {
    const app = new App(page);
    await page.goto(host.url);
    await untilStored(page);
    await scoreFirstPoint(app);

    const file = (name: string) => join(host.folder, name);
    const oldPage = readdirSync(host.folder).find((name) => name.startsWith('index-'))!;
    const newPage = `index-${'0'.repeat(32)}.html`;
    const html = readFileSync(file(oldPage), 'utf8').replace('<title>', '<title>New ');
    for (const name of ['index.html', newPage]) writeFileSync(file(name), html);
    writeFileSync(file('sw.js'), readFileSync(file('sw.js'), 'utf8').replaceAll(oldPage, newPage));
    rmSync(file(oldPage));

    await page.evaluate(async () => (window.updated = await (await navigator.serviceWorker.ready).update()));
    await page.waitForFunction('updated.waiting');
    await app.tap('point-B');
    await app.expectScore(1, 1);
    expect(await page.evaluate('updated.waiting.state')).toBe('installed');
    await page.reload();
    await app.expectScore(1, 1);
    await expect(page).not.toHaveTitle(/^New/);

    await page.close();
    const reopened = await context.newPage();
    await expect(async () => {
      await reopened.goto(host.url);
      const title = await reopened.title();
      await reopened.goto('about:blank');
      expect(title).toMatch(/^New/);
    }).toPass({ timeout: 15_000 });
  });
});

test('over plain HTTP the app scores and restores', async ({ page }) => {
  // The name is answered from disk. A browser would count localhost as secure.
  await page.route('http://hall.test/**', (route) =>
    route.fulfill({
      path: join('dist', new URL(route.request().url()).pathname.replace(/\/$/, '/index.html')),
    }),
  );
  await page.goto('http://hall.test/');
  expect(await page.evaluate('isSecureContext')).toBe(false);
  const app = new App(page);
  await scoreFirstPoint(app);
  await app.tap('back');
  await app.restore('testing/frozen/backup-v1.json');
  expect((await app.records()).length).toBeGreaterThan(1);
});

test('the first screen in English takes at most 1.2 MB, gzipped', async ({ page }) => {
  const bodies = [];
  page.on('response', (response) => bodies.push(response.body()));
  await new App(page).open();
  const sizes = (await Promise.all(bodies)).map((body) => gzipSync(body).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_200_000);
});
