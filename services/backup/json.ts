import { BadFile } from './bad-file';
import { BACKUP_APP } from './schema';

const HEAD_BYTES = 1024;
const OBJECT_START = /^\s*(\{\s*("|$)|$)/;
// Whatever a text of this length holds, it is parsed within a second.
const SMALL_TEXT = 2_500_000;
// An entity is some 400 characters, and a stored value under `unreadable` some 2,000.
const MAX_CHARACTERS_PER_ENTRY = 4000;

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut inside a character is reported as cut short, not as another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BadFile('fileNotText');
  }
}

/** Parsing 100 MB of brackets would take all memory, so a large text must first show entries enough for its size. */
function isWorthParsing(text: string): boolean {
  if (text.length <= SMALL_TEXT) return true;
  const entry = /"id"|rallies:/g;
  for (let explained = SMALL_TEXT; explained < text.length; explained += MAX_CHARACTERS_PER_ENTRY)
    if (!entry.test(text)) return false;
  return text.includes(BACKUP_APP);
}

export function jsonOf(bytes: Uint8Array): unknown {
  if (!OBJECT_START.test(decodeText(bytes.subarray(0, HEAD_BYTES)))) throw new BadFile('notBackup');
  const text = decodeText(bytes);
  if (!isWorthParsing(text)) throw new BadFile('notBackup');
  try {
    return JSON.parse(text);
  } catch (error) {
    // The engine's message is in English only, so just its position is shown, where it gives one.
    const position = Number(/position (\d+)/.exec((error as Error).message)?.[1]);
    if (position < text.trimEnd().length) throw new BadFile('fileDamaged', { count: position + 1 });
    throw new BadFile('fileCutShort', { count: text.length });
  }
}
