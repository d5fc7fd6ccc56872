import type { Additions } from '../backup/merge';
import { Refusal, refuseIf } from '../rules/refusal';
import { replayMatch } from '../rules/replay';
import type { Lists } from './lists';
import type { MatchValues } from './match-values';
import type { Progress } from './repository-types';
import { gamesKey, MATCHES_KEY, PLAYERS_KEY, ralliesKey } from './store';
import { quietly, type Values } from './values';

export interface Parts {
  values: Values;
  lists: Lists;
  contents: MatchValues;
}

/** Rewrites the players without a restore's pending mark, keeping those that it committed. */
export async function settlePlayers({ lists }: Parts): Promise<void> {
  const { items, pending } = await lists.players.read();
  if (pending) await lists.players.write(items);
}

export async function sweep({ lists, contents }: Parts): Promise<void> {
  const { items, fault } = await lists.matches.read();
  if (!fault) await contents.sweep(items);
}

/** Adds whole matches and their players, all or none. Nothing shows until `matches` is written, last. */
export async function addMatches(parts: Parts, additions: Additions, onProgress?: Progress): Promise<void> {
  const { values, lists, contents } = parts;
  const players = await lists.players.read();
  const matches = await lists.matches.read();
  const count = additions.players.length;
  const allPlayers = [...players.items, ...additions.players];
  if (additions.matches.length === 0) return count ? lists.players.write(allPlayers) : undefined;
  refuseIf(matches.fault, { subject: MATCHES_KEY });
  if (count) refuseIf(players.fault, { subject: PLAYERS_KEY });

  await sweep(parts);
  const taken = new Set(await values.keys());
  const clash = additions.matches
    .flatMap(({ match, games }) => [gamesKey(match.id), ...games.map(({ id }) => ralliesKey(id))])
    .find((key) => taken.has(key));
  if (clash) throw new Refusal('repeatedId', { place: clash });

  try {
    const added = [];
    for (const { match, games } of additions.matches) {
      await contents.writeGames(match, games);
      for (const game of games) if (game.rallies.length) await contents.writeRallies(match, game);
      added.push(replayMatch(match, games).match);
      await onProgress?.(added.length / additions.matches.length);
    }
    if (count) await lists.players.write(allPlayers, { matchId: added[0].id, count });
    await lists.matches.write([...matches.items, ...added]);
  } catch (error) {
    await quietly(sweep(parts));
    throw error;
  } finally {
    await quietly(settlePlayers(parts));
  }
}
