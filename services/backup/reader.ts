import * as v from 'valibot';
import { metresBetween, nearestIn, roundSpot, spotOf, targetHalf } from '../rules/court';
import {
  DEFAULT_SETTINGS,
  type Match,
  type MatchFacts,
  MAX_GAMES,
  type Player,
  type Settings,
} from '../rules/model';
import { Refusal, refuseIf } from '../rules/refusal';
import { everyoneIn, otherSide, playsIn, sideOf } from '../rules/sides';
import { capProblem, lineupProblem, openingProblem, playerProblem, titleProblem } from '../rules/validation';
import {
  appSchema,
  BACKUP_VERSION,
  type FiledGame,
  type FiledRally,
  gameSchema,
  listsSchema,
  matchSchema,
  playerSchema,
  rallySchema,
  versionSchema,
} from './schema';

export interface Backup {
  players: Player[];
  matches: MatchFacts[];
  settings: Settings | null;
}

type GameInMatch = FiledGame & { match: Match; rallies: Map<number, FiledRally> };

const RALLIES_PER_STEP = 500;

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut inside a character is reported as cut short, not as another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new Refusal('fileNotText');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!/^\s*(\{|$)/.test(text)) throw new Refusal('notBackup');
    // The engine's message is in English only, so just its position is shown, where it gives one.
    const position = Number(/position (\d+)/.exec((error as Error).message)?.[1]);
    if (position < text.trimEnd().length) throw new Refusal('fileDamaged', { count: position + 1 });
    throw new Refusal('fileCutShort', { count: text.length });
  }
}

function parsed<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  within = '',
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const place = [within, v.getDotPath(issue)].filter(Boolean).join('.');
  if (issue.input === undefined) throw new Refusal('missingValue', { place });
  throw new Refusal('badValue', { place, value: JSON.stringify(issue.input).slice(0, 60) });
}

/** Parses a list into a map by id; `accept` checks an entity against those read before. */
function byId<Filed extends { id: string }, Entity>(
  list: string,
  inputs: unknown[],
  schema: v.GenericSchema<unknown, Filed>,
  accept: (filed: Filed, place: string) => Entity,
): Map<string, Entity> {
  const entities = new Map<string, Entity>();
  inputs.forEach((input, position) => {
    const place = `${list}[${position}]`;
    const filed = parsed(schema, input, place);
    if (entities.has(filed.id)) throw new Refusal('repeatedId', { place });
    entities.set(filed.id, accept(filed, place));
  });
  return entities;
}

/** Whether hitter, landing, spot and point agree. Calls are not judged again, so any spot may be "out". */
function isCoherent(match: Match, rally: FiledRally): boolean {
  const { hitterId, landing } = rally;
  const hasNoSpot = rally.landingX === null && rally.landingY === null;
  if (hitterId === null) return landing === null && rally.shotType === null && hasNoSpot;
  const side = sideOf(match, hitterId);
  if ((rally.hitterSide ?? side) !== side || rally.pointTo !== (landing === 'in' ? side : otherSide(side)))
    return false;
  if (landing === 'net') return hasNoSpot;
  const spot = spotOf(rally);
  if (!spot || !landing) return false;
  const stored = roundSpot(spot);
  return landing === 'out' || metresBetween(stored, nearestIn(targetHalf(match.format, side), stored)) === 0;
}

function fileRally(
  games: Map<string, GameInMatch>,
  seenIds: Set<string>,
  input: unknown,
  place: string,
): void {
  const rally = parsed(rallySchema, input, place);
  const game = games.get(rally.gameId);
  if (!game) throw new Refusal('unknownParent', { place: `${place}.gameId` });
  if (seenIds.has(rally.id)) throw new Refusal('repeatedId', { place });
  if (game.rallies.has(rally.seq)) throw new Refusal('repeatedSeq', { place });
  if (rally.hitterId !== null && !playsIn(game.match, rally.hitterId)) {
    throw new Refusal('unknownPlayer', { place: `${place}.hitterId` });
  }
  if (!isCoherent(game.match, rally)) throw new Refusal('badCall', { place });
  seenIds.add(rally.id);
  game.rallies.set(rally.seq, rally);
}

function assemble(match: Match, games: GameInMatch[], place: string): MatchFacts {
  games.sort((a, b) => a.index - b.index);
  if (!games.length || games.length > MAX_GAMES || games.some(({ index }, at) => index !== at + 1)) {
    throw new Refusal('badGames', { place });
  }
  if (games[0].firstServerId !== match.firstServerId) throw new Refusal('badOpening', { place });
  return {
    match,
    games: games.map(({ id, firstServerId, firstReceiverId, rallies }) => ({
      id,
      firstServerId,
      firstReceiverId,
      rallies: [...rallies.values()].sort((a, b) => a.seq - b.seq),
    })),
  };
}

/** Checks a whole backup file, yielding the share done as it goes. Throws a `Refusal` at the first fault. */
export function* readBackup(bytes: Uint8Array): Generator<number, Backup> {
  const json = parseJson(decodeText(bytes));
  if (!v.is(appSchema, json)) throw new Refusal('notBackup');
  const { version } = parsed(versionSchema, json);
  if (version > BACKUP_VERSION) throw new Refusal('newerBackup', { value: String(version) });
  const lists = parsed(listsSchema, json);

  const players = byId('players', lists.players, playerSchema, (player, place) => {
    refuseIf(playerProblem(player, []), { place });
    return player;
  });
  const matches = byId('matches', lists.matches, matchSchema, (filed, place) => {
    refuseIf(titleProblem(filed.title) ?? lineupProblem(filed) ?? capProblem(filed), { place });
    if (!everyoneIn(filed).every((id) => players.has(id))) throw new Refusal('unknownPlayer', { place });
    return {
      match: { ...filed, winnerSide: null },
      games: [] as GameInMatch[],
      place,
    };
  });
  const games = byId('games', lists.games, gameSchema, (filed, place) => {
    const parent = matches.get(filed.matchId);
    if (!parent) throw new Refusal('unknownParent', { place: `${place}.matchId` });
    refuseIf(openingProblem(parent.match, filed), { place });
    const game: GameInMatch = { ...filed, match: parent.match, rallies: new Map() };
    parent.games.push(game);
    return game;
  });
  const seenIds = new Set<string>();
  for (let position = 0; position < lists.rallies.length; position++) {
    fileRally(games, seenIds, lists.rallies[position], `rallies[${position}]`);
    if (position % RALLIES_PER_STEP === 0) yield position / lists.rallies.length;
  }
  return {
    players: [...players.values()],
    matches: [...matches.values()].map((filed) => assemble(filed.match, filed.games, filed.place)),
    settings: lists.settings && { ...DEFAULT_SETTINGS, ...lists.settings },
  };
}
