import type { MatchRecord, Player, Rally } from '../rules/model';
import { everyoneIn } from '../rules/sides';
import type { Progress, Repository } from '../storage/repository-types';
import { BACKUP_APP, BACKUP_VERSION, MAX_BACKUP_BYTES } from './schema';

export interface BackupFiles {
  /** One file, unless it would be too large to restore: then several, each a backup of its own. */
  texts: string[];
  unreadableMatches: number;
}

interface MatchText {
  match: string;
  games: string;
  rallies: string;
}

const MATCHES_PER_STEP = 25;
const SEPARATOR = ',\n';

const elements = (items: readonly unknown[]): string => JSON.stringify(items).slice(1, -1);
const byteLength = (text: string): number => new TextEncoder().encode(text).length;

const filed = (rally: Rally): object => ({ ...rally, createdAt: new Date(rally.createdAt).toISOString() });

const textOf = ({ match, games }: MatchRecord): MatchText => ({
  match: JSON.stringify(match),
  games: elements(games.map(({ game }) => game)),
  rallies: elements(games.flatMap(({ rallies }) => rallies.map(filed))),
});

function fileText(header: object, matches: readonly MatchText[]): string {
  const list = (part: keyof MatchText): string =>
    matches
      .map((texts) => texts[part])
      .filter(Boolean)
      .join(SEPARATOR);
  return `${JSON.stringify(header).slice(0, -1)},\n"matches":[${list('match')}],\n"games":[${list('games')}],\n"rallies":[${list('rallies')}]}\n`;
}

function filesWithin(maxBytes: number, header: object, matches: readonly MatchText[]): string[] {
  const room = maxBytes - byteLength(fileText(header, []));
  const files: MatchText[][] = [[]];
  let used = 0;
  for (const texts of matches) {
    const size = byteLength([texts.match, texts.games, texts.rallies, ''].join(SEPARATOR));
    if (used > 0 && used + size > room) {
      files.push([]);
      used = 0;
    }
    files.at(-1)!.push(texts);
    used += size;
  }
  return files.map((file) => fileText(header, file));
}

/** Keeps a match restorable when the entry of one of its players is unreadable. */
const standIn = (id: string, createdAt: string): Player => ({
  id,
  name: `? ${id.slice(0, 8)}`,
  team: '',
  hand: null,
  formerIds: [],
  createdAt,
  updatedAt: createdAt,
});

export const writeBackup = (
  repository: Repository,
  onProgress: Progress,
  maxBytes = MAX_BACKUP_BYTES,
): Promise<BackupFiles> =>
  repository.read(async (tables) => {
    const players = new Map((await tables.players.list()).map((player) => [player.id, player]));
    const matches = await tables.matches.list();
    const unreadable = Object.fromEntries(
      (await tables.faults()).map(({ key, raw }): [string, string | null] => [key, raw]),
    );
    const texts: MatchText[] = [];
    for (let at = 0; at < matches.length; at += MATCHES_PER_STEP) {
      const loaded = await tables.records.list(matches.slice(at, at + MATCHES_PER_STEP));
      for (const record of loaded.records) {
        texts.push(textOf(record));
        for (const id of everyoneIn(record.match))
          if (!players.has(id)) players.set(id, standIn(id, record.match.createdAt));
      }
      for (const { match, raw } of loaded.unreadable)
        Object.assign(unreadable, raw, { [`match:${match.id}`]: JSON.stringify(match) });
      await onProgress(at / matches.length);
    }
    const header = {
      app: BACKUP_APP,
      version: BACKUP_VERSION,
      settings: await tables.settings.get(),
      unreadable: Object.keys(unreadable).length ? unreadable : undefined,
      players: [...players.values()],
    };
    return { texts: filesWithin(maxBytes, header, texts), unreadableMatches: matches.length - texts.length };
  });
