import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupSource } from '../backup/restore';

export async function handOverFile(name: string, text: string): Promise<void> {
  // Left in the cache afterwards: on Android the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export async function pickFile(): Promise<BackupSource | null> {
  // Any type: chat apps and cloud drives often relabel a JSON file.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  return assets ? new File(assets[0].uri) : null;
}
