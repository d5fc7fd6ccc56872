import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { Appearance, DeviceEventEmitter, Keyboard, Platform, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { JAPANESE_FONTS, LATIN_FONTS } from '@/constants/type';
import { find, launch, press, start } from '@/testing/phone/app';
import { boxOf } from '@/testing/phone/layout';
import { settle, setWindow } from '@/testing/phone/window';
import { USUAL_SIZE } from '@/testing/screens';

const KEYBOARD = { endCoordinates: { screenX: 0, screenY: 480, width: 390, height: 364 } };

async function withKeyboardUp(run) {
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD));
  try {
    await run();
  } finally {
    await act(() => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD));
  }
}

test('a dialog that opens while the keyboard is up stays above it', async () => {
  await start();
  await press('tab-settings');
  await withKeyboardUp(async () => {
    await press('erase');
    const { y, height } = boxOf(await find('dialog-confirm'));
    expect(y + height).toBeLessThan(KEYBOARD.endCoordinates.screenY);
  });
});

test('a sheet puts away the keyboard of the form that it covers', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await start();
  await press('new-match');
  await withKeyboardUp(() => press('slot-A1'));
  expect(dismiss).toHaveBeenCalled();
  dismiss.mockRestore();
});

test('a picker opens from its row, and on iOS only Done changes the value', async () => {
  const japanese = { nativeEvent: { newIndex: 1, newValue: 'ja' } };
  await start();
  await press('tab-settings');
  if (Platform.OS === 'ios')
    for (const wayOut of ['dialog-cancel', 'dialog-confirm']) {
      expect(await find('language')).toHaveAccessibleName('Language: English');
      expect(screen.queryByTestId('language-picker')).toBeNull();
      await press('language');
      await fireEvent(await find('language-picker'), 'change', japanese);
      await press(wayOut);
    }
  else await fireEvent(await find('language'), 'valueChange', 'ja', 1);
  await settle();
  expect(await find('language')).toHaveAccessibleName(/^言語/);
});

test('the chosen theme is imposed on the system’s controls, also after a restart', async () => {
  const impose = jest.spyOn(Appearance, 'setColorScheme');
  await start();
  expect(impose).toHaveBeenLastCalledWith('auto');
  await press('tab-settings', 'theme-dark');
  await screen.unmount();
  impose.mockClear();
  await launch();
  expect(impose).toHaveBeenLastCalledWith('dark');
  expect(impose.mock.invocationCallOrder.at(-1)).toBeLessThan(hideSplash.mock.invocationCallOrder.at(-1));
  impose.mockRestore();
});

test('Japanese takes the Japanese font, and the Latin within it the Latin font', async () => {
  await render(
    <>
      <Text>𠮷</Text>
      <Text whole kind="row">
        髙橋 21–15
      </Text>
      <Text>Nguyễn</Text>
    </>,
  );
  expect(screen.getByText('𠮷')).toHaveStyle({ fontFamily: JAPANESE_FONTS.regular });
  expect(screen.getByText('髙橋 21–15')).toHaveStyle({ fontFamily: JAPANESE_FONTS.bold });
  expect(screen.getByText('21–15')).toHaveStyle({ fontFamily: LATIN_FONTS.bold });
  expect(screen.getByText('Nguyễn')).toHaveStyle({ fontFamily: LATIN_FONTS.regular, color: '#262627' });
});

test('the lines of tight text grow no further than its letters when the text size changes', async () => {
  await render(
    <Text tight kind="secondary">
      21
    </Text>,
  );
  await act(() => setWindow({ ...USUAL_SIZE, fontScale: 2 }));
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = screen.getByText('21').props;
  const systemScale = Platform.OS === 'android' ? 2 : maxFontSizeMultiplier;
  expect(StyleSheet.flatten(style).lineHeight * (allowFontScaling ? systemScale : 1)).toBe(26);
});

test('a score in a sentence and a short Japanese phrase cannot break inside', async () => {
  await render(
    <>
      <Text>The game would have ended at 21–15.</Text>
      <Text>{'葛\u{E0100}𠮷 · 第1局'}</Text>
    </>,
  );
  expect(screen.getByText(/at 21–\u206015/)).toBeOnTheScreen();
  expect(screen.getByText('葛\u{E0100}\u2060𠮷 · 第\u20601\u2060局')).toBeOnTheScreen();
});

test.each([
  ['KOSETSKAYA', { numberOfLines: 1, adjustsFontSizeToFit: true }],
  ['バックアウト', { numberOfLines: 1, adjustsFontSizeToFit: true }],
  ['Evgeniya KOSETSKAYA', { numberOfLines: 2, adjustsFontSizeToFit: true }],
  ['長'.repeat(11), { numberOfLines: 1, adjustsFontSizeToFit: false }],
])('the whole text %s gets a line for each word, and shrinks only if it is short', async (text, props) => {
  await render(
    <Text whole numberOfLines={2}>
      {text}
    </Text>,
  );
  expect(screen.getByText(text).props).toMatchObject(props);
});
