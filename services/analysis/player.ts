import type { Match, MatchRecord } from '../rules/model';
import { newestFirst } from '../rules/progress';
import { playsIn, sideOf } from '../rules/sides';
import { type MatchFilter, passesFilter } from './filter';
import { type Highlight, highlightsOf } from './highlights';
import { addPoints, emptyPoints, type Points } from './points';
import { MIN_RALLIES, sizeOf, viewsOf } from './views';

export interface TrendPoint {
  match: Match;
  rallies: number;
  winners: number;
  errors: number;
}

export interface PlayerAnalysis {
  /** The matches in the filter, newest first. */
  records: MatchRecord[];
  rallyCount: number;
  hasEnoughData: boolean;
  hasDoubles: boolean;
  results: { won: number; lost: number; unfinished: number };
  points: Points;
  highlights: Highlight[];
  /** Oldest first, without matches of fewer than five rallies. */
  trend: TrendPoint[];
}

export function analysePlayer(
  all: readonly MatchRecord[],
  playerId: string,
  filter: MatchFilter,
): PlayerAnalysis {
  const records = all
    .filter(({ match }) => playsIn(match, playerId) && passesFilter(match, playerId, filter))
    .sort((a, b) => newestFirst(a.match, b.match));
  const points = emptyPoints();
  const { own } = points.sources;
  const results = { won: 0, lost: 0, unfinished: 0 };
  const trend: TrendPoint[] = [];
  for (const record of records) {
    const { match } = record;
    const side = sideOf(match, playerId);
    const views = viewsOf(record);
    const [winnersBefore, errorsBefore] = [own.won.length, own.lost.length];
    addPoints(points, views, side, playerId);
    results[match.winnerSide === null ? 'unfinished' : match.winnerSide === side ? 'won' : 'lost']++;
    if (views.length >= MIN_RALLIES) {
      trend.push({
        match,
        rallies: views.length,
        winners: own.won.length - winnersBefore,
        errors: own.lost.length - errorsBefore,
      });
    }
  }
  const rallyCount = sizeOf(points.total);
  return {
    records,
    rallyCount,
    hasEnoughData: rallyCount >= MIN_RALLIES,
    hasDoubles: records.some(({ match }) => match.format === 'doubles'),
    results,
    points,
    highlights: highlightsOf(points),
    trend: trend.reverse(),
  };
}

export const per100Rallies = (point: TrendPoint, kind: 'winners' | 'errors'): number =>
  (point[kind] * 100) / point.rallies;
