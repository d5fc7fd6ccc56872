import { type Match, type RallyFacts, SHOT_TYPES } from '@/services/rules/model';
import { slotsOf } from '@/services/storage/rows';
import { shortenId } from '@/services/storage/short-id';
import { type Club, replayed } from './samples';

const pack = (rows: unknown[]) =>
  `{"v":1,"rows":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]}`;
const slot = (match: Match, playerId: string) => slotsOf(match).indexOf(playerId);
const times = (entity: { createdAt: string; updatedAt: string }) =>
  [entity.createdAt, entity.updatedAt].map(Date.parse);

function rallyRow(match: Match, rally: RallyFacts, previous?: RallyFacts) {
  const start = [shortenId(rally.id), rally.createdAt - (previous?.createdAt ?? 0)];
  if (!rally.hitterId) return [...start, Number(rally.pointTo === 'B')];
  const hit = [...start, slot(match, rally.hitterId), [null, ...SHOT_TYPES].indexOf(rally.shotType)];
  if (rally.landing === 'net') return hit;
  const spot = [rally.landingX!, rally.landingY!].map((value) => Math.round(value * 10_000));
  return [...hit, Number(rally.landing === 'in'), ...spot];
}

function matchRow(match: Match) {
  const { id, title, date, sideA, sideB, pointsPerGame, cap, bestOf } = match;
  const outcome = match.status === 'abandoned' ? 3 : [null, 'A', 'B'].indexOf(match.winnerSide);
  const state = [slot(match, match.firstServerId), outcome, Number(match.endsSwapped)];
  return [id, title, date, sideA, sideB, pointsPerGame, cap, bestOf, ...state, ...times(match)];
}

/** The players and matches as the first release stored them. */
export function version1Values({ players, matches }: Club) {
  const values = new Map<string, string>();
  for (const { match, games } of matches) {
    values.set(
      `games:${match.id}`,
      pack(
        games.map((game) => [game.id, slot(match, game.firstServerId), slot(match, game.firstReceiverId)]),
      ),
    );
    for (const { id, rallies } of games.filter((game) => game.rallies.length))
      values.set(`rallies:${id}`, pack(rallies.map((rally, at) => rallyRow(match, rally, rallies[at - 1]))));
  }
  return values
    .set('players', pack(players.map((player) => [player.id, player.name, player.team, ...times(player)])))
    .set('matches', pack(matches.map((facts) => matchRow(replayed(facts).match))));
}
