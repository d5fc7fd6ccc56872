import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { setSystemScheme } from 'react-native/Libraries/Utilities/NativeAppearance';
import { PALETTES } from '@/constants/palette';
import { press, pressBack, start } from '@/testing/phone/app';
import { styleOf } from '@/testing/phone/layout';
import { settle } from '@/testing/phone/window';
import { matchOf, scripted } from '@/testing/samples';

/** Texts and views take their colours from classes, and drawings from a hook. Both must turn together. */
function expectTheme(scheme, other) {
  const shown = screen.container
    .queryAll(() => true)
    .flatMap((view) => {
      const { color, backgroundColor } = styleOf(view);
      return [processColor(color), processColor(backgroundColor), view.props.d && view.props.fill?.payload];
    });
  const isShown = (colour) => shown.includes(processColor(colour));
  const own = PALETTES[scheme];
  const foreign = Object.values(PALETTES[other]).filter((colour) => !Object.values(own).includes(colour));
  expect([own.page, own.ink, own.court].filter((colour) => !isShown(colour))).toEqual([]);
  expect(foreign.filter(isShown)).toEqual([]);
}

test('views, texts and the court follow the system’s theme, until one is chosen', async () => {
  await start(scripted(matchOf(), 'A'));
  await press('match-match');
  expectTheme('light', 'dark');

  setSystemScheme('dark');
  await settle();
  expectTheme('dark', 'light');

  await pressBack();
  await press('tab-settings', 'theme-light', 'tab-matches', 'match-match');
  expectTheme('light', 'dark');

  await pressBack();
  await press('tab-settings', 'theme-system', 'tab-matches', 'match-match');
  expectTheme('dark', 'light');
});
