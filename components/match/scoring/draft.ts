import { crossedNet, isAtNet, spotOf } from '@/services/rules/court';
import {
  type Entry,
  isNetted,
  judgeEdit,
  type Judgement,
  mayServe,
  type ShotEntry,
  type Tap,
} from '@/services/rules/judge';
import type { Call, Landing, Match, PlayState, ShotType, Side } from '@/services/rules/model';
import { bySide, playersOn } from '@/services/rules/sides';

/** A rally while it is being entered. */
export interface Draft {
  /** The tap on the court, around which the magnified view stays. */
  origin: Tap | null;
  tap: Tap | null;
  isNet: boolean;
  /** Null until a hitter is tapped. */
  chosenHitter: string | null;
  calledOut: boolean;
}

export interface Outlook {
  hitterId: string | null;
  canServe: boolean;
  /** The call for any shot but a serve, once the hitter is known. */
  inPlay: Judgement | null;
  /** The call for a serve, if the hitter can serve. */
  asServe: Judgement | null;
  /** For a spot at the net, the call that a hitter of each side would give. */
  calls: Record<Side, Landing> | null;
}

/** Starts from a tap on the court, or from "Net" if `tap` is null. */
export const draftFrom = (tap: Tap | null): Draft => ({
  origin: tap,
  tap,
  isNet: tap === null,
  chosenHitter: null,
  calledOut: false,
});

export const BLANK_DRAFT: Draft = { ...draftFrom(null), isNet: false };

/** In singles, the player opposite the spot. A shuttle in the net, or beside it, says nothing about who hit it. */
function likelyHitter(match: Match, tap: Tap | null): string | null {
  if (!tap || match.format !== 'singles' || isAtNet(tap.spot)) return null;
  return crossedNet('A', tap.spot) ? match.sideA[0] : match.sideB[0];
}

export function entryFrom(match: Match, draft: Draft, shotType: ShotType | null): ShotEntry | null {
  const tap = draft.isNet ? null : draft.tap;
  const hitterId = draft.chosenHitter ?? likelyHitter(match, tap);
  return hitterId === null || (!tap && !draft.isNet)
    ? null
    : { hitterId, shotType, tap, calledOut: draft.calledOut };
}

function callsAtNet(match: Match, before: PlayState, draft: Draft, stored?: Call): Outlook['calls'] {
  const { tap, calledOut } = draft;
  if (!tap || draft.isNet || !isAtNet(tap.spot)) return null;
  return bySide((side) => {
    const entry = { hitterId: playersOn(match, side)[0], shotType: null, tap, calledOut };
    const { call } = judgeEdit(match, before, stored, entry);
    return isNetted(call) ? 'net' : call.landing!;
  });
}

/** What saving the draft would do. `stored` is the rally being edited, if any. */
export function outlookOf(match: Match, before: PlayState, draft: Draft, stored?: Call): Outlook {
  const entry = entryFrom(match, draft, null);
  const calls = callsAtNet(match, before, draft, stored);
  if (!entry) return { hitterId: draft.chosenHitter, canServe: false, inPlay: null, asServe: null, calls };
  const canServe = mayServe(before, entry.hitterId, stored);
  return {
    hitterId: entry.hitterId,
    canServe,
    calls,
    inPlay: judgeEdit(match, before, stored, entry),
    asServe: canServe ? judgeEdit(match, before, stored, { ...entry, shotType: 'serve' }) : null,
  };
}

/** A rally in the editor, where the shot is chosen before saving and "Point only" overrules the rest. */
export interface RallyInput {
  draft: Draft;
  shot: ShotType | null;
  pointOnly: Side | null;
}

export function inputOf(stored: Call | undefined): RallyInput {
  if (!stored) return { draft: BLANK_DRAFT, shot: null, pointOnly: null };
  const spot = spotOf(stored);
  // A stored spot is no fresh tap, so it gets no tolerance and never moves.
  const draft = {
    ...draftFrom(spot && { spot, tolerance: 0 }),
    isNet: stored.landing === 'net',
    chosenHitter: stored.hitterId,
  };
  return { draft, shot: stored.shotType, pointOnly: stored.hitterId === null ? stored.pointTo : null };
}

export const entryOfInput = (match: Match, { draft, shot, pointOnly }: RallyInput): Entry | null =>
  pointOnly ? { pointTo: pointOnly } : entryFrom(match, draft, shot);
