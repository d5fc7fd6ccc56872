import { DEFAULT_SETTINGS, isPlaceholder } from './rules/model';
import { replayMatch } from './rules/replay';
import { everyoneIn } from './rules/sides';
import { upsert } from './storage/lists';
import type { Progress, Repository } from './storage/repository-types';
import { type ListKey, MATCHES_KEY, PLAYERS_KEY, ralliesKey, SETTINGS_KEY } from './storage/store';
import { isDamaged, strayGameIds, surveyOf } from './storage/survey';

const WARNING_SHARE = 0.8;

/** What is wrong with the store, beyond its lists' faults. */
export interface Checkup {
  lostMatches: number;
  lostPlayers: number;
  /** How full the store is, once that is worth a warning. */
  percentFull: number | null;
}

/** Decodes no rallies, so it is quick however much is stored. */
export async function checkStorage(repository: Repository): Promise<Checkup> {
  const share = await repository.shareUsed();
  return repository.read(async ({ players, matches, faults, countLostMatches }) => {
    const unknown = new Set((await matches.list()).flatMap(everyoneIn).filter((id) => !isPlaceholder(id)));
    for (const { id } of await players.list()) unknown.delete(id);
    return {
      lostMatches: await countLostMatches(),
      lostPlayers: (await faults()).some(({ key }) => key === PLAYERS_KEY) ? 0 : unknown.size,
      percentFull: share >= WARNING_SHARE ? Math.min(100, Math.round(share * 100)) : null,
    };
  });
}

/**
 * Keeps all that is readable, puts damaged text aside, and brings back each match whose games survive.
 * Gives the number of matches that it marked for checking.
 */
export const repairStorage = (repository: Repository, onProgress?: Progress): Promise<number> =>
  repository.write(
    async ({ texts, rewrite }) => {
      const survey = await surveyOf(await texts(), onProgress);
      const { listFaults, lostPlayers } = survey;
      const damaged = survey.matches.filter(isDamaged);
      const rows = damaged.map(({ match, games }) => replayMatch(match, games).match);
      const needs = (key: ListKey, changes: number): boolean =>
        listFaults.has(key) ? listFaults.get(key) === 'damaged' : changes > 0;
      // While a match is in doubt, a stray game may be its own, and a restore can give it back.
      const isInDoubt =
        listFaults.get(MATCHES_KEY) === 'newerData' ||
        survey.matches.some(({ match }) => match.isGuessed) ||
        survey.newer.length > 0;
      const droppedGames = isInDoubt ? [] : strayGameIds(survey);
      await rewrite({
        droppedGames,
        players: needs(PLAYERS_KEY, lostPlayers) ? survey.players : undefined,
        matches: needs(MATCHES_KEY, rows.length) ? upsert(survey.listed, rows) : undefined,
        settings: needs(SETTINGS_KEY, 0) ? (survey.settings ?? DEFAULT_SETTINGS) : undefined,
        contents: damaged.filter(({ damagedKeys }) => damagedKeys.length),
        damagedKeys: [
          ...listFaults.keys(),
          ...damaged.flatMap(({ damagedKeys }) => damagedKeys),
          ...droppedGames.map(ralliesKey),
        ],
      });
      return damaged.length;
    },
    { isLong: true },
  );
