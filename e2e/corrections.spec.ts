import { clubOf, matchOf, scripted, shotAt } from '@/testing/samples';
import { App, expect, test } from './app';

const winners = (script: string) =>
  [...script].map((side) => shotAt(`${side}1`, 0.5, side === 'A' ? 0.8 : 0.2));

/** Opens a finished game of a match in Match Detail, and moves rally 5 out of the court. */
async function hitFifthOut(app: App, script: string) {
  await app.open(clubOf(scripted(matchOf(), winners(script), 'A')));
  await app.tap('match-match', 'menu', 'menu-points', 'game-1', 'rally-5', 'edit-rally');
  await app.tapCourt(1.1, script[4] === 'A' ? 0.8 : 0.2, 'edit-court');
  await app.tap('save');
}

test('check 7: the game reopens, and scoring links to it', async ({ app, page }) => {
  await hitFifthOut(app, 'A'.repeat(21));
  await expect(page.getByRole('dialog', { name: 'This changes the result' })).toContainText(
    'It will be unfinished, at 20–1',
  );
  await app.tap('dialog-confirm');
  await expect(app.id('game-score-1')).toHaveText('20–1');
  await expect(app.id('rally-5')).toContainText('4–1');
  await app.tap('back', 'other-game', 'point-A');
  await expect(app.id('game-result')).toHaveText('21–1');
  await app.tap('dialog-confirm');
  await app.expectScore(1, 0);
});

test('check 7: the game ends earlier, and reversing the edit brings the rest back', async ({ app }) => {
  await hitFifthOut(app, `AAAAB${'A'.repeat(16)}BBA`);
  await expect(app.text(/will end 21–0 instead of 21–3[^]*3 rallies will be kept/)).toBeVisible();
  await app.tap('dialog-confirm');
  await expect(app.id('game-score-1')).toHaveText('21–0');
  expect((await app.records())[0].games[0]).toMatchObject({ countedRallies: 21, rallies: { length: 24 } });
  await app.tap('edit-rally');
  await app.tapCourt(0.5, 0.2, 'edit-court');
  await app.tap('save', 'dialog-confirm');
  await expect(app.id('game-score-1')).toHaveText('21–3');
});

test("check 7: the game's winner changes, and with it the next server", async ({ app }) => {
  await hitFifthOut(app, `${'AB'.repeat(20)}AA`);
  await expect(app.text(/will go to B, 19–21 instead of 22–20/)).toBeVisible();
  await app.tap('dialog-confirm');
  await expect(app.id('game-score-1')).toHaveText('19–21');
  expect((await app.records())[0].games[1].game.firstServerId).toBe('B1');
});

test('a rally is inserted, changed and deleted, and leaving asks first', async ({ app }) => {
  await app.open(clubOf(scripted(matchOf(), winners('AAB'))));
  await app.tap('match-match', 'menu', 'menu-points', 'rally-2', 'edit-rally', 'insert-rally');
  await expect(app.id('save')).toBeDisabled();
  await app.tap('edit-point-B', 'save');
  await expect(app.id('rally-2')).toContainText(/Point only.*1–1/);
  await expect(app.id('rally-2')).toBeChecked();
  await app.tap('rally-1', 'edit-rally', 'shot-lob', 'back', 'dialog-cancel', 'save');
  await expect(app.id('rally-1')).toContainText('Lob');
  await app.tap('edit-rally', 'delete-rally');
  await expect(app.text('Game 1 · 1–0')).toContainText('Lob');
  await app.tap('dialog-confirm', 'continue');
  await app.expectScore(1, 2);
});

test('an abandoned match opens in Match Detail, and resumes', async ({ app }) => {
  await app.open(clubOf(scripted(matchOf(), 'AAB')));
  await app.tap('match-match', 'menu', 'menu-abandon', 'dialog-confirm');
  await expect(app.id('resume')).toBeVisible();
  await app.tap('back');
  await expect(app.id('match-match')).toContainText('Abandoned');
  await app.tap('match-match', 'resume');
  await app.expectScore(2, 1);
});

test('check 11: a player in matches cannot be deleted until those are edited', async ({ app }) => {
  await app.open(clubOf(...['one', 'two'].map((id) => scripted(matchOf('singles', { id }), winners('AB')))));
  await app.tap('tab-players', 'edit-player-A1', 'delete-player');
  await expect(app.text('This player is in 2 matches')).toBeVisible();
  await app.tap('dialog-confirm', 'used-in-one');
  await app.id('title').fill('Replayed');
  await app.seat('A1', 'Player A2');
  await app.tap('save', 'used-in-two', 'delete-match', 'dialog-confirm');
  await expect(app.text('can now be deleted')).toBeVisible();
  await app.tap('back', 'edit-player-A1', 'delete-player', 'dialog-confirm');
  await expect(app.id('player-A1')).toBeHidden();
  await app.tap('tab-matches', 'match-one');
  await expect(app.id('end-A')).toContainText('Player A2');
  await app.tap('menu', 'menu-points');
  await expect(app.id('rally-1')).toContainText('Player A2');
});

test('other rules and a swap are announced first, and one Back then leaves the finished match', async ({
  app,
  page,
}) => {
  await app.open(clubOf(scripted(matchOf(), winners('A'.repeat(16)))));
  await app.tap('match-match', 'menu', 'menu-points', 'edit-match', 'slot-A1', 'swap-B1');
  await app.id('game-length').selectOption('15');
  await app.id('best-of').selectOption('1');
  await app.tap('cap-21', 'save');
  await expect(page.getByRole('dialog')).toContainText(
    /15–0 instead of 16–0[^]*go to Player B1[^]*1 rally will be kept/,
  );
  await app.tap('dialog-confirm');
  await expect(app.id('winner')).toHaveText('Player B1');
  await expect(app.id('rally-1')).toContainText('Player B1');
  await expect(app.text('15 points · Cap 21 · One game')).toBeVisible();
  await page.goBack();
  await expect(app.id('match-match')).toContainText('Completed');
});

test('a form left open in a second tab saves only what was changed in it', async ({ app, context }) => {
  await app.open(clubOf(scripted(matchOf(), 'A*21', 'A*21')));
  const second = new App(await context.newPage());
  await second.open();
  for (const tab of [second, app]) await tab.tap('match-match', 'edit-match');
  await app.id('title').fill('Final');
  await app.tap('save');
  await second.id('date').fill('2026-04-02');
  await second.tap('save');
  await expect(second.text('2 Apr 2026')).toBeVisible();
  await expect(second.text('Final')).toBeVisible();
});

test('Undo takes back the point just scored in an earlier game, and asks first on an old match', async ({
  app,
  page,
}) => {
  await app.open(clubOf(scripted(matchOf(), 'A*21', 'B A*21')));
  await app.tap(
    'match-match',
    'rally-1',
    'edit-rally',
    'delete-rally',
    'dialog-confirm',
    'continue',
    'point-A',
    'undo-last',
  );
  await app.expectScore(20, 0);
  expect((await app.records())[0].games[1].rallies).toHaveLength(22);
  await app.tap('redo', 'game-2', 'undo-last');
  await expect(page.getByRole('dialog')).toContainText('Game 2 ended 21–1. It will be unfinished, at 20–1.');
  await app.tap('dialog-cancel', 'back', 'match-match', 'undo-last');
  await expect(page.getByRole('dialog')).toContainText('Game 1 · 21–0');
});

test('Match Detail shows six rallies, a spot clear of the badges, and the graph of the game on show', async ({
  app,
}) => {
  await app.open(clubOf(scripted(matchOf('doubles'), 'A*21', [shotAt('A1', 0.5, 1.04), 'A*21'])));
  await app.tap('match-match', 'game-2', 'rally-1');
  await expect(app.id('rally-6')).toBeInViewport({ ratio: 1 });
  const spot = (await app.id('selected-spot').boundingBox())!;
  expect(spot.x + spot.width / 2 + 10).toBeLessThan((await app.id('end-B').boundingBox())!.x);
  await app.tap('graph');
  await expect(app.page.getByRole('radio', { name: 'Game 2', exact: true })).toBeChecked();
});

test('a spot moved to the net asks again who hit it', async ({ app }) => {
  await app.open(clubOf(scripted(matchOf(), winners('A'))));
  await app.tap('match-match', 'menu', 'menu-points', 'rally-1', 'edit-rally');
  await app.tapCourt(0.5, 0.54, 'edit-court');
  await expect(app.id('save')).toBeDisabled();
  await expect(app.id('hitter-A1')).toContainText('Winner');
  await app.tap('hitter-B1', 'save');
  await expect(app.id('rally-1')).toContainText('Player B1Smash · Net');
});

test('a Set score is one row, an edit before it says that it shifts, and both services are corrected', async ({
  app,
  page,
}) => {
  await app.open(clubOf(scripted(matchOf('doubles'), 'A =11-7/A1/B1')));
  await app.tap('match-match', 'menu', 'menu-points');
  await expect(app.id(/^rally-\d/)).toHaveCount(2);
  await app.tap('menu', 'menu-service', 'first-server-B2', 'dialog-confirm');
  await app.tap('rally-18', 'edit-rally', 'edit-service', 'first-server-A2', 'dialog-confirm');
  await app.tap('insert-rally', 'edit-point-B', 'save');
  await expect(page.getByRole('dialog')).toContainText('set to 11–7 will shift to 11–8');
  await app.tap('dialog-confirm', 'continue');
  await app.expectScore(11, 8);
  await expect(app.id('server')).toHaveText('Player A2');
  expect((await app.records())[0].match.firstServerId).toBe('B2');
});
