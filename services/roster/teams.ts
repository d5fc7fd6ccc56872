import type { Player } from '../rules/model';
import { comparable } from '../rules/names';
import { byName } from '../search/players';

export interface Team {
  /** As its first member spells it. */
  name: string;
  members: Player[];
}

export const teamTexts = ({ name }: Team): string[] => [name];

/** The largest first, which is usually the user's own. */
export function teamsOf(players: readonly Player[]): Team[] {
  const teams = new Map<string, Team>();
  for (const player of players) {
    const key = comparable(player.team);
    if (!teams.has(key)) teams.set(key, { name: player.team, members: [] });
    teams.get(key)!.members.push(player);
  }
  teams.delete('');
  return byName([...teams.values()]).sort((a, b) => b.members.length - a.members.length);
}

export const findTeam = (teams: readonly Team[], name: string | null): Team | undefined =>
  name ? teams.find((team) => comparable(team.name) === comparable(name)) : undefined;
