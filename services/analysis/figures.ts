import type { Format } from '../rules/model';
import { type Cell, CELLS, type Source, type Split, visitCells } from './cells';
import { countIn, type Counts, noCounts, sideOfViewer, type Viewer } from './counts';
import { MIN_RALLIES, type Outcome, type RallyView } from './views';

/** The counts of one format, beside the others' in that format if they are known. */
export interface Sample {
  own: Counts;
  others: Counts | null;
}

/** What figures are read from. */
export interface Counted {
  viewer: Viewer;
  samples: readonly Sample[];
}

/** `count` of `of` rallies. */
export interface Figure {
  count: number;
  of: number;
  /** The same share for the others, from 0 to 1. Null where there is nothing to compare. */
  others: number | null;
  /** With `cells`, finds the rallies behind the figure. */
  viewer: Viewer;
  cells: readonly Cell[];
  /** Set where it counts only the matches of one format. */
  format?: Format;
}

/** Some rallies, with nobody to compare with. */
export function countedAlone(views: readonly RallyView[], viewer: Viewer): Counted {
  const own = noCounts();
  for (const view of views)
    visitCells(view, sideOfViewer(view.match, viewer), viewer.playerId, (cell) => own[cell]++);
  return { viewer, samples: [{ own, others: null }] };
}

/**
 * A cell as a share of `whole`. Singles is never compared with doubles: the others' share in each format is
 * weighted by the viewer's own count in it.
 */
export function figureOf({ viewer, samples }: Counted, cell: Cell, whole: readonly Cell[] = []): Figure {
  let [count, of, expected, isComparable] = [0, 0, 0, true];
  for (const { own, others } of samples) {
    const size = countIn(own, whole);
    const othersSize = others ? countIn(others, whole) : 0;
    count += own[cell];
    of += size;
    if (others && othersSize >= MIN_RALLIES) expected += (size * others[cell]) / othersSize;
    else if (size > 0) isComparable = false;
  }
  return { count, of, others: isComparable && of > 0 ? expected / of : null, viewer, cells: [cell] };
}

/** Won, of won and lost. The rallies behind it are both. */
export function winRateOf(counted: Counted, { won, lost }: Split): Figure {
  return { ...figureOf(counted, won, [won, lost]), cells: [won, lost] };
}

/** A source of points, of the rallies whose last shot is known. What was not recorded has no such share. */
export function sourceFigure(counted: Counted, source: Source, outcome: Outcome): Figure {
  const recorded = source === 'opponent' ? CELLS.recordedBySide : CELLS.recorded;
  return figureOf(counted, CELLS.sources[source][outcome], source === 'unrecorded' ? [] : [recorded]);
}

export const shareOf = ({ count, of }: Figure): number | null => (of > 0 ? count / of : null);

/** Own winners (`won`) or errors (`lost`) per 100 rallies whose last shot is known; null with none. */
export function per100(counted: Counted, outcome: Outcome): number | null {
  const { count, of } = sourceFigure(counted, 'own', outcome);
  return of > 0 ? Math.round((count * 100) / of) : null;
}

export interface Leaders<Key> {
  /** Several if they tie, and none if every count is 0. */
  keys: Key[];
  count: number;
}

export function leadersOf<Key>(keys: readonly Key[], countOf: (key: Key) => number): Leaders<Key> {
  const counts = keys.map(countOf);
  const count = Math.max(0, ...counts);
  return { keys: keys.filter((_, at) => count > 0 && counts[at] === count), count };
}

/** The rallies among `views` that a figure counts. It finds them anew, so it also holds after an edit. */
export function ralliesBehind(views: readonly RallyView[], { viewer, cells, format }: Figure): RallyView[] {
  const wanted = new Set(cells);
  let isWanted = false;
  const check = (cell: Cell): void => void (isWanted ||= wanted.has(cell));
  return views.filter((view) => {
    if (format && view.match.format !== format) return false;
    isWanted = false;
    visitCells(view, sideOfViewer(view.match, viewer), viewer.playerId, check);
    return isWanted;
  });
}
