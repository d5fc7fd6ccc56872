import { screen } from '@testing-library/react-native';
import { Text as NativeText, ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { LATIN_FONTS } from '@/constants/type';
import { launch } from '@/testing/phone/app';
import { phoneFaults } from '@/testing/phone/faults';
import { takeWarnings } from '@/testing/phone/warnings';
import { settle } from '@/testing/phone/window';

// A check that passes says little unless it can also fail.

async function faultsOf(content) {
  // The app loads the fonts.
  await launch();
  await screen.rerender(
    <View style={{ flex: 1, paddingTop: 100 }}>
      <Text>Heading</Text>
      {content}
    </View>,
  );
  await settle();
  return phoneFaults();
}

const button = <Button testID="planted" label="Save" onPress={() => {}} />;
const within = (style, content) => <View style={style}>{content}</View>;
const bareText = (text, props) => (
  <NativeText style={{ fontFamily: LATIN_FONTS.regular, fontSize: 16 }} {...props}>
    {text}
  </NativeText>
);

test('a sound layout has no faults, however far it scrolls', async () => {
  expect(await faultsOf(<ScrollView>{within({ marginTop: 2000 }, button)}</ScrollView>)).toEqual([]);
});

test.each([
  ['a control under 44 pt', <View key="small" role="button" style={{ height: 40 }} />, /^small: .* 390×40$/],
  ['a control past the edge', within({ width: 400 }, button), /^off screen: planted/],
  [
    'a control under the status bar',
    within({ position: 'absolute', top: 10 }, button),
    /^off screen: planted/,
  ],
  [
    'a control under the home bar',
    within({ position: 'absolute', bottom: 10 }, button),
    /^off screen: planted/,
  ],
  [
    'a list that is left no room',
    within({ height: 20, paddingTop: 20 }, <ScrollView>{button}</ScrollView>),
    /^collapsed/,
  ],
  ['a misspelt class', <View key="misspelt" className="bg-surfase" />, /^no style: bg-surfase/],
  ['a class that only a browser knows', <View key="grid" className="grid" />, /^no style: grid/],
  ['a split number', within({ width: 36 }, <Text>13/25</Text>), /^breaks inside 13\/2?⏎2?5/],
  ['a split score', within({ width: 36 }, <Text>21–15</Text>), /^breaks inside 21–⏎15/],
  ['a split name', within({ width: 90 }, <Text>KOSETSKAYA</Text>), /^breaks inside KOSETS\w*⏎/],
  ['a split Japanese term', within({ width: 80 }, <Text>バックアウト</Text>), /^breaks inside バックア.?⏎/],
  ['a split Japanese label', within({ width: 80 }, <Text>アウトだった</Text>), /^breaks inside アウトだ.?⏎/],
  ['a label cut short', within({ width: 30 }, <Text numberOfLines={1}>Smash</Text>), /^cut short: Smash/],
  [
    'a name too small to read',
    within({ width: 30 }, bareText('KOSETSKAYA', { numberOfLines: 1, adjustsFontSizeToFit: true })),
    /^shrunk/,
  ],
  ['Japanese without its font', bareText('直線'), /^Japanese in a Latin font/],
  ['one text over another', within({ marginTop: -15 }, <Text>Over</Text>), /^overlap: Heading \/ Over/],
])('%s is caught', async (_, content, fault) => {
  expect(await faultsOf(content)).toContainEqual(expect.stringMatching(fault));
});

test('a console warning is caught', async () => {
  await faultsOf([<View key="twice" />, <View key="twice" />]);
  expect(takeWarnings()).toEqual([expect.stringContaining('two children with the same key')]);
});

test('the React Compiler is on', () => {
  expect(String(Button)).toContain('_compilerRuntime.c');
});
