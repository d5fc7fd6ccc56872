import { DEFAULT_SETTINGS, GAME_LENGTHS, type MatchFacts, type Settings } from '../rules/model';
import { preferredCap } from '../rules/play';
import { everyoneIn } from '../rules/sides';
import { gamesWithPlayers, type Substitute, withPlayers } from '../rules/substitution';
import { SETTINGS_KEY } from '../storage/store';
import type { Survey } from '../storage/survey';
import { carriesFurther, differencesOf } from './copies';
import { planPlayers, type PlayerPlan, type SamePerson } from './joins';
import { type Mended, mendedMatch } from './mend';
import type { Backup } from './reader';
import { type FiledSettings, SHARED_SETTINGS } from './schema';

/** A checked file beside what the device holds. */
export interface Comparison {
  backup: Backup;
  device: Survey;
}

/** Both copies name their players by the ids that these have after the restore. For a repair, `filed` is the result. */
export type MatchStep =
  | { action: 'add' | 'newerData'; filed: MatchFacts; own?: undefined }
  | { action: 'repair'; filed: Mended; own: MatchFacts }
  | { action: 'update' | 'ask' | 'leave'; filed: MatchFacts; own: MatchFacts };

export type MatchAction = MatchStep['action'];

interface RestorePlan {
  players: PlayerPlan;
  matches: MatchStep[];
  /** The file's settings that differ from the device's. */
  settings: Partial<FiledSettings>;
}

export interface Answers {
  samePerson: SamePerson;
  /** The ids of the matches, among those asked about, whose copy in the file is taken. */
  fromFile: readonly string[];
  takesSettings: boolean;
}

export const preselectedAnswers = ({ device }: Comparison): Answers => ({
  samePerson: new Map(),
  fromFile: [],
  takesSettings: device.players.length + device.matches.length === 0,
});

const recast = (facts: MatchFacts, idOf: Substitute): MatchFacts =>
  everyoneIn(facts.match).every((id) => idOf(id) === id)
    ? facts
    : { match: withPlayers(facts.match, idOf), games: gamesWithPlayers(facts.games, idOf) };

const rallyIdsOf = ({ games }: MatchFacts): string[] =>
  games.flatMap(({ rallies }) => rallies.map(({ id }) => id));

function hasEveryRally(own: MatchFacts, filed: MatchFacts): boolean {
  const known = new Set(rallyIdsOf(own));
  return rallyIdsOf(filed).every((id) => known.has(id));
}

// In a survey a damaged match is marked as guessed, just as a repair would leave it.
function actionFor(own: MatchFacts, filed: MatchFacts): 'update' | 'repair' | 'ask' | 'leave' {
  if (filed.match.isGuessed && hasEveryRally(own, filed)) return 'leave';
  if (own.match.isGuessed) return 'repair';
  if (differencesOf(own, filed).length === 0 || carriesFurther(own, filed)) return 'leave';
  return carriesFurther(filed, own) ? 'update' : 'ask';
}

function differingSettings({ backup, device }: Comparison): Partial<FiledSettings> {
  if (device.listFaults.get(SETTINGS_KEY) === 'newerData') return {};
  const own = device.settings ?? DEFAULT_SETTINGS;
  const filed: Settings = { ...own, ...backup.settings, caps: { ...own.caps, ...backup.settings?.caps } };
  const differs = (name: keyof FiledSettings): boolean =>
    name === 'caps'
      ? GAME_LENGTHS.some((length) => preferredCap(own, length) !== preferredCap(filed, length))
      : own[name] !== filed[name];
  return Object.fromEntries(SHARED_SETTINGS.filter(differs).map((name) => [name, filed[name]]));
}

/** What a restore does. The answers about players decide which matches are equal, so it is made anew for each. */
export function planRestore(comparison: Comparison, samePerson: SamePerson): RestorePlan {
  const { backup, device } = comparison;
  const lineups = [...device.listed, ...backup.matches.map(({ match }) => match)];
  const players = planPlayers(device.players, backup.players, lineups, samePerson);
  const present = new Map(device.matches.map((facts) => [facts.match.id, facts]));
  const newer = new Set(device.newer.map(({ id }) => id));
  const matches = backup.matches.map((facts): MatchStep => {
    const filed = recast(facts, players.idOf);
    const stored = present.get(filed.match.id);
    if (!stored) return { action: newer.has(filed.match.id) ? 'newerData' : 'add', filed };
    const own = recast(stored, players.idOf);
    const action = actionFor(own, filed);
    return action === 'repair'
      ? { action, filed: mendedMatch(device, own.match, filed), own }
      : { action, filed, own };
  });
  return { players, matches, settings: differingSettings(comparison) };
}
