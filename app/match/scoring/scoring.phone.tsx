import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { EVEN_HIDDEN, expectScore, find, launch, press, start, tapCourt, type } from '@/testing/phone/app';
import { phoneFaults } from '@/testing/phone/faults';
import { boxOf } from '@/testing/phone/layout';
import { pointIn } from '@/testing/phone/touch';
import { resize, wait } from '@/testing/phone/window';
import { matchOf, player, scripted, shotAt, storedValues } from '@/testing/samples';

const view = (testId) => screen.getByTestId(testId, EVEN_HIDDEN);
const liesSideways = (testId) => boxOf(view(testId)).width > boxOf(view(testId)).height;
const isLeftOf = (one, other) => pointIn(view(one)).x < pointIn(view(other)).x;
const bottomOf = (testId) => pointIn(view(testId), 0, 1).y;

async function scoring(match, ...games) {
  await start(scripted(match, ...games));
  await press('match-match');
}

test('Redo brings rallies back whole, until something else changes the match', async () => {
  await scoring(matchOf(), [shotAt('A1', 0.3, 0.8, 'drop'), shotAt('B1', 0.3, 0.2)]);
  expect(await find('redo')).toBeDisabled();
  await press('undo', 'undo', 'redo');
  expect(await find('recent-1')).toHaveTextContent(/A 1\W+0 Drop.*Player A1/);
  await press('point-A');
  expect(await find('redo')).toBeDisabled();
  await press('undo', 'redo');
  await expectScore(2, 0);
  expect(await find('redo')).toBeDisabled();
});

test('VoiceOver and TalkBack are asked for a zone, on Scoring and in Rally Edit', async () => {
  const court = () => screen.getByLabelText('Court. Tap where the shuttle landed');
  await scoring(matchOf(), '');
  await fireEvent(court(), 'accessibilityTap');
  await press('spot-half-B', 'spot-6', 'shot-clear');
  await expectScore(1, 0);
  await press('recent-1');
  await act(() => court().props.onClick({ nativeEvent: {} }));
  await press('spot-half-B', 'spot-long', 'save');
  await expectScore(0, 1);
});

test('the interval and the break count down, open the figures, and hold nothing up', async () => {
  await scoring(matchOf('doubles'), 'A*10');
  await press('point-A');
  await wait(15_000);
  expect(await find('countdown')).toHaveTextContent('0:45');
  await press('interval-stats', 'back', 'point-A');
  expect(screen.queryByTestId('countdown')).toBeNull();

  await press('menu', 'menu-set-score');
  await type('set-score-A', '25');
  expect(await find('set-score-note')).toHaveTextContent(/would have ended at 21\W+0/);
  expect(await find('dialog-confirm')).toBeDisabled();
  await type('set-score-A', '21');
  await press('dialog-confirm');
  expect(await find('countdown')).toHaveTextContent('2:00');
  await press('interval-stats', 'back', 'next-game');
  await wait(125_000);
  expect(await find('countdown')).toHaveTextContent('0:00');
});

test("the next game's service outlasts a look at the graph, and fits a small phone on its side", async () => {
  await scoring(matchOf('doubles'), 'A*21');
  // 568×320, less a status bar.
  await resize({ width: 568, height: 296, fontScale: 1 });
  expect(await find('first-receiver-B2')).toHaveAccessibleName('Player B2');
  expect(bottomOf('first-receiver-B2')).toBeLessThan(boxOf(view('next-game')).y - 7);
  await press('first-server-A2', 'first-receiver-B2', 'game-end-graph', 'back', 'next-game');
  expect(await find('server')).toHaveTextContent('Player A2');
  expect(await find('receiver')).toHaveTextContent('Player B2');
  expect(phoneFaults()).toEqual([]);
  await tapCourt(0.3, 0.53);
  expect(Math.max(bottomOf('hitter-B2'), bottomOf('shot-skip'))).toBeLessThanOrEqual(296);
  expect(phoneFaults()).toEqual([]);
});

test('Set score fits a small phone on its side, and its Undo says what it takes back', async () => {
  await scoring(matchOf('doubles'), '');
  await resize({ width: 568, height: 320, fontScale: 1 });
  await press('menu', 'menu-set-score');
  await type('set-score-A', '11');
  await type('set-score-B', '7');
  expect(bottomOf('first-server-B2')).toBeLessThan(boxOf(view('dialog-confirm')).y - 7);
  await type('set-score-A', '21');
  await press('dialog-confirm');
  expect(await find('undo-last')).toHaveTextContent('Undo Set score');
});

test('a match abandoned between games shows no empty game', async () => {
  await scoring(matchOf(), 'B A*21');
  await press('menu', 'menu-abandon', 'dialog-confirm');
  expect(await screen.findAllByTestId(/^game-score-/)).toHaveLength(1);
});

test('the side view is remembered, with each score over its end and the sheet turned alike', async () => {
  await scoring(matchOf(), 'A');
  await press('menu', 'menu-side-view');
  await screen.unmount();
  await launch();
  await press('match-match');
  expect([liesSideways('court'), isLeftOf('end-A', 'end-B'), isLeftOf('score-A', 'score-B')]).toEqual([
    true,
    true,
    true,
  ]);
  await press('menu', 'menu-swap');
  expect([isLeftOf('end-A', 'end-B'), isLeftOf('score-A', 'score-B')]).toEqual([false, false]);
  await tapCourt(0.3, 0.8);
  expect(liesSideways('locator')).toBe(true);

  await press('sheet-cancel', 'menu', 'menu-side-view');
  await resize({ width: 320, height: 568, fontScale: 1 });
  await tapCourt(0.3, 0.8);
  expect(liesSideways('locator')).toBe(liesSideways('court'));
});

test('the court says so when it turns, by Undo too, and the toast stays clear of names and controls', async () => {
  await scoring(matchOf('singles', { bestOf: 1 }), 'A*10');
  await press('point-A');
  expect(await find('notice')).toHaveTextContent('Interval. Change ends: court turned');
  expect(bottomOf('toast')).toBeLessThan(boxOf(view('score-A')).y);
  expect(boxOf(view('toast')).x).toBeGreaterThan(pointIn(view('back'), 1).x);
  expect(pointIn(view('toast'), 1).x).toBeLessThan(boxOf(view('interval-stats')).x);
  await press('undo');
  expect(await find('notice')).toHaveTextContent('Ends changed: court turned');
  await press('point-B');
  expect(screen.queryByTestId('notice')).toBeNull();
});

test('on a small phone, relatives and namesakes can be told apart', async () => {
  const players = [
    player('A1', '佐々木 翔太'),
    player('A2', '佐々木 健太'),
    player('B1', 'Ann', 'North'),
    player('B2', 'Ann', 'South'),
  ];
  await launch(await storedValues({ players, matches: [scripted(matchOf('doubles'), '')] }));
  await resize({ width: 320, height: 568, fontScale: 1 });
  await press('match-match');
  expect(within(view('court-area')).getByText(/^(佐々木 )?健太$/)).toBeTruthy();
  await press('net');
  expect(await find('hitter-B1')).toHaveTextContent(/North/);
  expect(await find('hitter-B2')).toHaveTextContent(/South/);
});
