import { SHOT_TYPES, type ShotType } from '../rules/model';
import { type Points, type Situation, SITUATIONS } from './points';
import { balanceOf, ERROR_KINDS, type ErrorKind, MIN_RALLIES, sizeOf, type Tally } from './views';

export type Highlight =
  | { kind: 'costlyShot' | 'bestShot'; shot: ShotType; won: number; lost: number }
  | { kind: 'errors'; error: ErrorKind; count: number; of: number }
  | { kind: 'situation'; situation: Situation; won: number; of: number };

const MAX_HIGHLIGHTS = 3;
// In standard errors from the player's overall rate; less than this is mostly chance.
const NOTABLE_DEVIATION = 1.5;

function shotHighlights({ shots }: Points): Highlight[] {
  // "Other" names nothing to practise.
  const ranked = SHOT_TYPES.filter((shot) => shot !== 'other' && sizeOf(shots[shot]) >= MIN_RALLIES).sort(
    (a, b) => balanceOf(shots[a]) - balanceOf(shots[b]),
  );
  const figures = (shot: ShotType) => ({ shot, won: shots[shot].won.length, lost: shots[shot].lost.length });
  const [worst, best] = [ranked.at(0), ranked.at(-1)];
  const found: Highlight[] = [];
  if (worst && balanceOf(shots[worst]) < 0) found.push({ kind: 'costlyShot', ...figures(worst) });
  if (best && balanceOf(shots[best]) > 0) found.push({ kind: 'bestShot', ...figures(best) });
  return found;
}

function situationHighlights({ situations, total }: Points): Highlight[] {
  const overall = total.won.length / sizeOf(total);
  const deviation = (tally: Tally): number =>
    Math.abs(tally.won.length - overall * sizeOf(tally)) / Math.sqrt(sizeOf(tally) * overall * (1 - overall));
  return SITUATIONS.filter(
    (key) => sizeOf(situations[key]) >= MIN_RALLIES && deviation(situations[key]) >= NOTABLE_DEVIATION,
  )
    .sort((a, b) => deviation(situations[b]) - deviation(situations[a]))
    .slice(0, 1)
    .map((situation) => ({
      kind: 'situation',
      situation,
      won: situations[situation].won.length,
      of: sizeOf(situations[situation]),
    }));
}

function errorHighlights({ errors, sources }: Points): Highlight[] {
  const [first, second] = [...ERROR_KINDS].sort((a, b) => errors[b].length - errors[a].length);
  const count = errors[first].length;
  return count >= MIN_RALLIES && count > errors[second].length
    ? [{ kind: 'errors', error: first, count, of: sources.own.lost.length }]
    : [];
}

export const highlightsOf = (points: Points): Highlight[] =>
  [...shotHighlights(points), ...situationHighlights(points), ...errorHighlights(points)].slice(
    0,
    MAX_HIGHLIGHTS,
  );
