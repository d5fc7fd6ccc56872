import { clubOf, matchOf, sampleClub, scripted, shotAt } from '@/testing/samples';
import { type App, expect, test } from './app';

const winners = (script: string) =>
  [...script].map((side) => shotAt(`${side}1`, 0.5, side === 'A' ? 0.8 : 0.2));

/** Opens a finished game of a match in Match Detail, and moves rally 5 out of the court. */
async function hitFifthOut(app: App, script: string) {
  await app.open(clubOf(scripted(matchOf(), winners(script), 'A')));
  await app.tap('match-match', 'menu', 'menu-points', 'game-1', 'rally-5', 'edit-rally');
  await app.pause();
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
  await app.pause();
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
  await expect(app.id('rally-2')).toContainText('Point only1–1');
  await app.tap('rally-1', 'edit-rally', 'shot-lob', 'back', 'dialog-cancel', 'save');
  await expect(app.id('rally-1')).toContainText('Lob');
  await app.tap('edit-rally', 'delete-rally', 'dialog-confirm', 'continue');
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

test('dragging a list scrolls it, and opens nothing', async ({ app, page }) => {
  await app.open(sampleClub(1, 20));
  const first = app.id(/^match-/).filter({ hasText: 'round 20' });
  await expect(first).toContainText(/\d–\d/);
  const touch = await page.context().newCDPSession(page);
  for (let at = 500; at >= 300; at -= 20) {
    await touch.send('Input.dispatchTouchEvent', {
      type: at === 500 ? 'touchStart' : 'touchMove',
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
