import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { clubOf, matchOf, player, sampleClub, scripted, storedValues } from '@/testing/samples';
import { type App, expect, test } from './app';

// A page prints in the device's fonts. Phones have a Japanese one, and a test machine may not.
const JAPANESE_FILE = 'node_modules/@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf';
const JAPANESE_FACE = `@font-face {
  font-family: "Hiragino Sans"; src: url(data:font/ttf;base64,${readFileSync(JAPANESE_FILE, 'base64')}) }`;

/** Taps through to the print dialog, and gives the page that went there, at the width it has on paper. */
async function printed(app: App, width: number, ...testIds: string[]) {
  await app.tap(...testIds);
  const frame = app.page.locator('iframe[data-printed]');
  const html = (await frame.getAttribute('srcdoc'))!;
  const paper = await app.page
    .context()
    .browser()!
    .newPage({ viewport: { width, height: 700 }, isMobile: false });
  await paper.setContent(html);
  await paper.addStyleTag({ content: JAPANESE_FACE });
  await paper.evaluate(() => document.fonts.load('1em "Hiragino Sans"', '名'));
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  const text = await paper.locator('body').innerText();
  const overflowing = await paper
    .locator('body, td, th')
    .evaluateAll((boxes) =>
      boxes.filter((box) => box.scrollWidth > box.clientWidth + 1).map((box) => box.textContent),
    );
  await paper.close();
  expect(overflowing).toEqual([]);
  return { text, pages: pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length };
}

const [LANDSCAPE, PORTRAIT] = [1048, 718];

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.print = () => frameElement!.setAttribute('data-printed', '');
  }),
);

test('a usual match prints on one page, with markup in its title as text', async ({ app }) => {
  await app.open(
    clubOf(
      scripted(matchOf('doubles', { title: '<b>Open</b> & co' }), 'AB*19 A A', 'AB*21 B B', 'AB*19 A A'),
    ),
  );
  const { text, pages } = await printed(app, LANDSCAPE, 'match-match', 'menu', 'print-sheet');
  expect(pages).toBe(1);
  expect(text).toMatch(/<b>Open<\/b> & co.*1 Apr 2026.*Winner: Player A1 \/ Player A2.*Umpire’s signature/s);
});

test('three games of 30–29 with 40-character names print whole on two pages', async ({ app }) => {
  const players = ['A1', 'A2', 'B1', 'B2'].map((id, at) =>
    player(id, '甲乙丙丁'[at].padStart(40, '長い名前'), '所属'.repeat(20)),
  );
  await app.open({ players, matches: [scripted(matchOf('doubles'), 'AB*29 A', 'AB*29 B', 'AB*29 A')] });
  const { text, pages } = await printed(app, LANDSCAPE, 'match-match', 'menu', 'print-sheet');
  expect(pages).toBe(2);
  // In the result, and on each game's two bands.
  expect(text.match(new RegExp(players[3].name, 'g'))).toHaveLength(7);
});

test('the player report is one page that names its filter and has the screen’s figures', async ({ app }) => {
  const club = sampleClub(14, 20, 8);
  await app.open(club);
  await app.tap('tab-players', `player-${club.players[0].id}`, 'filter-doubles');
  const { text, pages } = await printed(app, PORTRAIT, 'print-report');
  expect(pages).toBe(1);
  expect(text).toContain('North Club · Doubles');
  expect(text).toMatch(new RegExp(`Points won\\s+${await app.id('points-won').innerText()}\\s`));
});

test('with no share sheet or clipboard API a result is still copied, and right-to-left names keep their places', async ({
  app,
  page,
}) => {
  // As over plain HTTP.
  await page.addInitScript(() =>
    ['share', 'clipboard'].forEach((api) => Reflect.deleteProperty(Navigator.prototype, api)),
  );
  await app.open({
    players: [player('A1', 'דוד'), player('B1', 'محمد')],
    matches: [scripted(matchOf('singles', { bestOf: 1 }), 'B*3 A*21')],
  });
  await app.tap('match-match', 'menu', 'share-result');
  await expect(app.id('toast')).toContainText('Copied');

  await page.setContent('<div dir="auto" contenteditable="plaintext-only"></div>');
  const chat = page.locator('[contenteditable]');
  await chat.press('ControlOrMeta+V');
  await expect(chat).toContainText('21–3');
  const [first, second] = await chat.evaluate((box) => {
    box.textContent = (box as HTMLElement).innerText.split('\n')[1];
    return ['דוד', 'محمد'].map((name) => {
      const range = new Range();
      range.setStart(box.firstChild!, box.textContent.indexOf(name));
      range.setEnd(box.firstChild!, range.startOffset + name.length);
      return range.getBoundingClientRect().x;
    });
  });
  expect(first).toBeLessThan(second);
});

test('the list shares one day, or all that a search shows', async ({ app, page }) => {
  const shared: string[] = [];
  await page.exposeFunction('keepShared', ({ text }: ShareData) => void shared.push(text!));
  await page.addInitScript('navigator.share = (data) => keepShared(data)');
  const listed = [
    ['Cup', '2026-04-02'],
    ['League', '2026-04-02'],
    ['Cup', '2026-04-01'],
  ];
  await app.open(
    clubOf(
      ...listed.map(([title, date], at) => scripted(matchOf('singles', { id: `m${at}`, title, date }), 'A')),
    ),
  );
  await app.tap('share-day-2026-04-02');
  await app.id('match-search').fill('cup');
  await expect(app.id('match-m1')).toBeHidden();
  await app.tap('share-results');
  await expect
    .poll(() => shared.map((text) => text.match(/^. Apr.*/gm)))
    .toEqual([
      ['2 Apr 2026 · Cup', '2 Apr 2026 · League'],
      ['2 Apr 2026 · Cup', '1 Apr 2026 · Cup'],
    ]);
});

test('every readable match is downloaded as CSV, and one that is not is reported', async ({ app, page }) => {
  const values = await storedValues(
    clubOf(...['one', 'two', 'bad'].map((id) => scripted(matchOf('singles', { id }), 'A B A'))),
  );
  values.set('rallies:bad-g1', '{');
  await app.open(values);
  await app.tap('tab-settings');
  for (const [table, rows] of Object.entries({ matches: 2, rallies: 6 })) {
    const download = page.waitForEvent('download');
    await app.tap(`export-${table}`);
    const bytes = readFileSync(await (await download).path());
    expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
    expect(parse(bytes, { bom: true, columns: true })).toHaveLength(rows);
    await expect(app.id('toast')).toHaveText('1 match could not be read, and is left out.');
  }
});
