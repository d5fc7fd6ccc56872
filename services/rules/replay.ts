import type { GameFacts, GameRecord, Match, MatchRecord, Opening, Rally, Side } from './model';
import { gamesToWin, openingState, stateAfter, withService } from './play';
import { otherSide, sideOf } from './sides';

/** The last game's winner serves first, so an edit that changes that winner trades the two roles. */
function openingAfter(match: Match, stored: Opening, previousWinner: Side | null): Opening {
  const { firstServerId, firstReceiverId } = stored;
  return previousWinner && sideOf(match, firstServerId) !== previousWinner
    ? { firstServerId: firstReceiverId, firstReceiverId: firstServerId }
    : { firstServerId, firstReceiverId };
}

function replayGame(
  match: Match,
  facts: GameFacts,
  index: number,
  opening: Opening,
  isCounted: boolean,
): GameRecord {
  let state = openingState(match, opening, index);
  const states = [state];
  const rallies = facts.rallies.map((rally, position): Rally => {
    if (!state.winner) {
      state = stateAfter(match, index, state, rally.pointTo);
      if (rally.serviceAfter) state = withService(match, state, rally.serviceAfter);
      states.push(state);
    }
    return {
      id: rally.id,
      gameId: facts.id,
      seq: position + 1,
      hitterId: rally.hitterId,
      hitterSide: rally.hitterId === null ? null : sideOf(match, rally.hitterId),
      shotType: rally.shotType,
      landing: rally.landing,
      landingX: rally.landingX,
      landingY: rally.landingY,
      pointTo: rally.pointTo,
      scoreAAfter: state.scoreA,
      scoreBAfter: state.scoreB,
      serverIdAfter: state.serverId,
      createdAt: rally.createdAt,
      filled: rally.filled,
      serviceAfter: rally.serviceAfter,
    };
  });
  return {
    game: {
      id: facts.id,
      matchId: match.id,
      index,
      scoreA: state.scoreA,
      scoreB: state.scoreB,
      status: state.winner ? 'completed' : 'in_progress',
      winnerSide: state.winner,
      ...opening,
    },
    rallies,
    states,
    isCounted,
    countedRallies: isCounted ? states.length - 1 : 0,
  };
}

type Outcome = Pick<Match, 'status' | 'winnerSide' | 'ending'>;

export const hasOutcome = (match: Match | undefined, { status, winnerSide, ending }: Outcome): boolean =>
  match?.status === status && match.winnerSide === winnerSide && match.ending?.kind === ending?.kind;

/** `winner` is the side that the rallies make the winner. Nobody retires from a match that is over. */
function outcomeOf({ status, ending }: Match, winner: Side | null): Outcome {
  if (ending && !(winner && ending.kind === 'retired'))
    return { status: 'completed', winnerSide: otherSide(ending.side), ending };
  if (status === 'abandoned') return { status, winnerSide: null, ending: null };
  return { status: winner ? 'completed' : 'in_progress', winnerSide: winner, ending: null };
}

/** Derives every score, server, end and status from the ordered rallies. */
export function replayMatch(match: Match, gameFacts: readonly GameFacts[]): MatchRecord {
  const games: GameRecord[] = [];
  const gamesWon = { A: 0, B: 0 };
  let winner: Side | null = null;
  for (const facts of gameFacts) {
    const opening = openingAfter(match, facts, games.at(-1)?.game.winnerSide ?? null);
    const index = games.length + 1;
    const played: GameRecord = replayGame(match, facts, index, opening, !winner && index <= match.bestOf);
    games.push(played);
    const { winnerSide } = played.game;
    if (played.isCounted && winnerSide && ++gamesWon[winnerSide] === gamesToWin(match)) winner = winnerSide;
  }
  const outcome = outcomeOf(match, winner);
  // The same match stays the same object, so that what depends on it alone is not redrawn.
  return { match: hasOutcome(match, outcome) ? match : { ...match, ...outcome }, games, gamesWon };
}

export const factsOf = (record: MatchRecord): GameFacts[] =>
  record.games.map(({ game, rallies }) => ({
    id: game.id,
    firstServerId: game.firstServerId,
    firstReceiverId: game.firstReceiverId,
    rallies,
  }));
