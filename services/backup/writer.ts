import { isoTime } from '../rules/days';
import type { Match, MatchRecord, Rally } from '../rules/model';
import { replayMatch } from '../rules/replay';
import { byteLength, MAX_BYTES_PER_UNIT } from '../storage/bytes';
import type { Progress, Repository } from '../storage/repository-types';
import { keysOfMatch, LIST_KEYS, type ListKey, PLAYERS_KEY } from '../storage/store';
import { isDamaged, strayGameIds, type Survey, surveyOf } from '../storage/survey';
import { BACKUP_APP, MAX_BACKUP_BYTES, SHARED_SETTINGS } from './schema';
import { BACKUP_VERSION } from './upgrades';

/** What could not be read in full. The file holds the readable part, and the rest as raw text. */
export interface LeftOut {
  lists: ListKey[];
  matches: Match[];
  /** Games whose match is gone. */
  strayGames: number;
}

interface BackupFiles {
  /** One file, unless it would be too large to restore: then several, each a backup of its own. */
  texts: string[];
  leftOut: LeftOut | null;
}

interface MatchText {
  match: string;
  games: string;
  rallies: string;
}

const SEPARATOR = ',\n';

const elements = (items: readonly unknown[]): string => JSON.stringify(items).slice(1, -1);
const joined = ({ match, games, rallies }: MatchText): string =>
  match + games + rallies + SEPARATOR.repeat(3);

const filed = (rally: Rally): object => ({ ...rally, createdAt: isoTime(rally.createdAt) });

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
  const length = matches.reduce((sum, texts) => sum + joined(texts).length, 0);
  if (length * MAX_BYTES_PER_UNIT <= room) return [fileText(header, matches)];
  const files: MatchText[][] = [[]];
  let used = 0;
  for (const texts of matches) {
    const size = byteLength(joined(texts));
    if (used > 0 && used + size > room) {
      files.push([]);
      used = 0;
    }
    files.at(-1)!.push(texts);
    used += size;
  }
  return files.map((file) => fileText(header, file));
}

/** Every stored value that the entities do not hold in full. */
function unreadableIn({ texts, matches, listFaults }: Survey): Map<string, string> {
  const unreadable = new Map(texts);
  for (const key of LIST_KEYS) if (!listFaults.has(key)) unreadable.delete(key);
  for (const { match, games, damagedKeys } of matches)
    for (const key of keysOfMatch(match.id, games)) if (!damagedKeys.includes(key)) unreadable.delete(key);
  return unreadable;
}

function leftOutOf(survey: Survey): LeftOut | null {
  const { matches, newer, listFaults, lostPlayers } = survey;
  const leftOut: LeftOut = {
    lists: LIST_KEYS.filter((key) => listFaults.has(key) || (key === PLAYERS_KEY && lostPlayers > 0)),
    matches: [...matches.filter(isDamaged).map(({ match }) => match), ...newer],
    strayGames: strayGameIds(survey).length,
  };
  return leftOut.lists.length + leftOut.matches.length + leftOut.strayGames ? leftOut : null;
}

export async function writeBackup(
  repository: Repository,
  onProgress: Progress,
  maxBytes = MAX_BACKUP_BYTES,
): Promise<BackupFiles> {
  const survey = await surveyOf(await repository.read((tables) => tables.texts()), (share) =>
    onProgress(share / 2),
  );
  const { players, matches, settings } = survey;
  const texts: MatchText[] = [];
  for (const { match, games } of matches) {
    texts.push(textOf(replayMatch(match, games)));
    await onProgress((1 + texts.length / matches.length) / 2);
  }
  const unreadable = unreadableIn(survey);
  const header = {
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    settings: settings && Object.fromEntries(SHARED_SETTINGS.map((name) => [name, settings[name]])),
    unreadable: unreadable.size ? Object.fromEntries(unreadable) : undefined,
    players,
  };
  return { texts: filesWithin(maxBytes, header, texts), leftOut: leftOutOf(survey) };
}
