import { BadFile } from './bad-file';
import { BACKUP_APP } from './schema';

const OBJECT_START = /^\s*(\{\s*("|$)|$)/;
const HEAD_BYTES = 1_000_000;
// Whatever a text of this length holds, it is parsed at once.
const SMALL_TEXT = 300_000;
// An entity takes some 400.
const MAX_CHARACTERS_PER_ENTITY = 4000;

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut inside a character is reported as cut short, not as another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BadFile('fileNotText');
  }
}

function hasEntitiesForItsSize(text: string): boolean {
  const entity = /"id"/g;
  for (let explained = SMALL_TEXT; explained < text.length; explained += MAX_CHARACTERS_PER_ENTITY)
    if (!entity.test(text)) return false;
  return true;
}

// Damaged values are carried as they are, so they can be anything.
const looksLikeBackup = (text: string): boolean =>
  OBJECT_START.test(text) && (hasEntitiesForItsSize(text) || text.includes('"unreadable"'));

/** Parsing 100 MB of brackets would take all memory, so what is plainly no backup is refused first. */
export function jsonOf(bytes: Uint8Array): unknown {
  if (!looksLikeBackup(decodeText(bytes.subarray(0, HEAD_BYTES)))) throw new BadFile('notBackup');
  const text = decodeText(bytes);
  if (text.length > SMALL_TEXT && !(text.includes(BACKUP_APP) && looksLikeBackup(text)))
    throw new BadFile('notBackup');
  try {
    return JSON.parse(text);
  } catch (error) {
    // The engine's message is in English only, so just its position is shown, where it gives one.
    const position = Number(/position (\d+)/.exec((error as Error).message)?.[1]);
    if (position < text.trimEnd().length) throw new BadFile('fileDamaged', { count: position + 1 });
    throw new BadFile('fileCutShort', { count: text.length });
  }
}
