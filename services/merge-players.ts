import type { Match, Player } from './rules/model';
import { Refusal, refuseIf } from './rules/refusal';
import { playsIn } from './rules/sides';
import { joinedPlayer, withPlayers } from './rules/substitution';
import { playerProblem } from './rules/validation';
import { upsert } from './storage/lists';
import type { Repository } from './storage/repository-types';

interface MergeRequest {
  /** The player who stays, with their name. A team or hand that they lack is the other's. */
  keptId: string;
  /** The player who goes. Their matches move to the other. */
  mergedId: string;
}

interface MergePreview {
  movedMatches: number;
  /** A match that both played in, which makes the merge impossible. */
  sharedMatch: Match | undefined;
}

export function previewMerge(matches: readonly Match[], { keptId, mergedId }: MergeRequest): MergePreview {
  const moved = matches.filter((match) => playsIn(match, mergedId));
  return { movedMatches: moved.length, sharedMatch: moved.find((match) => playsIn(match, keptId)) };
}

/** Makes two players one, and gives that one. */
export const mergePlayers = (repository: Repository, request: MergeRequest): Promise<Player> =>
  repository.write(async ({ players, matches, rewrite }) => {
    const { keptId, mergedId } = request;
    const kept = await players.get(keptId);
    const merged = await players.get(mergedId);
    if (!merged && kept?.formerIds.includes(mergedId)) return kept;
    if (!kept || !merged) throw new Refusal('unknownPlayer');
    if (keptId === mergedId) throw new Refusal('playerTwice');
    const listed = await matches.list();
    const { sharedMatch } = previewMerge(listed, request);
    if (sharedMatch)
      throw new Refusal('playedTogether', { value: `${sharedMatch.date} ${sharedMatch.title}`.trim() });

    const player = {
      ...joinedPlayer(kept, merged),
      team: kept.team || merged.team,
      hand: kept.hand ?? merged.hand,
      updatedAt: new Date().toISOString(),
    };
    const remaining = (await players.list()).filter(({ id }) => id !== mergedId);
    if (player.team !== kept.team) refuseIf(playerProblem(player, remaining));
    await rewrite({
      players: upsert(remaining, [player]),
      matches: listed.map((match) => withPlayers(match, (id) => (id === mergedId ? keptId : id))),
    });
    return player;
  });
