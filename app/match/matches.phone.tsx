import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { find, findText, press, pressBack, start, type } from '@/testing/phone/app';
import { boxOf } from '@/testing/phone/layout';
import { seeded } from '@/testing/random';
import { matchOf, playOut, scripted } from '@/testing/samples';

test("the title's keyboard closes for the player picker, and Back asks before dropping the form", async () => {
  await start();
  await press('new-match');
  await type('title', 'Spring Cup');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('slot-A1');
  expect(dismiss).toHaveBeenCalled();
  dismiss.mockRestore();
  await press('sheet-close');
  await pressBack();
  expect(await findText('Discard your changes?')).toBeVisible();
});

test('a single game has its score, and no switch between games', async () => {
  await start(scripted(matchOf('singles', { bestOf: 1 }), 'B A*21'));
  await press('match-match');
  expect(await find('game-score-1')).toHaveTextContent('21–1');
  expect(screen.queryByLabelText('Games')).toBeNull();
});

test('six rallies of a doubles match fit between the summary and the court', async () => {
  await start(playOut(seeded(1), matchOf('doubles')));
  await press('match-match');
  const sixth = boxOf(await find('rally-6'));
  expect(sixth.y + sixth.height).toBeLessThan(boxOf(await find('selected-rally')).y);
});
