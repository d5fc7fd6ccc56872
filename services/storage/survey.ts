import { isPlaceholder, type Match, type MatchFacts, type Player, type Settings } from '../rules/model';
import { everyoneIn } from '../rules/sides';
import { noteProblem, playerProblem, titleProblem } from '../rules/validation';
import { type Fault, unpack } from './envelope';
import { unpackGameRows } from './game-rows';
import { blankMatch, guessedMatch, lostName, standIn } from './guesses';
import { upsert } from './lists';
import type { Progress } from './repository-types';
import { matchCodec, playerCodec, type RowCodec, settingsCodec } from './rows';
import { playedGameIds, salvagePlay } from './salvage';
import {
  gamesKey,
  type ListKey,
  MATCHES_KEY,
  PLAYERS_KEY,
  RALLIES_PREFIX,
  ralliesKey,
  SETTINGS_KEY,
  type Texts,
} from './store';
import { lostMatchIds } from './unlisted';

interface SurveyedMatch extends MatchFacts {
  /** Its row is lost, and `match` is a guess. */
  isLost: boolean;
  damagedKeys: string[];
}

/** The whole store as a repair would leave it. Repair, backup and restore all start from this. */
export interface Survey {
  texts: Texts;
  /** With a stand-in for each one whom a match names and the list lacks. */
  players: Player[];
  lostPlayers: number;
  /** The readable rows of the match list. */
  listed: Match[];
  matches: SurveyedMatch[];
  /** Matches that a newer version has written to. */
  newer: Match[];
  settings: Settings | undefined;
  listFaults: Map<ListKey, Fault>;
  /** The id of each game's match. */
  gameOwners: Map<string, string>;
}

export const isDamaged = ({ isLost, damagedKeys }: SurveyedMatch): boolean =>
  isLost || damagedKeys.length > 0;

/** The games whose rallies are stored, but which no match names. */
export const strayGameIds = ({ texts, gameOwners }: Survey): string[] =>
  [...texts.keys()]
    .flatMap((key) => (key.startsWith(RALLIES_PREFIX) ? key.slice(RALLIES_PREFIX.length) : []))
    .filter((id) => !gameOwners.has(id));

function soundPlayer(player: Player): Player {
  if (!playerProblem(player, [])) return player;
  const teamless = { ...player, team: '' };
  return playerProblem(teamless, []) ? { ...teamless, name: lostName(player.id) } : teamless;
}

function soundMatch(match: Match): Match {
  const title = titleProblem(match.title) ? '' : match.title;
  const note = noteProblem(match.note) ? '' : match.note;
  return title === match.title && note === match.note ? match : { ...match, title, note };
}

function surveyLists(texts: Texts): Survey {
  const listFaults = new Map<ListKey, Fault>();
  function read<T>(key: ListKey, codec: RowCodec<T>, mend: (items: T[]) => T[]): T[] {
    const { items, fault } = unpack(texts.get(key) ?? null, codec);
    const sound = mend(items);
    if (fault || items.some((item, at) => item !== sound[at])) listFaults.set(key, fault ?? 'damaged');
    return sound;
  }
  const named = read(PLAYERS_KEY, playerCodec, (items) => upsert([], items.map(soundPlayer)));
  const listed = read(MATCHES_KEY, matchCodec, (items) => upsert([], items.map(soundMatch)));
  const [settings] = read(SETTINGS_KEY, settingsCodec, (items) => items);
  const players = new Map(named.map((player) => [player.id, player]));
  for (const match of listed)
    for (const id of everyoneIn(match))
      if (!players.has(id) && !isPlaceholder(id)) players.set(id, standIn(id, match.createdAt));
  return {
    texts,
    players: [...players.values()],
    lostPlayers: players.size - named.length,
    listed,
    matches: [],
    newer: [],
    settings,
    listFaults,
    gameOwners: new Map(),
  };
}

function lostMatches({ texts, listed, listFaults }: Survey): Match[] {
  const list = { items: listed, fault: listFaults.get(MATCHES_KEY) ?? null };
  return lostMatchIds(texts, list).map((id) =>
    blankMatch(
      id,
      unpackGameRows(texts.get(gamesKey(id))!).items,
      playedGameIds(texts, id).map((gameId) => texts.get(ralliesKey(gameId))!),
    ),
  );
}

export async function surveyOf(texts: Texts, onProgress?: Progress): Promise<Survey> {
  const survey = surveyLists(texts);
  const rows = [...survey.listed, ...lostMatches(survey)];
  for (const [at, row] of rows.entries()) {
    await onProgress?.(at / rows.length);
    const isLost = at >= survey.listed.length;
    const { games, takenBackAt, faults } = salvagePlay(texts, row, (id) => !survey.gameOwners.has(id));
    for (const { id } of games) survey.gameOwners.set(id, row.id);
    if ([...faults.values()].includes('newerData')) {
      survey.newer.push(row);
      continue;
    }
    const match = { ...row, takenBackAt, isGuessed: row.isGuessed || faults.size > 0 };
    survey.matches.push({
      match: isLost ? guessedMatch(match, games) : match,
      games,
      isLost,
      damagedKeys: [...faults.keys()],
    });
  }
  return survey;
}
