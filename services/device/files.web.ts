import { getDocumentAsync } from 'expo-document-picker';
import type { BackupSource } from '../backup/restore';
import type { OutgoingFile } from './files-types';

const DOWNLOAD_GRACE_MS = 60_000;

export const OFFERS_FOLDER = false;

export async function handOverFiles(files: OutgoingFile[]): Promise<boolean> {
  for (const { name, mimeType, text } of files) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  }
  return true;
}

export async function pickFile(): Promise<BackupSource | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  return file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
}
