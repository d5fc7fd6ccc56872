import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { BackupSource } from '../backup/restore';
import { unlessCancelled } from './cancelled';
import type { Destination, OutgoingFile } from './files-types';

/** Android's share sheet has no "Save to Files" of its own. */
export const OFFERS_FOLDER: boolean = Platform.OS === 'android';

async function saveToFolder(files: OutgoingFile[]): Promise<void> {
  const folder = await Directory.pickDirectoryAsync();
  for (const { name, mimeType, text } of files) await folder.createFile(name, mimeType).write(text);
}

async function share({ name, mimeType, text }: OutgoingFile): Promise<boolean> {
  // Left in the cache afterwards: on Android the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  // Only React Native's sheet tells whether it was dismissed, and only on iOS does it take a file.
  if (Platform.OS === 'ios') return (await Share.share({ url: file.uri })).action === Share.sharedAction;
  await shareAsync(file.uri, { mimeType });
  return true;
}

/** False if the user is known to have cancelled. */
export async function handOverFiles(files: OutgoingFile[], destination: Destination): Promise<boolean> {
  if (destination === 'folder') return unlessCancelled(saveToFolder(files), 'ERR_PICKER_CANCELLED');
  for (const file of files) if (!(await share(file))) return false;
  return true;
}

export async function pickFile(): Promise<BackupSource | null> {
  const { assets } = await getDocumentAsync({
    // Chat apps and cloud drives often relabel a JSON file.
    type: '*/*',
    // Android's copy lands in the host app's cache, not the project's own in Expo Go. The original is readable.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return assets ? new File(assets[0].uri) : null;
}
