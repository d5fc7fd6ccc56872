import { getDocumentAsync } from 'expo-document-picker';
import type { BackupSource } from '../backup/restore';

const DOWNLOAD_GRACE_MS = 60_000;

export async function handOverFile(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export async function pickFile(): Promise<BackupSource | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  return file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
}
