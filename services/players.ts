import type { Player } from './rules/model';
import { Refusal, refuseIf } from './rules/refusal';
import { playsIn } from './rules/sides';
import { type PlayerDetails, playerProblem } from './rules/validation';
import type { Repository } from './storage/repository-types';

export const listPlayers = (repository: Repository): Promise<Player[]> =>
  repository.read(({ players }) => players.list());

/** Adds the player, or updates the one with this id. */
export const savePlayer = (repository: Repository, details: PlayerDetails): Promise<Player> =>
  repository.write(async ({ players }) => {
    refuseIf(playerProblem(details, await players.list()));
    const now = new Date().toISOString();
    const player: Player = {
      hand: null,
      formerIds: [],
      createdAt: now,
      ...(await players.get(details.id)),
      id: details.id,
      name: details.name.trim(),
      team: details.team.trim(),
      updatedAt: now,
    };
    await players.put(player);
    return player;
  });

export const deletePlayer = (repository: Repository, playerId: string): Promise<void> =>
  repository.write(async ({ players, matches, faults }) => {
    // An unreadable match might name this player.
    refuseIf((await faults()).find(({ key }) => key === 'matches')?.fault ?? null, { subject: 'matches' });
    const count = (await matches.list()).filter((match) => playsIn(match, playerId)).length;
    if (count) throw new Refusal('playerInUse', { count });
    await players.remove(playerId);
  });
