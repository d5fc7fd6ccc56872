import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { expectScore, find, findText, press, start, type } from '@/testing/phone/app';
import { pointIn, touch } from '@/testing/phone/touch';
import { wait } from '@/testing/phone/window';
import { matchOf, scripted } from '@/testing/samples';

const IS_ANDROID = Platform.OS === 'android';
const TO_SHARE = IS_ANDROID ? ['to-share'] : [];

const coded = (code) => Object.assign(new Error(code), { code });
const textAt = async (uri) => String(await new File(uri).bytes());
const sharedUri = () =>
  waitFor(() => (IS_ANDROID ? shareAsync.mock.lastCall[0] : Share.share.mock.lastCall[0].url));

async function openMatch() {
  await start(scripted(matchOf('singles', { bestOf: 1 }), 'B*3 A*21'));
  await press('match-match');
}

async function expectNoMessage() {
  await wait(200);
  expect(screen.queryByTestId('toast')).toBeNull();
}

test('a tap on a cell of the score sheet selects its rally', async () => {
  await openMatch();
  await press('score-sheet');
  await wait(600);
  await touch(pointIn(within(await find('sheet-band-1')).getAllByText('2')[0]));
  await press('view-points');
  expect(await find('rally-2')).toBeChecked();
});

test('the sheet prints on A4 landscape; cancelling is silent and a failure is shown', async () => {
  await openMatch();
  // Android's dialog resolves as it opens, so only iOS reports Cancel.
  if (!IS_ANDROID) printAsync.mockRejectedValueOnce(coded('ERR_PRINT_INCOMPLETE'));
  await press('menu', 'print-sheet');
  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width: 842,
      height: 595,
      orientation: 'landscape',
      html: expect.stringContaining('Winner: Player A1'),
    }),
  );
  await expectNoMessage();
  printAsync.mockRejectedValueOnce(coded('ERR_PRINTING_JOB_FAILED'));
  await press('menu', 'print-sheet');
  await findText('Could not print — try again');
});

test('a result goes to the share sheet; dismissing it is silent and a failure is shown', async () => {
  await openMatch();
  Share.share.mockResolvedValueOnce({ action: 'dismissedAction' });
  await press('menu', 'share-result');
  expect(Share.share).toHaveBeenLastCalledWith({
    message: '1 Apr 2026\nPlayer A1 vs Player B1\n21–3\nWinner: Player A1',
  });
  await expectNoMessage();
  Share.share.mockRejectedValueOnce(coded('E_UNABLE_TO_OPEN_DIALOG'));
  await press('menu', 'share-result');
  await findText('Could not share — try again');
});

test('a CSV file goes to the share sheet, and a full disk is reported', async () => {
  await openMatch();
  await press('menu', 'export-own-rallies', ...TO_SHARE);
  expect(await textAt(await sharedUri())).toMatch(/^\uFEFFMatch ID,(.*\r\n){25}$/);
  const write = jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await press('back', 'tab-settings', 'export-matches', ...TO_SHARE);
  await findText(/Could not write the file/);
  expect(screen.queryByRole('progressbar')).toBeNull();
  write.mockRestore();
});

if (IS_ANDROID)
  test('a file is saved to a chosen folder, and leaving the picker saves nothing', async () => {
    const saved = 'content://folder/badminton-matches-2026-04-01-PlayerA1-PlayerB1.csv';
    await openMatch();
    Directory.pickDirectoryAsync.mockRejectedValueOnce(coded('ERR_PICKER_CANCELLED'));
    await press('menu', 'export-own-matches', 'to-folder');
    await expectNoMessage();
    expect(new File(saved).size).toBe(0);
    await press('menu', 'export-own-matches', 'to-folder');
    await findText('Saved to the folder');
    expect(await textAt(saved)).toContain('Player A1,Player B1');
  });

test('a backup goes to the share sheet, and restores after delete all', async () => {
  await start(scripted(matchOf(), 'A B A'));
  await press('tab-settings', 'save-backup', ...TO_SHARE);
  const uri = await sharedUri();
  expect(uri).toMatch(/badminton-backup-.*\.json$/);
  await press('erase');
  await type('erase-word', 'ｄｅｌｅｔｅ');
  await press('dialog-confirm');
  await findText('All data deleted');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await press('restore-backup', 'restore-confirm');
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: !IS_ANDROID });
  await press('tab-matches', 'match-match');
  await expectScore(2, 1);
});

test('a cancelled backup does not count as the last one made', async () => {
  await start(scripted(matchOf(), 'A'));
  const settings = await AsyncStorage.getItem('settings');
  if (IS_ANDROID) Directory.pickDirectoryAsync.mockRejectedValueOnce(coded('ERR_PICKER_CANCELLED'));
  else Share.share.mockResolvedValueOnce({ action: 'dismissedAction' });
  const save = ['save-backup', ...(IS_ANDROID ? ['to-folder'] : [])];
  await press('tab-settings', ...save);
  await expectNoMessage();
  expect(await AsyncStorage.getItem('settings')).toBe(settings);
  await press(...save);
  await waitFor(async () => expect(await AsyncStorage.getItem('settings')).not.toBe(settings));
});
