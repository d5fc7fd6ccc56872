import { isoTime } from '../rules/days';
import { DEFAULT_SETTINGS, type Match, type MatchFacts } from '../rules/model';
import { Refusal } from '../rules/refusal';
import { type Substitute, withPlayers } from '../rules/substitution';
import { upsert } from '../storage/lists';
import type { Progress, Repository } from '../storage/repository-types';
import type { Rewrite } from '../storage/rewrite';
import { MATCHES_KEY, PLAYERS_KEY, type Texts } from '../storage/store';
import { type Survey, surveyOf } from '../storage/survey';
import { BadFile } from './bad-file';
import { aboutMatch } from './naming';
import { type Answers, type Comparison, type MatchStep, planRestore } from './plan';
import { readBackup } from './reader';
import { MAX_BACKUP_BYTES } from './schema';

export interface BackupSource {
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Checks the whole file and reads the device. Writes nothing. */
export async function compareBackup(
  repository: Repository,
  file: BackupSource,
  onProgress: Progress,
): Promise<Comparison> {
  if (file.size > MAX_BACKUP_BYTES) throw new BadFile('fileTooLarge');
  const backup = await readBackup(await file.bytes(), (share) => onProgress(share * 0.8));
  const texts = await repository.read((tables) => tables.texts());
  const device = await surveyOf(texts, (share) => onProgress(0.8 + share * 0.2));
  for (const subject of [PLAYERS_KEY, MATCHES_KEY] as const)
    if (device.listFaults.get(subject) === 'newerData') throw new Refusal('newerData', { subject });
  backup.matches.forEach(({ match, games }, at) => {
    if (games.some(({ id }) => (device.gameOwners.get(id) ?? match.id) !== match.id))
      throw new BadFile('repeatedId', { place: `matches[${at}]`, about: aboutMatch(match, backup.players) });
  });
  return { backup, device };
}

function matchesRewrite(device: Survey, steps: readonly MatchStep[], idOf: Substitute): Rewrite {
  const rows: Match[] = [];
  const contents: MatchFacts[] = [];
  const damagedKeys: string[] = [...device.listFaults.keys()];
  const droppedGames: string[] = [];
  for (const { action, filed, own } of steps) {
    if ('damagedKeys' in filed) {
      rows.push(filed.match);
      if (filed.hasNewPlay) contents.push(filed);
      damagedKeys.push(...filed.damagedKeys);
      continue;
    }
    const stamp = own?.match.takenBackAt ?? '';
    // A copy that the user has turned down must not share the stamp, or its rallies would come back unasked.
    const takenBackAt =
      stamp > (filed.match.takenBackAt ?? '')
        ? isoTime(Date.parse(stamp) + Number(action === 'ask'))
        : filed.match.takenBackAt;
    rows.push({ ...filed.match, takenBackAt });
    contents.push(filed);
    const gameIds = filed.games.map(({ id }) => id);
    if (own) droppedGames.push(...own.games.map(({ id }) => id).filter((id) => !gameIds.includes(id)));
  }
  return {
    matches: upsert(
      device.listed.map((match) => withPlayers(match, idOf)),
      rows,
    ),
    contents,
    damagedKeys,
    droppedGames,
  };
}

const isUnchanged = (before: Texts, now: Texts): boolean =>
  before.size === now.size && [...before].every(([key, raw]) => now.get(key) === raw);

/** Does what the plan for these answers shows, all or nothing. Gives the number of matches written. */
export const restoreBackup = (
  repository: Repository,
  comparison: Comparison,
  answers: Answers,
  onProgress: Progress,
): Promise<number> =>
  repository.write(
    async ({ texts, rewrite }) => {
      const { device } = comparison;
      if (!isUnchanged(device.texts, await texts())) throw new Refusal('dataChanged');
      const { players, matches, settings } = planRestore(comparison, answers.samePerson);
      const steps = matches.filter(({ action, filed }) =>
        action === 'ask'
          ? answers.fromFile.includes(filed.match.id)
          : action !== 'leave' && action !== 'newerData',
      );
      const takesSettings = answers.takesSettings && Object.keys(settings).length > 0;
      await rewrite(
        {
          ...matchesRewrite(device, steps, players.idOf),
          players: players.everyone,
          settings: takesSettings ? { ...(device.settings ?? DEFAULT_SETTINGS), ...settings } : undefined,
        },
        onProgress,
      );
      return steps.length;
    },
    { isLong: true },
  );
