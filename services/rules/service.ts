import { fillUpTo } from './fill';
import type { GameRecord, Match, MatchRecord, Opening, RallyFacts, Score, Service } from './model';
import { stateBefore } from './progress';
import { lastScorers } from './scores';
import { everyoneIn, playersOn, sideOf, withPoints } from './sides';
import type { Step } from './steps';

// The rotation starts from two kinds of choice: a game's opening, and the service after a Set score.

export const asOpening = ({ serverId, receiverId }: Service): Opening => ({
  firstServerId: serverId,
  firstReceiverId: receiverId,
});

export const asService = ({ firstServerId, firstReceiverId }: Opening): Service => ({
  serverId: firstServerId,
  receiverId: firstReceiverId,
});

/** Who may serve first in a game: the winners of the one before, or else anyone. */
export function firstServers({ match, games }: MatchRecord, played: GameRecord): string[] {
  const winner = games[played.game.index - 2]?.game.winnerSide;
  return winner ? playersOn(match, winner) : everyoneIn(match);
}

/** Who may serve once the score has been set to `to`. */
export const serversAt = (match: Match, from: Score, to: Score): string[] =>
  lastScorers(match, from, to).flatMap((side) => playersOn(match, side));

const scoreAdded = (from: Score, step: Step): Score =>
  step.rallies.reduce((score, { pointTo }) => withPoints(score, pointTo, 1), from);

/** Who may serve after a stored Set score. An edit can have pushed it past the game's end. */
export function serversAfter(match: Match, played: GameRecord, step: Step): string[] {
  const from = stateBefore(played, step.rallies[0].seq - 1);
  const servers = serversAt(match, from, scoreAdded(from, step));
  return servers.length > 0 ? servers : playersOn(match, step.last.pointTo);
}

/** The game's rallies, with another service after a Set score. Its last point goes to the side that serves. */
export function withServiceAfter(
  match: Match,
  played: GameRecord,
  step: Step,
  service: Service,
): RallyFacts[] {
  const start = step.rallies[0].seq - 1;
  const from = stateBefore(played, start);
  const filled =
    sideOf(match, service.serverId) === step.last.pointTo
      ? [...step.rallies.slice(0, -1), { ...step.last, serviceAfter: service }]
      : fillUpTo(match, from, scoreAdded(from, step), (at) => step.rallies[at], service);
  return [...played.rallies.slice(0, start), ...filled, ...played.rallies.slice(step.last.seq)];
}
