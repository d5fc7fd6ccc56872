import type { FiledLists } from './schema';

// These entities have not been checked: any field may be missing, or of any type.
const field = (entity: unknown, name: string): unknown => (entity as Record<string, unknown> | null)?.[name];

const MAX_PART_LENGTH = 100;

const texts = (...values: unknown[]): string[] =>
  values.flatMap((value) => (typeof value === 'string' && value ? value.slice(0, MAX_PART_LENGTH) : []));

const withId = (entities: readonly unknown[], id: unknown): unknown =>
  id === undefined ? undefined : entities.find((entity) => field(entity, 'id') === id);

export function aboutMatch(match: unknown, players: readonly unknown[]): string[] {
  const names = (side: string): string =>
    texts(
      ...[field(match, side)]
        .flat()
        .slice(0, 2)
        .map((id) => field(withId(players, id), 'name')),
    ).join(' / ');
  return texts(field(match, 'title'), field(match, 'date'), names('sideA'), names('sideB'));
}

/** Names the player or match that a place such as `rallies[12].shotType` belongs to. */
export function aboutPlace({ players, matches, games, rallies }: FiledLists, place: string): string[] {
  const [list, position] = place.split(/[[\]]/);
  const at = Number(position);
  if (list === 'players') return texts(field(players[at], 'name'), field(players[at], 'team'));
  if (list === 'matches') return aboutMatch(matches[at], players);
  const game = list === 'games' ? games[at] : withId(games, field(rallies[at], 'gameId'));
  return aboutMatch(withId(matches, field(game, 'matchId')), players);
}
