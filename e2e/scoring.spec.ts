import { hasReference, referenceJson, WHY_SKIPPED } from '@/testing/reference';
import { clubOf, matchOf, player, scripted, shotAt, SLOT_PLAYERS } from '@/testing/samples';
import { App, expect, test } from './app';

async function scoring(app: App, match = matchOf(), ...games) {
  await app.open(clubOf(scripted(match, ...(games.length ? games : ['']))));
  await app.tap('match-match');
  await expect(app.id('court')).toBeVisible();
}

const MATCH_ROW = /^match-(?!search)/;

/** The picker stays open from one empty place to the next. */
const pick = (app: App, name: string) =>
  app
    .id(/^pick-/)
    .filter({ hasText: name })
    .tap();

const storedRallies = async (app: App) => (await app.records())[0].games.flatMap(({ rallies }) => rallies);

test('checks 1–4, 6 and 12: from a fresh install to a corrected score, offline and after a restart', async ({
  app,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  await expect(app.text('No matches yet')).toBeVisible();
  await app.tap('tab-players');
  await expect(app.text('Add your first player')).toBeVisible();
  await app.addPlayer('Home');
  await app.addPlayer('Away');
  await app.tap('tab-matches', 'new-match');
  await app.seat('A1', 'Home');
  await pick(app, 'Away');
  await app.tap('first-server-B1', 'start');
  await app.expectScore(0, 0);
  await expect(app.id('server')).toHaveText('Away');
  expect((await app.id('court').boundingBox())!.height).toBeGreaterThanOrEqual(547);

  await app.rally(0.3, 0.8, 'A1', 'smash');
  await app.expectScore(1, 0);
  await expect(app.id('toast')).toHaveText('A 1–0');
  await expect(app.id('server')).toHaveText('Home');

  await app.rally(1.1, 0.8, 'A1', 'skip');
  await app.expectScore(1, 1);
  await expect(app.id('server')).toHaveText('Away');
  expect((await storedRallies(app))[1]).toMatchObject({ shotType: null, landing: 'out' });

  await app.tap('net', 'hitter-B1', 'shot-drop');
  await app.expectScore(2, 1);
  await app.tap('undo');
  await app.expectScore(1, 1);
  await expect(app.id('server')).toHaveText('Away');

  await context.setOffline(false);
  await app.open();
  await app.id(MATCH_ROW).tap();
  await app.expectScore(1, 1);
});

test('check 5: the cap ends the game, and the dialog survives a restart', async ({ app }) => {
  await scoring(app, matchOf(), 'AB*29');
  await expect(app.id('notice')).toHaveText('Game point A · Game point B');
  await app.rally(0.5, 0.8, 'A1', 'smash');
  await expect(app.id('game-result')).toHaveText('30–29');
  await app.tap('undo-last');
  await app.expectScore(29, 29);
  await app.tap('point-A');
  await expect(app.id('next-game')).toBeVisible();
  await app.open();
  await app.tap('match-match', 'next-game');
  await app.expectScore(0, 0);
  await expect(app.id('notice')).toContainText('Change ends');
  await expect(app.id('undo')).toBeDisabled();
});

test('check 8: doubles needs four different players; the cap is remembered', async ({ app }) => {
  await app.open({ players: SLOT_PLAYERS.slice(0, 3), matches: [] });
  await app.tap('new-match', 'format-doubles');
  for (const slot of ['A1', 'A2', 'B1']) await pick(app, `Player ${slot}`);
  await app.tap('sheet-close');
  await expect(app.id('start')).toBeDisabled();
  await expect(app.id('form-problem')).toHaveText('Doubles needs 2 players on each side');
  await app.tap('slot-B2');
  await expect(app.id('pick-A1')).toBeDisabled();
  await app.id('picker-search').fill('Guest');
  await app.tap('picker-add', 'dialog-confirm', 'first-server-A2', 'first-receiver-B2');
  await app.id('game-length').selectOption('15');
  await app.tap('cap-21', 'start');
  await expect(app.id('server')).toHaveText('Player A2');
  await expect(app.id('receiver')).toHaveText('Guest');
  await app.tap('back', 'new-match');
  await app.id('game-length').selectOption('15');
  await expect(app.id('cap-21')).toBeChecked();
});

test('check 9: a selected rally shows its spot and shot', async ({ app }) => {
  await scoring(app, matchOf(), [shotAt('A1', 0.2, 0.9, 'drop'), shotAt('B1', 0.8, 0.1)]);
  await app.tap('menu', 'menu-points', 'rally-1');
  await expect(app.id('selected-rally')).toHaveText('Rally 1 · Drop · Winner');
  const first = (await app.id('selected-spot').boundingBox())!;
  await app.tap('rally-2');
  await expect(app.id('selected-rally')).toContainText('Smash');
  const second = (await app.id('selected-spot').boundingBox())!;
  expect([first.x > second.x + 100, first.y < second.y - 30]).toEqual([true, true]);
});

test('a mouse scores too, and a dialog closes from its backdrop', async ({ app, page }) => {
  await scoring(app);
  const { x, y } = await app.pointOf(0.3, 0.8);
  await page.mouse.click(x, y);
  await app.id('shot-smash').dblclick();
  await app.expectScore(1, 0);
  await app.tap('menu', 'menu-abandon');
  await expect(app.id('dialog-confirm')).toBeVisible();
  await page.mouse.click(20, 20);
  await expect(app.id('dialog-confirm')).toBeHidden();
  expect(await storedRallies(app)).toMatchObject([
    { landingX: expect.closeTo(0.3, 2), landingY: expect.closeTo(0.8, 2) },
  ]);
});

test('the sheet says the call, the lens moves the spot, no button moves, and dismissing saves nothing', async ({
  app,
}) => {
  await scoring(app);
  const places = () =>
    Promise.all(['hitter-A1', 'shot-smash', 'shot-skip', 'sheet-net'].map((id) => app.id(id).boundingBox()));
  await app.tapCourt(0.3, 1.008);
  await expect(app.id('verdict')).toHaveText('In, point to A');
  const first = await places();
  await app.tap('call-out');
  await expect(app.id('verdict')).toHaveText('Out, point to B');
  await app.id('lens').tap({ position: { x: 62, y: 100 } });
  await expect(app.id('verdict')).toHaveText('In, point to A');
  await expect(app.id('call-out')).toBeHidden();
  await app.tap('sheet-cancel');
  await app.tapCourt(0.8, 0.7);
  await expect(app.id('serve-verdict')).toHaveText('If a serve: Out, point to B');
  expect(await places()).toEqual(first);
  await app.id('backdrop').tap({ position: { x: 20, y: 20 } });
  expect(await storedRallies(app)).toEqual([]);
});

test('rapid taps act once, and never reach what lies beneath', async ({ app, page }) => {
  await scoring(app);
  async function drum(point) {
    await app.pause();
    // Sent together, so that a slow machine cannot stretch the gap between the taps.
    await Promise.all([
      page.touchscreen.tap(point.x, point.y),
      page.touchscreen.tap(point.x + 4, point.y + 3),
      page.touchscreen.tap(point.x, point.y),
    ]);
    await app.pause();
  }
  async function drumOn(testId) {
    const box = (await app.id(testId).boundingBox())!;
    await drum({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
  }
  await drum(await app.pointOf(0.5, 0.2));
  await app.expectScore(0, 0);
  await drumOn('shot-skip');
  await app.expectScore(0, 1);
  await drum(await app.pointOf(0.5, 0.8));
  await drumOn('shot-smash');
  await expect(app.id('shot-skip')).toBeHidden();
  await drumOn('point-A');
  await app.expectScore(2, 1);
  await drumOn('undo');
  await app.expectScore(1, 1);
});

test('with storage full, a rally gets the toast and stays on screen for a retry', async ({ app, page }) => {
  await scoring(app, matchOf(), 'A');
  await app.fillStorage();
  await app.tapCourt(0.3, 0.8);
  await app.tap('shot-smash');
  await expect(app.id('toast')).toHaveText('Could not save — try again');
  await app.expectScore(1, 0);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('shot-smash');
  await app.expectScore(2, 0);
});

test('rotation keeps the entry, and swapped ends are remembered', async ({ app, page }) => {
  await scoring(app);
  await app.tapCourt(0.3, 0.8);
  await page.setViewportSize({ width: 844, height: 390 });
  await app.tap('shot-smash', 'menu', 'menu-swap');
  await expect(app.id('toast')).toHaveText('Ends swapped');
  await app.open();
  await app.tap('match-match');
  expect((await app.id('end-A').boundingBox())!.x).toBeGreaterThan(422);
  await app.rally(0.3, 0.8, 'A1', 'smash');
  const spot = { landingX: expect.closeTo(0.3, 2), landingY: expect.closeTo(0.8, 2) };
  expect(await storedRallies(app)).toMatchObject([spot, spot]);
});

test('match point opens Match Detail, where Undo asks first only after a reload', async ({ app, page }) => {
  await scoring(app, matchOf(), 'A*21', 'A*20');
  await expect(app.id('notice')).toHaveText('Match point A');
  await app.tap('point-A');
  await expect(app.id('game-score-2')).toHaveText('21–0');
  await app.tap('undo-last');
  await app.expectScore(20, 0);
  await app.tap('redo');
  await expect(page).toHaveURL(/MatchDetail/);
  await page.reload();
  await app.tap('undo-last');
  await expect(page.getByRole('dialog')).toContainText('Game 2 ended 21–0');
});

test('a pair has a line for each name, at the end of a game and in Set score', async ({ app, page }) => {
  const players = [player('A1', '佐々木 翔太'), player('A2', '佐々木 健太'), player('B1'), player('B2')];
  const lines = /^\p{Cf}*佐々木 翔太\p{Cf}*\n\p{Cf}*佐々木 健太\p{Cf}*$/mu;
  const dialog = page.getByRole('dialog');
  await app.open({ players, matches: [scripted(matchOf('doubles'), 'A*21')] });
  await app.tap('match-match');
  await expect(dialog).toContainText(lines, { useInnerText: true });
  await app.tap('next-game', 'menu', 'menu-set-score');
  await expect(dialog).toContainText(lines, { useInnerText: true });
});

test('away from the court, a toast stands below the page and covers nothing', async ({ app }) => {
  await app.open(clubOf());
  await app.tap('new-match', 'slot-A1', 'pick-A1', 'pick-B1');
  await app.fillStorage();
  await app.tap('start');
  const toast = (await app.id('toast').boundingBox())!;
  const start = (await app.id('start').boundingBox())!;
  expect(toast.y).toBeGreaterThanOrEqual(start.y + start.height);
});

test.describe(() => {
  test.use({ locale: 'ja-JP', viewport: { width: 320, height: 568 } });

  test('a change of ends is said in full beside the countdown, in Japanese on a small phone', async ({
    app,
  }) => {
    await scoring(app, matchOf(), 'A*21', '');
    expect(await app.id('notice').evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
});

test("two tabs on one match keep each other's rallies", async ({ app, context }) => {
  await scoring(app);
  const other = new App(await context.newPage());
  await other.open();
  await other.tap('match-match');
  await app.tapCourt(0.3, 0.8);
  await other.tap('point-B');
  await app.tap('shot-smash');
  // Both buttons are pressed in the same millisecond.
  const pressAt = (button, time) => {
    while (Date.now() < time);
    button.click();
  };
  for (let points = 2; points <= 9; points++) {
    const time = Date.now() + 200;
    await Promise.all([
      app.id('point-A').evaluate(pressAt, time),
      other.id('point-B').evaluate(pressAt, time),
    ]);
    for (const tab of [app, other]) await tab.expectScore(points, points);
  }
});

test('a match can be scored by accessible name and keyboard alone', async ({ app, page }) => {
  await scoring(app, matchOf('singles', { pointsPerGame: 11, cap: 11, bestOf: 1 }));
  await page.getByRole('button', { name: /^Court/ }).press('Enter');
  await page.getByRole('radio', { name: 'B’s half' }).press('Enter');
  for (const name of ['Rear left', 'Clear'])
    await page.getByRole('button', { name, exact: true }).press('Enter');
  await app.expectScore(1, 0);
  expect(await storedRallies(app)).toMatchObject([
    { landingX: expect.closeTo(0.78, 2), landingY: expect.closeTo(0.92, 2) },
  ]);
  await page.getByRole('button', { name: 'Point only, to B' }).focus();
  for (let points = 1; points <= 11; points++) {
    await page.keyboard.press('Enter');
    if (points < 11)
      await expect(page.locator('[aria-live]').getByTestId('toast')).toHaveText(`B ${points}–1`);
  }
  await expect(app.id('game-score-1')).toHaveText('1–11');
});

test('the Fuzhou Open 2019 final, tapped rally by rally', async ({ app }) => {
  test.skip(!hasReference, WHY_SKIPPED);
  const { players, matches, games, rallies } = referenceJson('shuttleset-backup.json');
  const match = matches.find(({ title }) => title === 'Fuzhou Open 2019 Finals');
  const gameIds = games.filter(({ matchId }) => matchId === match.id).map(({ id }) => id);
  const source = rallies.filter(({ gameId }) => gameIds.includes(gameId));
  const [nameA, nameB] = [match.sideA[0], match.sideB[0]].map(
    (id) => players.find((player) => player.id === id).name,
  );

  await app.open();
  await app.addPlayer(nameA);
  await app.addPlayer(nameB);
  await app.tap('tab-matches', 'new-match');
  await app.seat('A1', nameA);
  await pick(app, nameB);
  await app.tap('start');
  const area = (await app.id('court-area').boundingBox())!;
  for (const [at, rally] of source.entries()) {
    if (at > 0 && rally.seq === 1) {
      await app.tap('next-game');
      await app.expectScore(0, 0);
    }
    if (at === 50) {
      await app.open();
      await app.id(MATCH_ROW).tap();
    }
    if (rally.landing === 'net') await app.tap('net');
    else {
      // Unlike `tapCourt`, this waits for the shield only where it covers the spot.
      const { x, y } = await app.pointOf(rally.landingX, rally.landingY);
      await app.id('court-area').tap({ position: { x: x - area.x, y: y - area.y } });
    }
    await app.tap(`hitter-${rally.hitterSide}1`);
    if (rally.landing === 'out' && (await app.id('call-out').isVisible())) await app.tap('call-out');
    await app.tap(`shot-${rally.shotType}`);
    if (at < source.length - 1) await app.expectScore(rally.scoreAAfter, rally.scoreBAfter);
  }

  await expect(app.id(/^game-score-/)).toHaveText(['21–15', '17–21', '21–18']);
  const stored = await storedRallies(app);
  expect(stored).toHaveLength(113);
  expect(stored).toMatchObject(
    source.map(({ hitterSide, shotType, landing }) => ({ hitterSide, shotType, landing })),
  );
  const errors = stored.map((rally, at) =>
    Math.hypot((rally.landingX - source[at].landingX) * 6.1, (rally.landingY - source[at].landingY) * 13.4),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(0.05);
});
