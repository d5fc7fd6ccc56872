import { pointOnly } from './judge';
import type { Match, PlayState, RallyFacts, Score, Service, Side } from './model';
import { stateAfter } from './play';
import { lastScorers } from './scores';
import { scoreOf, sideOf, withPoints } from './sides';

/** Who won each point, in an order that keeps the scores level, so that the game cannot end on the way. */
function orderOfPoints(from: Score, to: Score, last: Side): Side[] {
  const goal = withPoints(to, last, -1);
  const order: Side[] = [];
  let { scoreA, scoreB } = from;
  while (scoreA < goal.scoreA || scoreB < goal.scoreB) {
    const isA = scoreA < goal.scoreA && (scoreA <= scoreB || scoreB >= goal.scoreB);
    order.push(isA ? 'A' : 'B');
    if (isA) scoreA++;
    else scoreB++;
  }
  return [...order, last];
}

/** A guess at who serves and receives at `to`. It is certain when only one side has scored. */
export function likelyService(match: Match, from: PlayState, to: Score): Service {
  const gain = (side: Side): number => scoreOf(to, side) - scoreOf(from, side);
  const [last] = lastScorers(match, from, to).sort((a, b) => gain(b) - gain(a));
  const { serverId, receiverId } = orderOfPoints(from, to, last).reduce(
    (state, side) => stateAfter(match, 1, state, side),
    from,
  );
  return { serverId, receiverId };
}

/** The rallies of one Set score. `to` must be a score that `scoreProblem` accepts. */
export function fillUpTo(
  match: Match,
  from: PlayState,
  to: Score,
  stamp: (at: number) => Pick<RallyFacts, 'id' | 'createdAt'>,
  serviceAfter: Service = likelyService(match, from, to),
): RallyFacts[] {
  return orderOfPoints(from, to, sideOf(match, serviceAfter.serverId)).map((side, at, order) => {
    const { id, createdAt } = stamp(at);
    const rally = { ...pointOnly(side), id, createdAt, filled: true };
    return at === order.length - 1 ? { ...rally, serviceAfter } : rally;
  });
}
