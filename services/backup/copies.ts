import { type GameFacts, isStopped, type Match, type MatchFacts, type RallyFacts } from '../rules/model';
import { everyoneIn } from '../rules/sides';

/** The ways in which two copies of a match can differ. Which end is drawn where is not one. */
export type Difference = 'title' | 'date' | 'players' | 'rules' | 'note' | 'service' | 'ending' | 'rallies';

const DETAILS: [Difference, (match: Match) => string][] = [
  ['title', ({ title }) => title.trim()],
  ['date', ({ date }) => date],
  ['players', (match) => everyoneIn(match).join()],
  ['rules', ({ pointsPerGame, cap, bestOf }) => [pointsPerGame, cap, bestOf].join()],
  ['note', ({ note }) => note.trim()],
  ['ending', ({ ending, status }) => [ending?.kind, ending?.side, status === 'abandoned'].join()],
];

type SamePlace = (one: string | null | undefined, other: string | null | undefined) => boolean;

export const isSameRally = (
  a: RallyFacts,
  b: RallyFacts | undefined,
  isSame: SamePlace = Object.is,
): boolean =>
  a.id === b?.id &&
  a.pointTo === b.pointTo &&
  a.shotType === b.shotType &&
  a.landing === b.landing &&
  a.landingX === b.landingX &&
  a.landingY === b.landingY &&
  !a.filled === !b.filled &&
  isSame(a.hitterId, b.hitterId) &&
  isSame(a.serviceAfter?.serverId, b.serviceAfter?.serverId) &&
  isSame(a.serviceAfter?.receiverId, b.serviceAfter?.receiverId);

// Rallies stay with the place, so another player in it is no difference in the rallies.
function samePlaceIn(a: MatchFacts, b: MatchFacts): SamePlace {
  const [inA, inB]: unknown[][] = [everyoneIn(a.match), everyoneIn(b.match)];
  return (one, other) => inA.indexOf(one) === inB.indexOf(other);
}

// After game 1 the last winner serves, whichever of the two is stored as the server.
const isSameOpening = (a: GameFacts, b: GameFacts, isFirst: boolean, isSame: SamePlace): boolean =>
  (isSame(a.firstServerId, b.firstServerId) && isSame(a.firstReceiverId, b.firstReceiverId)) ||
  (!isFirst && isSame(a.firstServerId, b.firstReceiverId) && isSame(a.firstReceiverId, b.firstServerId));

/** Whether each game of `longer` starts with all the rallies that `shorter` has of it. */
function startsWith(longer: MatchFacts, shorter: MatchFacts): boolean {
  const isSame = samePlaceIn(shorter, longer);
  return shorter.games.every(
    ({ id, rallies }, game) =>
      id === longer.games[game]?.id &&
      rallies.every((rally, at) => isSameRally(rally, longer.games[game].rallies[at], isSame)),
  );
}

const lengthsOf = ({ games }: MatchFacts): string => games.map(({ rallies }) => rallies.length).join();

export function differencesOf(a: MatchFacts, b: MatchFacts): Difference[] {
  const found = DETAILS.filter(([, textOf]) => textOf(a.match) !== textOf(b.match)).map(([name]) => name);
  const isSame = samePlaceIn(a, b);
  if (a.games.some((game, at) => b.games[at] && !isSameOpening(game, b.games[at], at === 0, isSame)))
    found.push('service');
  if (lengthsOf(a) !== lengthsOf(b) || !startsWith(a, b)) found.push('rallies');
  return found;
}

/** The first place, counted from 0, at which both copies have a rally but not the same one. */
export function firstDifferingRally(a: MatchFacts, b: MatchFacts): { game: number; rally: number } | null {
  const isSame = samePlaceIn(a, b);
  for (const [game, { rallies }] of a.games.entries()) {
    const others = b.games[game]?.rallies ?? [];
    const rally = rallies.findIndex(
      (each, at) => at < others.length && !isSameRally(each, others[at], isSame),
    );
    if (rally >= 0) return { game, rally };
  }
  return null;
}

/** The time of each thing that `longer` adds. A game has none of its own, so it takes the last rally's. */
function timesAdded(longer: MatchFacts, shorter: MatchFacts): number[] {
  const added = longer.games.flatMap(({ rallies }, at) => rallies.slice(shorter.games[at]?.rallies.length));
  const times = added.map(({ createdAt }) => createdAt);
  if (longer.games.length > shorter.games.length)
    times.push(longer.games.flatMap(({ rallies }) => rallies).at(-1)?.createdAt ?? 0);
  if (isStopped(longer.match) && !isStopped(shorter.match)) times.push(Date.parse(longer.match.updatedAt));
  return times;
}

/** Whether `longer` only adds rallies, games or an ending to `shorter`, and none that `shorter` has taken back. */
export function carriesFurther(longer: MatchFacts, shorter: MatchFacts): boolean {
  const onlyAdds = differencesOf(longer, shorter).every((difference) =>
    difference === 'ending' ? !isStopped(shorter.match) : difference === 'rallies',
  );
  if (!onlyAdds || !startsWith(longer, shorter)) return false;
  const { takenBackAt } = shorter.match;
  // With the same stamp, `longer` was made after that Undo, even if Redo brought an older rally back.
  if (takenBackAt === null || takenBackAt === longer.match.takenBackAt) return true;
  return timesAdded(longer, shorter).every((time) => time > Date.parse(takenBackAt));
}
