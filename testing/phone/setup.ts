import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { cloneElement, createRef } from 'react';
import { Appearance, AppState, View } from 'react-native';
import { setSystemScheme } from 'react-native/Libraries/Utilities/NativeAppearance';
import { StyleSheet } from 'react-native-css-interop';
import { USUAL_SIZE } from '../screens';
import { boxOf, frameOf, layOut } from './layout';
import { takeWarnings } from './warnings';
import { setWindow } from './window';

// Under Jest NativeWind leaves out this step. It names the deprecated ImageBackground, which the app never draws.
jest.requireActual('react-native-css-interop/dist/runtime/components');
takeWarnings();
StyleSheet.registerCompiled(phoneTools.styles);

// The preset's View cannot be measured. This one answers from Yoga, at once, as the real one does.
const { render } = View.prototype;
let isStale = true;
function laidOut({ host }) {
  if (isStale) layOut(host.current);
  isStale = false;
  return host.current;
}
Object.defineProperties(
  View.prototype,
  Object.getOwnPropertyDescriptors({
    render() {
      isStale = true;
      return cloneElement(render.call(this), { ref: (this.host ??= createRef()) });
    },
    get offsetWidth() {
      return Math.round(frameOf(laidOut(this)).width);
    },
    get offsetHeight() {
      return Math.round(frameOf(laidOut(this)).height);
    },
    measureLayout(other, answer) {
      const [box, origin] = [boxOf(laidOut(this)), boxOf(other.host.current)];
      answer(box.x - origin.x, box.y - origin.y, box.width, box.height);
    },
  }),
);

AppState.currentState = 'active';

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  await AsyncStorage.clear();
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  setWindow(USUAL_SIZE);
});

afterEach(async () => {
  await cleanup();
  setSystemScheme('light');
  Appearance.setColorScheme('auto');
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(takeWarnings()).toEqual([]);
});
