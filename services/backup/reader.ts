import * as v from 'valibot';
import { isCoherent } from '../rules/coherence';
import { isPlaceholder, type MatchFacts, type Player } from '../rules/model';
import { everyoneIn, playsIn, sideOf } from '../rules/sides';
import {
  capProblem,
  lineupProblem,
  noteProblem,
  openingProblem,
  playerProblem,
  titleProblem,
} from '../rules/validation';
import type { Progress } from '../storage/repository-types';
import { assemble, type GameParts, type MatchParts } from './assemble';
import { BadFile, type FileFault } from './bad-file';
import { jsonOf } from './json';
import { aboutPlace } from './naming';
import {
  appSchema,
  type FiledLists,
  type FiledSettings,
  gameSchema,
  listsSchema,
  matchSchema,
  playerSchema,
  rallySchema,
  versionSchema,
} from './schema';
import { BACKUP_VERSION, upgradeFile } from './upgrades';

export interface Backup {
  players: Player[];
  matches: MatchFacts[];
  settings: FiledSettings | null;
  /** How many damaged values the file carries as raw text. They are not restored. */
  unreadableCount: number;
}

const RALLIES_PER_STEP = 500;

function refuseAt(place: string, code: FileFault | null): void {
  if (code) throw new BadFile(code, { place });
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
  if (issue.input === undefined) throw new BadFile('missingValue', { place });
  // An object is not written out: it may be nested without end.
  const value = typeof issue.input === 'object' ? issue.received : JSON.stringify(issue.input);
  throw new BadFile('badValue', { place, value: value.slice(0, 60) });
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
    if (entities.has(filed.id)) refuseAt(place, 'repeatedId');
    entities.set(filed.id, accept(filed, place));
  });
  return entities;
}

function fileRally(games: Map<string, GameParts>, input: unknown, place: string): void {
  const rally = parsed(rallySchema, input, place);
  const game = games.get(rally.gameId);
  if (!game) throw new BadFile('unknownParent', { place: `${place}.gameId` });
  if (game.rallyIds.has(rally.id)) refuseAt(place, 'repeatedId');
  if (game.rallies.has(rally.seq)) refuseAt(place, 'repeatedSeq');
  const { hitterId, hitterSide } = rally;
  if (hitterId && !playsIn(game.match, hitterId)) refuseAt(`${place}.hitterId`, 'unknownPlayer');
  const hasWrongSide = hitterId && hitterSide && hitterSide !== sideOf(game.match, hitterId);
  if (hasWrongSide || !isCoherent(game.match, rally)) refuseAt(place, 'badCall');
  game.rallyIds.add(rally.id);
  game.rallies.set(rally.seq, rally);
}

async function readLists(lists: FiledLists, onProgress: Progress): Promise<Backup> {
  const players = byId('players', lists.players, playerSchema, (player, place) => {
    refuseAt(place, playerProblem(player, []));
    return player;
  });
  const matches = byId('matches', lists.matches, matchSchema, (match, place): MatchParts => {
    refuseAt(
      place,
      titleProblem(match.title) ?? noteProblem(match.note) ?? lineupProblem(match) ?? capProblem(match),
    );
    if (!everyoneIn(match).every((id) => players.has(id) || isPlaceholder(id)))
      refuseAt(place, 'unknownPlayer');
    return { match, games: [], place };
  });
  const games = byId('games', lists.games, gameSchema, (filed, place) => {
    const parent = matches.get(filed.matchId);
    if (!parent) throw new BadFile('unknownParent', { place: `${place}.matchId` });
    refuseAt(place, openingProblem(parent.match, filed));
    const game: GameParts = { filed, match: parent.match, rallies: new Map(), rallyIds: new Set(), place };
    parent.games.push(game);
    return game;
  });
  for (let position = 0; position < lists.rallies.length; position++) {
    fileRally(games, lists.rallies[position], `rallies[${position}]`);
    if (position % RALLIES_PER_STEP === 0) await onProgress(position / lists.rallies.length);
  }
  return {
    players: [...players.values()],
    matches: [...matches.values()].map(assemble),
    settings: lists.settings,
    unreadableCount: Object.keys(lists.unreadable).length,
  };
}

/** Checks a whole backup file. Throws `BadFile` at the first fault. */
export async function readBackup(bytes: Uint8Array, onProgress: Progress): Promise<Backup> {
  const json = jsonOf(bytes);
  if (!v.is(appSchema, json)) throw new BadFile('notBackup');
  const { version } = parsed(versionSchema, json);
  if (version > BACKUP_VERSION) throw new BadFile('newerBackup', { value: String(version) });
  const lists = upgradeFile(parsed(listsSchema, json), version);
  try {
    return await readLists(lists, onProgress);
  } catch (error) {
    if (error instanceof BadFile && error.detail.place)
      error.detail.about = aboutPlace(lists, error.detail.place);
    throw error;
  }
}
