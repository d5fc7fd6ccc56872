import { isStopped, type Match, type MatchFacts, type RallyFacts } from '../rules/model';
import { replayMatch } from '../rules/replay';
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
  (!a.filled ||
    (isSame(a.serviceAfter?.serverId, b.serviceAfter?.serverId) &&
      isSame(a.serviceAfter?.receiverId, b.serviceAfter?.receiverId)));

// Rallies stay with the place, so another player in it is no difference in the rallies.
function samePlaceIn(a: MatchFacts, b: MatchFacts): SamePlace {
  const [inA, inB]: unknown[][] = [everyoneIn(a.match), everyoneIn(b.match)];
  return inA.join() === inB.join() ? Object.is : (one, other) => inA.indexOf(one) === inB.indexOf(other);
}

// After a finished game its winner serves, whichever of the two is stored as the server.
function hasSameOpening(a: MatchFacts, b: MatchFacts, game: number): boolean {
  const isSame = samePlaceIn(a, b);
  const { firstServerId, firstReceiverId } = a.games[game];
  const opensWith = (serverId: string, receiverId: string): boolean =>
    isSame(serverId, b.games[game].firstServerId) && isSame(receiverId, b.games[game].firstReceiverId);
  return (
    opensWith(firstServerId, firstReceiverId) ||
    (opensWith(firstReceiverId, firstServerId) &&
      [a, b].some(({ match, games }) => replayMatch(match, games).games[game - 1]?.game.winnerSide))
  );
}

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
  if (a.games.some((_, game) => b.games[game] && !hasSameOpening(a, b, game))) found.push('service');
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

export const ralliesOf = ({ games }: MatchFacts): RallyFacts[] => games.flatMap(({ rallies }) => rallies);

/** The `takenBackAt` of a copy that lacks something, and of the copy that has it. */
export interface Stamps {
  here: string | null;
  there: string | null;
}

// With the same stamp, the other copy was made after that Undo, even if Redo brought an older rally back.
export const isTakenBack = (time: number, { here, there }: Stamps): boolean =>
  here !== null && here !== there && time <= Date.parse(here);

/** The time of each thing that `longer` adds. A game has none of its own, so it takes the last rally's. */
function timesAdded(longer: MatchFacts, shorter: MatchFacts): number[] {
  const added = longer.games.flatMap(({ rallies }, at) => rallies.slice(shorter.games[at]?.rallies.length));
  const times = added.map(({ createdAt }) => createdAt);
  if (longer.games.length > shorter.games.length) times.push(ralliesOf(longer).at(-1)?.createdAt ?? 0);
  if (isStopped(longer.match) && !isStopped(shorter.match)) times.push(Date.parse(longer.match.updatedAt));
  return times;
}

/** Whether `longer` only adds rallies, games or an ending to `shorter`, and none that `shorter` has taken back. */
export function carriesFurther(longer: MatchFacts, shorter: MatchFacts): boolean {
  const onlyAdds = differencesOf(longer, shorter).every((difference) =>
    difference === 'ending' ? !isStopped(shorter.match) : difference === 'rallies',
  );
  if (!onlyAdds || !startsWith(longer, shorter)) return false;
  const stamps = { here: shorter.match.takenBackAt, there: longer.match.takenBackAt };
  return !timesAdded(longer, shorter).some((time) => isTakenBack(time, stamps));
}
