import { type GameFacts, type GameRecord, type Match, type MatchFacts, MAX_GAMES } from '../rules/model';
import { replayMatch } from '../rules/replay';
import { BadFile } from './bad-file';
import type { FiledGame, FiledRally } from './schema';

export interface GameParts {
  filed: FiledGame;
  match: Match;
  /** By `seq`. */
  rallies: Map<number, FiledRally>;
  rallyIds: Set<string>;
  place: string;
}

export interface MatchParts {
  match: Match;
  games: GameParts[];
  place: string;
}

function gameOf({ filed, rallies, place }: GameParts): GameFacts {
  const ordered = Array.from({ length: rallies.size }, (_, at) => {
    const rally = rallies.get(at + 1);
    if (!rally) throw new BadFile('missingRally', { place, game: filed.index, count: at + 1 });
    return rally;
  });
  return {
    id: filed.id,
    firstServerId: filed.firstServerId,
    firstReceiverId: filed.firstReceiverId,
    rallies: ordered,
  };
}

/** A file need not state a score, but one that it states must be what its rallies give. */
function checkScores({ filed, rallies, place }: GameParts, played: GameRecord): void {
  function check(statedA: number | null, statedB: number | null, scoreA: number, scoreB: number): void {
    if ((statedA ?? scoreA) === scoreA && (statedB ?? scoreB) === scoreB) return;
    throw new BadFile('wrongScore', {
      place,
      game: filed.index,
      value: `${statedA ?? scoreA}–${statedB ?? scoreB}`,
    });
  }
  check(filed.scoreA, filed.scoreB, played.game.scoreA, played.game.scoreB);
  for (const { seq, scoreAAfter, scoreBAfter } of played.rallies) {
    const stated = rallies.get(seq)!;
    check(stated.scoreAAfter, stated.scoreBAfter, scoreAAfter, scoreBAfter);
  }
  if (filed.winnerSide && filed.winnerSide !== played.game.winnerSide)
    throw new BadFile('wrongResult', { place });
}

/** Puts a match's games and rallies in order, and refuses it if any are missing. */
export function assemble({ match, games: parts, place }: MatchParts): MatchFacts {
  parts.sort((a, b) => a.filed.index - b.filed.index);
  if (!parts.length || parts.length > MAX_GAMES || parts.some(({ filed }, at) => filed.index !== at + 1))
    throw new BadFile('badGames', { place });
  const games = parts.map(gameOf);
  if (games[0].firstServerId !== match.firstServerId) throw new BadFile('badOpening', { place });
  const record = replayMatch(match, games);
  parts.forEach((game, at) => checkScores(game, record.games[at]));
  if (match.winnerSide && match.winnerSide !== record.match.winnerSide)
    throw new BadFile('wrongResult', { place });
  return { match: record.match, games };
}
