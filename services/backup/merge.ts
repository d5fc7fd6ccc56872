import type { Match, MatchFacts, Player } from '../rules/model';
import { identityOf } from '../rules/names';
import { refuseIf } from '../rules/refusal';
import { lineupProblem } from '../rules/validation';
import type { Backup } from './reader';

export interface Additions {
  players: Player[];
  matches: MatchFacts[];
}

function recast({ match, games }: MatchFacts, idOf: (filedId: string) => string): MatchFacts {
  return {
    match: {
      ...match,
      sideA: match.sideA.map(idOf),
      sideB: match.sideB.map(idOf),
      firstServerId: idOf(match.firstServerId),
    },
    games: games.map((game) => ({
      id: game.id,
      firstServerId: idOf(game.firstServerId),
      firstReceiverId: idOf(game.firstReceiverId),
      rallies: game.rallies.map((rally) => ({
        ...rally,
        hitterId: rally.hitterId && idOf(rally.hitterId),
        serviceAfter: rally.serviceAfter && {
          serverId: idOf(rally.serviceAfter.serverId),
          receiverId: idOf(rally.serviceAfter.receiverId),
        },
      })),
    })),
  };
}

/** What a backup holds that the device lacks. Players are joined by id, or else by name and team. */
export function additionsFrom(
  backup: Backup,
  players: readonly Player[],
  matches: readonly Match[],
): Additions {
  const localIds = new Map(players.map(({ id }) => [id, id]));
  const byIdentity = new Map(players.map((player) => [identityOf(player), player.id]));
  const newPlayers: Player[] = [];
  for (const player of backup.players) {
    if (localIds.has(player.id)) continue;
    const identity = identityOf(player);
    if (!byIdentity.has(identity)) {
      byIdentity.set(identity, player.id);
      newPlayers.push(player);
    }
    localIds.set(player.id, byIdentity.get(identity)!);
  }

  const present = new Set(matches.map(({ id }) => id));
  const newMatches = backup.matches.flatMap((facts, position) => {
    if (present.has(facts.match.id)) return [];
    const joined = recast(facts, (filedId) => localIds.get(filedId)!);
    refuseIf(lineupProblem(joined.match), { place: `matches[${position}]` });
    return [joined];
  });
  return { players: newPlayers, matches: newMatches };
}
