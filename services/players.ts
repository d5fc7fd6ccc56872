import type { Player } from './rules/model';
import { identityOf } from './rules/names';
import { Refusal, refuseIf } from './rules/refusal';
import { playsIn } from './rules/sides';
import { type PlayerDetails, playerProblem } from './rules/validation';
import type { Repository } from './storage/repository-types';

export const listPlayers = (repository: Repository): Promise<Player[]> =>
  repository.read(({ players }) => players.list());

export type PlayerDraft = PlayerDetails & Pick<Player, 'hand'>;
export type PlayerChange = Pick<Player, 'id'> & Partial<PlayerDraft>;

const trimmed = (player: Player): Player => ({
  ...player,
  name: player.name.trim(),
  team: player.team.trim(),
});

/** Adds them all with one write, or none. */
export const addPlayers = (repository: Repository, drafts: readonly PlayerDraft[]): Promise<Player[]> =>
  repository.write(async ({ players, records }) => {
    const taken = new Set((await players.list()).map(identityOf));
    const now = new Date().toISOString();
    const added = drafts.map((draft) => {
      refuseIf(playerProblem(draft, []) ?? (taken.has(identityOf(draft)) ? 'playerExists' : null));
      taken.add(identityOf(draft));
      return trimmed({ ...draft, formerIds: [], createdAt: now, updatedAt: now });
    });
    await records.add({ players: added, matches: [] });
    return added;
  });

/** Saves the given fields alone, so that what another tab has changed meanwhile stays. */
export const changePlayer = (repository: Repository, change: PlayerChange): Promise<void> =>
  repository.write(async ({ players }) => {
    const stored = await players.get(change.id);
    if (!stored) throw new Refusal('gone');
    const player = trimmed({ ...stored, ...change, updatedAt: new Date().toISOString() });
    refuseIf(playerProblem(player, await players.list()));
    await players.put(player);
  });

export const deletePlayer = (repository: Repository, playerId: string): Promise<void> =>
  repository.write(async ({ players, matches, faults }) => {
    // An unreadable match might name this player.
    refuseIf((await faults()).find(({ key }) => key === 'matches')?.fault ?? null, { subject: 'matches' });
    const count = (await matches.list()).filter((match) => playsIn(match, playerId)).length;
    if (count) throw new Refusal('playerInUse', { count });
    await players.remove(playerId);
  });
