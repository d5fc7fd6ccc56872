import { screen } from '@testing-library/react-native';
import { EVEN_HIDDEN, expectScore, find, findText, launch, press, start } from '@/testing/phone/app';
import { pointIn } from '@/testing/phone/touch';
import { currentInsets } from '@/testing/phone/window';
import { matchOf, scripted, shotAt, storedValues } from '@/testing/samples';
import { CROWDED_INTERVAL } from '@/testing/screens/graph';
import { CLUB } from '@/testing/screens/tour';

const netted = (hitterId, shotType) => ({ hitterId, shotType, tap: null, calledOut: false });

function expectTexts(texts) {
  for (const [testId, text] of Object.entries(texts))
    expect(screen.getByTestId(testId)).toHaveTextContent(text);
}

test('the interval screen counts one game for either side, and one tap returns to the court', async () => {
  const smash = shotAt('A1', 0.5, 0.8);
  const game = ['=7-2', smash, smash, netted('A1', 'lob'), netted('A1', 'drop'), netted('B1', 'clear')];
  await start(scripted(matchOf(), 'A*21', game));
  await press('match-match', 'point-A', 'interval-stats');
  expectTexts({
    countdown: /^(1:00|0:5\d)$/,
    'interval-won': '11',
    'interval-won-own': '2',
    'interval-won-opponent': '1',
    'interval-won-unrecorded': '8',
    'interval-won-shot': 'Earned mostSmash2',
    'interval-lost-shot': 'Cost mostDrop ·Lob1 each',
    'interval-spots': /2 own, 1 by opponents/,
  });

  await press('interval-side-B');
  expectTexts({ 'interval-won': '4', 'interval-lost-opponent': '2', 'interval-won-shot': /None recorded/ });
  const recent = screen.getAllByTestId('interval-rally');
  expect(recent).toHaveLength(5);
  expect(recent[1]).toHaveTextContent('4–10LostClear · NetPlayer B1');

  await press('interval-done');
  await find('court');
  await expectScore(11, 4);
});

test('the graph takes a Set score as one dashed step, states the ending, and shows no empty game', async () => {
  await start(scripted(matchOf('singles', { ending: { kind: 'retired', side: 'A' } }), 'A =19-7 A A', []));
  await press('match-match', 'graph');
  expect(await find('graph-ending')).toHaveTextContent(/Player A1 retired. Player B1 won./);
  expect(screen.getByTestId('filled-line-A', EVEN_HIDDEN).props.d).toMatch(/^M[\d. ]+L[\d. ]+$/);
  expect(screen.queryByTestId('graph-game-2')).toBeNull();
  await press('progression-1');
  expect(await find('graph-rally')).toHaveTextContent('19–7Score set: 25 points');
  expect(await find('momentum')).toHaveTextContent(/Longest run20.*Leaves out 25 points/);
});

test('the graph keeps its game and its open list while a rally is edited', async () => {
  const smash = shotAt('A1', 0.5, 0.8);
  await start(scripted(matchOf(), 'A*21', [smash, smash, 'A*19']));
  await press('match-match', 'graph', 'graph-game-2', 'shot-winners-smash-0');
  await findText(/2 rallies/);
  await press('listed-rally-0', 'edit-rally', 'shot-drop', 'save', 'back');
  await findText(/Smash.*1 rally/);
  await press('sheet-close');
  expect(await find('graph-game-2')).toBeChecked();
});

test('the fullest interval screen needs no scrolling at 390×844', async () => {
  await launch(await storedValues({ ...CLUB, matches: [CROWDED_INTERVAL] }));
  await press('match-crowded', 'interval-stats');
  const pagePadding = 12;
  expect(pointIn(await find('interval-done'), 0.5, 1).y).toBeLessThanOrEqual(
    844 - currentInsets().bottom - pagePadding,
  );
});
