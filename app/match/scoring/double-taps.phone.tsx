import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { EVEN_HIDDEN, expectScore, find, press, start, tapCourt } from '@/testing/phone/app';
import { pointIn, touch } from '@/testing/phone/touch';
import { wait } from '@/testing/phone/window';
import { matchOf, scripted } from '@/testing/samples';

const centreOf = (testId) => pointIn(screen.getByTestId(testId, EVEN_HIDDEN));
const buzzes = () => notificationAsync.mock.calls.filter(([kind]) => kind === 'error').length;

/** Taps a point, and again at each of these times after the first tap, `aside` points to the right. */
async function drum(point, times, aside = 0) {
  await wait(600);
  const first = performance.now();
  await touch(point);
  for (const time of times) {
    await wait(first + time - performance.now());
    await touch({ x: point.x + aside, y: point.y });
  }
}

async function scoring(script) {
  await start(scripted(matchOf(), script));
  await press('match-match');
}

test('what the closing sheet uncovers is safe for half a second, within 30 points', async () => {
  await scoring('B');
  await tapCourt(0.3, 0.8);
  await drum(centreOf('point-A'), [380, 490], 24);
  await expectScore(1, 1);
  expect(buzzes()).toBe(2);

  await tapCourt(0.3, 0.8);
  await drum(centreOf('undo'), [450]);
  expect(screen.queryByTestId('sheet-cancel')).toBeNull();
  await expectScore(1, 1);

  await tapCourt(0.3, 0.8);
  await drum(centreOf('point-A'), [400, 510]);
  await expectScore(3, 1);
  await tapCourt(0.3, 0.8);
  await drum(centreOf('point-A'), [150], 31);
  await expectScore(5, 1);
});

test('the same +1 is safe for a quarter of a second, and Undo and Redo for half', async () => {
  await scoring('');
  await drum(centreOf('point-A'), [300, 600]);
  await expectScore(3, 0);
  await drum(centreOf('point-B'), [240]);
  await expectScore(3, 1);
  await drum(centreOf('undo'), [400, 510]);
  await expectScore(2, 0);
  await drum(centreOf('redo'), [490]);
  await expectScore(3, 0);
});

test('taps on +1 that are 0.3 s apart all count while a slow write is under way', async () => {
  await scoring('');
  AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
    await new Promise((done) => setTimeout(done, 800));
    await AsyncStorage.setItem(key, value);
  });
  await drum(centreOf('point-A'), [300, 600]);
  await wait(800);
  await expectScore(3, 0);
});

test('a sheet that has just opened is safe for 0.3 s', async () => {
  await scoring('');
  await press('net');
  const overShots = centreOf('shot-drive');
  await press('sheet-cancel');
  await drum(overShots, [290]);
  await expectScore(0, 0);
  await press('sheet-cancel');
  await drum(overShots, [200, 310]);
  await expectScore(0, 1);
});

test('a double tap on Save in Rally Edit does not reach the keys beneath', async () => {
  await scoring('A A');
  await press('recent-1', 'edit-point-B');
  await drum(pointIn(await find('save'), 0.9), [450]);
  await expectScore(1, 1);
  expect(buzzes()).toBe(1);
});
