import { type Format, FORMATS, type Match } from '../rules/model';
import { newestFirst } from '../rules/progress';
import { playsIn } from '../rules/sides';
import { CELLS } from './cells';
import { addUp, countIn, type Counts, type MatchCounts } from './counts';
import type { Counted, Sample } from './figures';
import { type MatchFilter, passesFilter } from './filter';
import { type Everyone, othersOf } from './others';
import { type PlayerRecord, recordOf } from './record';
import { MIN_RALLIES } from './views';

export interface FormatSample extends Sample {
  format: Format;
  otherIds: string[];
  othersRallies: number;
}

/** A player's matches under a filter, added up. */
export interface Profile extends Counted {
  viewer: { playerId: string };
  filter: MatchFilter;
  /** Newest first. */
  matches: MatchCounts[];
  /** One for each format in which a rally was played. */
  samples: FormatSample[];
  rallyCount: number;
  /** How many games' worth of last shots were recorded. */
  recordedGames: number;
  hasEnoughData: boolean;
  hasDoubles: boolean;
  record: PlayerRecord;
  /** How many the others are, in the player's formats. Null until they are counted. */
  others: { players: number; rallies: number } | null;
}

const ralliesIn = (counts: Counts): number => countIn(counts, Object.values(CELLS.total));

export function profileOf(
  all: readonly MatchCounts[],
  playerId: string,
  filter: MatchFilter,
  everyone: Everyone | null,
): Profile {
  const matches = all
    .filter(({ match }) => playsIn(match, playerId) && passesFilter(match, playerId, filter))
    .sort((a, b) => newestFirst(a.match, b.match));
  const samples = FORMATS.flatMap((format): FormatSample[] => {
    const played = matches.filter(({ match }) => match.format === format);
    const own = addUp(played.map(({ byPlayer }) => byPlayer.get(playerId)!));
    if (ralliesIn(own) === 0) return [];
    const {
      counts = null,
      playerIds = [],
      rallies = 0,
    } = everyone ? othersOf(everyone[format], playerId) : {};
    return [{ format, own, others: counts, otherIds: playerIds, othersRallies: rallies }];
  });
  const rallyCount = samples.reduce((sum, { own }) => sum + ralliesIn(own), 0);
  return {
    viewer: { playerId },
    filter,
    matches,
    samples,
    rallyCount,
    recordedGames: matches.reduce((sum, { recordedGames }) => sum + recordedGames, 0),
    hasEnoughData: rallyCount >= MIN_RALLIES,
    hasDoubles: samples.some(({ format }) => format === 'doubles'),
    record: recordOf(
      matches.map(({ match }) => match),
      playerId,
    ),
    others: everyone && {
      players: new Set(samples.flatMap(({ otherIds }) => otherIds)).size,
      rallies: samples.reduce((sum, { othersRallies }) => sum + othersRallies, 0),
    },
  };
}

export interface TrendPoint extends Counted {
  match: Match;
}

/** The matches with five recorded last shots or more, oldest first. */
export const trendOf = ({ matches, viewer }: Profile): TrendPoint[] =>
  matches
    .flatMap(({ match, byPlayer }) => {
      const own = byPlayer.get(viewer.playerId)!;
      const point = { match, viewer, samples: [{ own, others: null }] };
      return own[CELLS.recorded] >= MIN_RALLIES ? [point] : [];
    })
    .reverse();
