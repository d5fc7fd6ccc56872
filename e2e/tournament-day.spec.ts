import { hasReference, referenceJson, WHY_SKIPPED } from '@/testing/reference';
import { clubOf } from '@/testing/samples';
import { type App, expect, test } from './app';

/** Closes the app, and opens the newest match again. */
async function restart(app: App) {
  await app.open();
  await app.tap(`match-${(await app.records()).at(-1)!.match.id}`);
}

async function setScore(app: App, a: string, b: string, ...choices: string[]) {
  await app.tap('menu', 'menu-set-score');
  await app.id('set-score-A').fill(a);
  await app.id('set-score-B').fill(b);
  await app.tap(...choices, 'dialog-confirm');
}

test('a day: a walkover, a match joined late, a retirement and a typed result, each with a restart', async ({
  app,
}) => {
  await app.open(clubOf());

  await test.step('a walkover', async () => {
    await app.tap('new-match', 'slot-A1', 'pick-A1', 'pick-B1', 'start');
    await app.expectScore(0, 0);
    await restart(app);
    await app.tap('menu', 'menu-ending', 'ending-walkover', 'ending-side-A', 'dialog-confirm');
    await expect(app.id('winner')).toContainText('Player B1');
  });

  await test.step('a retirement by the side that leads', async () => {
    await app.tap('back', 'new-match', 'slot-A1', 'pick-A2', 'pick-B2', 'start');
    await setScore(app, '20', '9');
    await app.rally(0.3, 0.8, 'A1', 'smash');
    await restart(app);
    await app.tap('menu', 'menu-ending');
    await expect(app.id(/^ending-(retired|disqualified|walkover)/)).toHaveCount(2);
    await app.tap('ending-retired', 'ending-side-A', 'dialog-confirm');
    await expect(app.id('winner')).toContainText('Player B2');
    await expect(app.id(/^game-score-/)).toHaveText(['21–9']);
  });

  await test.step('a result typed in', async () => {
    await app.tap('back', 'new-match', 'slot-A1', 'pick-B1', 'pick-B2', 'result-only');
    for (const [id, points] of Object.entries({ '1-A': '21', '1-B': '15', '2-A': '３０', '2-B': '29' }))
      await app.id(`result-${id}`).fill(points);
    await app.tap('start');
    await expect(app.id('winner')).toContainText('Player B1');
    await restart(app);
    await expect(app.id(/^game-score-/)).toHaveText(['21–15', '30–29']);
  });

  await test.step('doubles joined at 11–7, with the wrong server', async () => {
    await app.tap('back', 'new-match', 'format-doubles', 'pick-A1', 'pick-A2', 'pick-B1', 'pick-B2', 'start');
    await setScore(app, '11', '7', 'first-server-A1');
    await expect(app.id('server')).toHaveText('Player A1');
    await restart(app);
    await app.tap('menu', 'menu-service', 'first-server-B2', 'first-receiver-A2', 'dialog-confirm');
    await app.rally(0.3, 0.25, 'B2', 'serve');
    await app.expectScore(11, 8);
    await expect(app.id('server')).toHaveText('Player B2');
    await expect(app.id('receiver')).toHaveText('Player A1');
  });

  expect(
    (await app.records()).map(({ match }) => [match.status, match.winnerSide, match.ending?.kind]),
  ).toEqual([
    ['completed', 'B', 'walkover'],
    ['completed', 'B', 'retired'],
    ['completed', 'A', undefined],
    ['in_progress', null, undefined],
  ]);
});

test('after game 1 of Sindhu–Chochuwong is reopened and won again, Undo takes that point and no other', async ({
  app,
}) => {
  test.skip(!hasReference, WHY_SKIPPED);
  const { players, matches, games, rallies } = referenceJson('shuttleset-backup.json');
  const sindhu = players.find(({ name }) => /sindhu/i.test(name));
  const match = matches.find(({ date, sideA }) => date === '2021-01-29' && sideA[0] === sindhu.id);
  const own = games
    .filter(({ matchId }) => matchId === match.id)
    .map((game) => ({ ...game, rallies: rallies.filter(({ gameId }) => gameId === game.id) }));
  await app.openWithShuttleSet();
  await app.tap('tab-matches');
  await app.id('match-search').fill('sindhu');
  await app.tap(`match-${match.id}`, 'rally-1', 'edit-rally', 'delete-rally', 'dialog-confirm');
  await app.tap('continue', 'point-A', 'undo-last');
  await expect(app.id('redo')).toBeEnabled();
  const stored = (await app.records()).find((record) => record.match.id === match.id)!;
  expect(stored.games.map((played) => played.rallies.length)).toEqual(
    own.map((game, at) => game.rallies.length - Number(at === 0)),
  );
});
