import type { GameFacts, Match, Player } from './model';

/** Gives the id that takes a player's place, or the same id. */
export type Substitute = (playerId: string) => string;

export const withPlayers = (match: Match, idOf: Substitute): Match => ({
  ...match,
  sideA: match.sideA.map(idOf),
  sideB: match.sideB.map(idOf),
  firstServerId: idOf(match.firstServerId),
});

export const gamesWithPlayers = (games: readonly GameFacts[], idOf: Substitute): GameFacts[] =>
  games.map((game) => ({
    id: game.id,
    firstServerId: idOf(game.firstServerId),
    firstReceiverId: idOf(game.firstReceiverId),
    rallies: game.rallies.map(({ serviceAfter: next, ...rally }) => ({
      ...rally,
      hitterId: rally.hitterId && idOf(rally.hitterId),
      serviceAfter: next && { serverId: idOf(next.serverId), receiverId: idOf(next.receiverId) },
    })),
  }));

/** `kept`, who now answers to `other`'s ids too. */
export const joinedPlayer = (kept: Player, other: Player): Player => ({
  ...kept,
  formerIds: [...new Set([...kept.formerIds, other.id, ...other.formerIds])].filter((id) => id !== kept.id),
});
