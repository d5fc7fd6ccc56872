import { localDay } from '@/services/rules/days';
import { clubOf, matchOf, player, sampleClub, scripted, SLOT_PLAYERS } from '@/testing/samples';
import { expect, test } from './app';

const today = localDay(new Date());

test("New Match takes over the day's last, and starts in 5 or 7 taps even when the format changes", async ({
  app,
}) => {
  const last = matchOf('doubles', { title: 'Spring Cup', date: today, bestOf: 1 });
  await app.open({ players: [player('guest', 'Aaron'), ...SLOT_PLAYERS], matches: [scripted(last, 'A*21')] });
  await app.tap('new-match', 'slot-A1');
  await expect(app.id(/^pick-/).last()).toContainText('Aaron');
  await app.tap('pair-B1-B2', 'pair-A1-A2', 'start');
  await expect(app.id('server')).toHaveText('Player B1');
  await app.tap('back');

  await app.tap('new-match', 'format-singles', 'pick-A2', 'pick-guest', 'start');
  await app.expectScore(0, 0);
  await app.tap('back');

  await app.tap('new-match', 'format-doubles', 'pick-A1', 'pick-B1', 'pick-A2', 'pick-B2', 'start');
  await app.expectScore(0, 0);
  const carried = { title: 'Spring Cup', date: today, bestOf: 1 };
  expect((await app.records()).slice(1).map(({ match }) => match)).toMatchObject([
    { ...carried, sideA: ['B1', 'B2'], sideB: ['A1', 'A2'] },
    { ...carried, sideA: ['A2'], sideB: ['guest'] },
    { ...carried, sideA: ['A1', 'B1'], sideB: ['A2', 'B2'] },
  ]);
});

test('a result is typed in, refused with the reason, kept on Back, and corrected afterwards', async ({
  app,
  page,
}) => {
  const typeScore = async (field: string, a: string, b: string) => {
    await app.id(`${field}-A`).fill(a);
    await app.id(`${field}-B`).fill(b);
  };
  await app.open(clubOf());
  await app.tap('new-match', 'slot-A1', 'pick-A1', 'pick-B1', 'back', 'dialog-cancel', 'result-only');
  await expect(page.getByRole('radio', { name: '30' })).toHaveCount(0);
  await typeScore('result-1', '25', '15');
  await expect(app.text('The game would have ended at 21–15.')).toBeVisible();
  await typeScore('result-1', '２１', ' 15');
  await expect(app.id('result-3-A')).toBeHidden();
  await typeScore('result-2', '29', '30');
  await expect(app.id('start')).toBeDisabled();
  await typeScore('result-3', '21', '9');
  await app.tap('start');
  await expect(app.id(/^game-score-/)).toHaveText(['21–15', '29–30', '21–9']);
  await expect(app.id('winner')).toContainText('Player A1');

  await app.tap('game-3');
  await expect(app.id(/^rally-/)).toHaveCount(1);
  await app.tap('rally-30', 'edit-rally');
  await typeScore('reached', '19', '21');
  await app.tap('save');
  await expect(app.text('The match will go to Player B1')).toBeVisible();
  await app.tap('dialog-confirm');
  await expect(app.id('winner')).toContainText('Player B1');
});

test('the list is grouped by day, and a search by player, team or title starts at its top', async ({
  app,
  page,
}) => {
  const { players, matches } = sampleClub(1, 20);
  const old = (id: string, change = {}) =>
    scripted(matchOf('singles', { id, date: '2020-05-05', ...change }), 'AAB');
  await app.open({
    players: [...players, player('A1', 'Kento Momota', 'Tokyo'), ...SLOT_PLAYERS.slice(1)],
    matches: [
      ...matches,
      old('one'),
      old('two', { sideA: ['A2'], firstServerId: 'A2', title: 'Golden Week' }),
    ],
  });
  const rows = app.id(/^match-(?!search)/);
  await rows.first().hover();
  await page.mouse.wheel(0, 900);
  await expect(app.id('day-2026-04-01')).not.toBeInViewport();
  await app.id('match-search').fill('league');
  await expect(app.id('day-2026-04-01')).toBeInViewport();
  for (const [query, id] of [
    ['momota kento', 'one'],
    ['golden', 'two'],
    ['tokyo', 'one'],
  ]) {
    await app.id('match-search').fill(query);
    await expect(app.id(`match-${id}`)).toBeInViewport();
    await expect(rows).toHaveCount(1);
    await expect(app.id(/^day-/)).toContainText('5 May 20201 match');
  }
  await app.id('match-search').fill('zzzz');
  await expect(app.text('No matches found')).toBeVisible();
  await app.tap('new-match', 'back');
  await expect(app.id('match-search')).toHaveValue('');
});

test('endings show in the list and in Match Detail, without an unplayed game, and are taken back', async ({
  app,
  page,
}) => {
  const ended = (id: string, kind, side, ...games: string[]) =>
    scripted(matchOf('singles', { id, ending: { kind, side } }), ...games);
  await app.open(
    clubOf(ended('retired', 'retired', 'A', 'B A*21', ''), ended('walkover', 'walkover', 'B', '')),
  );
  await expect(app.id('match-retired')).toHaveText(/Player A1Retired21Player B1\D1$/);
  await expect(app.id('match-walkover')).toHaveText(/Player A1Walkover\DPlayer B1$/);
  await app.tap('match-retired');
  await expect(app.id('winner')).toHaveText('Player B1');
  await expect(app.id(/^game-score-/)).toHaveText(['21–1']);
  await app.tap('edit-match', 'delete-match');
  await expect(page.getByRole('dialog')).toContainText('21–1 · Retired');
  await app.tap('dialog-cancel', 'back', 'resume', 'dialog-confirm');
  await app.expectScore(0, 0);
  await app.tap('menu', 'menu-points', 'redo');
  await expect(app.id('winner')).toHaveText('Player B1');
});

test('a repaired match is marked until it is confirmed, and takes a note', async ({ app }) => {
  await app.open(clubOf(scripted(matchOf('singles', { isGuessed: true }), 'AB')));
  await expect(app.id('match-match')).toContainText('To be checked');
  await app.tap('match-match', 'menu', 'menu-note');
  await app.id('note-input').fill('x'.repeat(501));
  await expect(app.id('dialog-confirm')).toBeDisabled();
  await app.id('note-input').fill('Windy at the far end');
  await app.tap('dialog-cancel', 'dialog-cancel', 'dialog-confirm');
  await expect(app.id('note')).toContainText('Windy at the far end');
  await app.tap('check-match', 'save');
  await expect(app.id('note')).toBeVisible();
  await expect(app.id('guessed')).toBeHidden();
  await app.tap('back');
  await expect(app.id('match-match')).toContainText('In progress');
});

test('dragging a list scrolls it, and opens nothing', async ({ app, page }) => {
  await app.open(sampleClub(1, 20));
  const first = app.id(/^match-/).filter({ hasText: 'round 20' });
  await expect(first).toContainText('Completed');
  const touch = await page.context().newCDPSession(page);
  for (let at = 700; at >= 300; at -= 20) {
    await touch.send('Input.dispatchTouchEvent', {
      type: at === 700 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 200, y: at }],
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(first).not.toBeInViewport();
  await expect(app.id('tab-matches')).toBeVisible();
});

test('a swipe deletes a match, after a confirm', async ({ app, page }) => {
  await app.open(clubOf(scripted(matchOf(), 'A')));
  const touch = await page.context().newCDPSession(page);
  async function swipe() {
    const { y } = (await app.id('match-match').boundingBox())!;
    for (let x = 340; x >= 140; x -= 20) {
      await touch.send('Input.dispatchTouchEvent', {
        type: x === 340 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y: y + 30 }],
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await swipe();
  await app.tap('dialog-cancel');
  await expect.poll(async () => Math.round((await app.id('match-match').boundingBox())!.x)).toBe(16);
  await swipe();
  await app.tap('dialog-confirm');
  await expect(app.text('No matches yet')).toBeVisible();
  expect([...(await app.stored()).keys()].sort()).toEqual(['matches', 'players']);
});
