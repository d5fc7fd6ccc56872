import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { setSystemScheme } from 'react-native/Libraries/Utilities/NativeAppearance';
import * as matchAnalysis from '@/services/analysis/match';
import {
  EVEN_HIDDEN,
  expectScore,
  find,
  findText,
  launch,
  press,
  pressBack,
  start,
  tapCourt,
  type,
} from '@/testing/phone/app';
import { pointIn, touch } from '@/testing/phone/touch';
import { settle } from '@/testing/phone/window';
import { matchOf, scripted, shotAt } from '@/testing/samples';

test('a match is set up, scored by tap, undone, and reopened after a restart', async () => {
  await start();
  await press('new-match', 'slot-A1', 'pick-A1', 'slot-B1', 'picker-add');
  await type('name-input', 'Guest');
  await press('dialog-confirm', 'first-server-B1');
  const day = new Date(2026, 2, 5, 0, 30);
  await press('date');
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, day));
  } else {
    await fireEvent(await find('date-picker'), 'valueChange', {}, day);
    await press('dialog-confirm');
  }
  await press('start');
  expect(await find('server')).toHaveTextContent('Guest');
  expect(useKeepAwake).toHaveBeenCalled();

  await tapCourt(0.3, 0.8);
  expect(impactAsync).toHaveBeenCalledWith('light');
  expect(await find('verdict')).toHaveTextContent('In, point to A');
  await press('shot-smash');
  await expectScore(1, 0);
  expect(await find('toast')).toHaveTextContent('A 1–0');

  await tapCourt(0.5, 1.008);
  await press('call-out', 'shot-skip');
  await expectScore(1, 1);
  await press('net', 'hitter-B1', 'shot-drop');
  await expectScore(2, 1);
  await press('undo');
  await expectScore(1, 1);
  expect(notificationAsync).toHaveBeenCalledWith('warning');

  await screen.unmount();
  await launch();
  await touch(pointIn(await find(/^match-(?!search)/)));
  expect(screen.getByText(/5 Mar 2026/, EVEN_HIDDEN)).toBeOnTheScreen();
  await expectScore(1, 1);
});

test('a game ends in a dialog, and the match in Match Detail', async () => {
  await start(scripted(matchOf('doubles', { pointsPerGame: 11, cap: 11 }), 'B*10'));
  await press('match-match', 'point-B', 'first-server-B2', 'first-receiver-A2', 'next-game');
  await expectScore(0, 0);
  expect(await find('server')).toHaveTextContent('Player B2');
  expect(await find('receiver')).toHaveTextContent('Player A2');
  for (let points = 0; points < 11; points++) {
    await expectScore(0, points);
    await press('point-B');
  }
  expect(await find('game-score-2')).toHaveTextContent('0–11');
});

test('a failed write keeps the entry on screen, and the retry counts once', async () => {
  await start(scripted(matchOf(), ''));
  await press('match-match');
  await tapCourt(0.3, 0.8);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await press('shot-smash');
  expect(await find('toast')).toHaveTextContent('Could not save — try again');
  await expectScore(0, 0);
  await press('shot-smash');
  await expectScore(1, 0);
});

test('the back button closes a dialog, then a sheet, and only then the screen', async () => {
  await start(scripted(matchOf(), 'A'));
  await press('match-match', 'net');
  await pressBack();
  expect(screen.queryByTestId('shot-skip')).toBeNull();
  await press('menu', 'menu-abandon');
  await find('dialog-confirm');
  await pressBack();
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  await find('menu-abandon');
  await pressBack();
  expect(screen.queryByTestId('menu-abandon')).toBeNull();
  await expectScore(1, 0);
  await pressBack();
  expect(screen.queryByTestId('score-A', EVEN_HIDDEN)).toBeNull();
});

test("the rally sheet hides the scoring controls from a screen reader, on Android's terms too", async () => {
  const isCovered = (view) => Boolean(view) && (view.props['aria-hidden'] === true || isCovered(view.parent));
  await start(scripted(matchOf(), 'A'));
  await press('match-match', 'net');
  expect(isCovered(screen.getByTestId('undo', EVEN_HIDDEN))).toBe(true);
  await press('sheet-cancel');
  expect(isCovered(screen.getByTestId('undo', EVEN_HIDDEN))).toBe(false);
});

test('both analyses draw', async () => {
  await start(scripted(matchOf('singles', { bestOf: 1 }), Array(21).fill(shotAt('A1', 0.1, 0.9))));
  await press('match-match', 'graph');
  await find('progression-1');
  await press('analyse-A1');
  expect(await find('points-won')).toHaveTextContent('21');
  await press('strong-zone-6');
  expect(await find('zone-detail')).toHaveTextContent(/Smash 21\/21/);
});

test('a crash in one screen leaves a way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(matchAnalysis, 'analyseMatch').mockImplementation(() => {
    throw new Error('broken');
  });
  await start(scripted(matchOf(), 'A'));
  await press('match-match', 'menu', 'menu-graph');
  await findText('Something went wrong');
  await press('back', 'point-A');
  await expectScore(2, 0);
  // NativeWind subscribes while rendering, so React warns at the next change of theme for the views that never mounted.
  setSystemScheme('dark');
  await settle();
  broken.mockRestore();
  quiet.mockRestore();
});
