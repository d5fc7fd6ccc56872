import type { Lineup, Player } from '../rules/model';
import { comparable, identityOf } from '../rules/names';
import { everyoneIn } from '../rules/sides';
import { joinedPlayer, type Substitute } from '../rules/substitution';
import { hasLostName } from '../storage/guesses';

/** For a player of the file, the id of the device's player who is the same person. */
export type SamePerson = ReadonlyMap<string, string | null>;

interface Join {
  gone: Player;
  kept: Player;
}

/** A player of the file who has the name, but not the team, of one on the device. */
export interface Namesake {
  filed: Player;
  own: Player;
}

export interface PlayerPlan {
  /** The device's list after the restore. */
  everyone: Player[];
  /** For any id of the file or the device, the id after the restore. */
  idOf: Substitute;
  added: Player[];
  /** Players whose lost name the file fills in. */
  named: Player[];
  /** Joins that the device does not know of yet. */
  joined: Join[];
  /** Joins that would seat someone twice in a match. */
  skipped: Join[];
  namesakes: Namesake[];
}

function append<Value>(groups: Map<string, Value[]>, key: string, values: readonly Value[]): void {
  if (!groups.has(key)) groups.set(key, []);
  groups.get(key)!.push(...values);
}

/** The device's details stay, but a lost name is filled in. */
function combined(kept: Player, other: Player): Player {
  const joined = joinedPlayer(kept, other);
  return hasLostName(kept) && !hasLostName(other)
    ? {
        ...other,
        id: kept.id,
        team: kept.team || other.team,
        hand: kept.hand ?? other.hand,
        formerIds: joined.formerIds,
      }
    : joined;
}

/** `lineups` are those of every match, on the device and in the file. */
export function planPlayers(
  own: readonly Player[],
  filed: readonly Player[],
  lineups: readonly Lineup[],
  samePerson: SamePerson,
): PlayerPlan {
  const before = new Map(own.map((player) => [player.id, player]));
  const people = new Map(before);
  for (const player of filed) people.set(player.id, combined(before.get(player.id) ?? player, player));
  const seats = new Map<string, Lineup[]>();
  for (const lineup of lineups) for (const id of everyoneIn(lineup)) append(seats, id, [lineup]);

  const successors = new Map<string, string>();
  const idOf: Substitute = (id) => (successors.has(id) ? idOf(successors.get(id)!) : id);
  const isNew = ({ id }: Player): boolean => !before.has(id);
  const joined: Join[] = [];
  const skipped: Join[] = [];

  function join(goneId: string, keptId: string): boolean {
    const [gone, kept] = [people.get(goneId)!, people.get(keptId)!];
    const taken = new Set(seats.get(keptId));
    if (seats.get(goneId)?.some((lineup) => taken.has(lineup))) {
      if (!skipped.some((each) => each.gone.id === goneId && each.kept.id === keptId))
        skipped.push({ gone, kept });
      return false;
    }
    if (!before.get(keptId)?.formerIds.includes(goneId)) joined.push({ gone, kept });
    people.set(keptId, combined(kept, gone));
    people.delete(goneId);
    successors.set(goneId, keptId);
    append(seats, keptId, seats.get(goneId) ?? []);
    return true;
  }

  // By former id. This also repeats here a merge that was made on the other device.
  const holders = new Map([...people.keys()].map((id) => [id, id]));
  for (const player of [...people.values()]) {
    for (const formerId of player.formerIds) {
      if (!holders.has(formerId)) holders.set(formerId, player.id);
      const [one, other] = [idOf(player.id), idOf(holders.get(formerId)!)];
      if (one === other) continue;
      if (before.has(other) && !before.has(one)) join(one, other);
      else join(other, one);
    }
  }

  // By name and team. Those whom the device knew by name come first: it may have added a lost one again.
  const isNewName = ({ id, name }: Player): boolean => before.get(id)?.name !== name;
  const byIdentity = new Map<string, Player[]>();
  const all = [...people.values()];
  for (const player of [...all.filter((each) => !isNewName(each)), ...all.filter(isNewName)]) {
    const identity = identityOf(player);
    const isJoined =
      isNewName(player) &&
      !hasLostName(player) &&
      byIdentity.get(identity)?.some(({ id }) => join(player.id, id));
    if (!isJoined) append(byIdentity, identity, [player]);
  }

  // By name alone, where the user says so.
  const byName = new Map<string, Player[]>();
  const namesakes: Namesake[] = [];
  for (const player of [...people.values()]) {
    const name = comparable(player.name);
    if (!isNew(player)) {
      append(byName, name, [player]);
      continue;
    }
    const candidates = byName.get(name)?.filter((other) => identityOf(other) !== identityOf(player)) ?? [];
    namesakes.push(...candidates.map((candidate) => ({ filed: player, own: candidate })));
    const chosen = candidates.find(({ id }) => id === samePerson.get(player.id));
    if (chosen) join(player.id, chosen.id);
  }

  const everyone = [...people.values()].map((player) => ({
    ...player,
    formerIds: player.formerIds.filter((id) => !people.has(id)),
  }));
  const named = everyone.filter((player) => !isNew(player) && isNewName(player));
  return { everyone, idOf, added: everyone.filter(isNew), named, joined, skipped, namesakes };
}
