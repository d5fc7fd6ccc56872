import type { Player } from '../rules/model';
import { comparable } from '../rules/names';
import { isolated } from './isolate';

export const nameWithTeam = ({ name, team }: Pick<Player, 'name' | 'team'>): string =>
  team ? `${isolated(name)} (${isolated(team)})` : isolated(name);

/** Each player's name by id, as it stands in a sentence: with the team where two players share it. */
export function shownNames(players: readonly Player[]): Map<string, string> {
  const names = players.map(({ name }) => comparable(name));
  const isShared = new Map<string, boolean>();
  for (const name of names) isShared.set(name, isShared.has(name));
  return new Map(
    players.map((player, at) => [
      player.id,
      isShared.get(names[at]) ? nameWithTeam(player) : isolated(player.name),
    ]),
  );
}
