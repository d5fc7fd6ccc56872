import { DEFAULT_SETTINGS, GAME_LENGTHS, isStopped, type MatchFacts, type Settings } from '../rules/model';
import { preferredCap } from '../rules/play';
import { everyoneIn } from '../rules/sides';
import { gamesWithPlayers, type Substitute, withPlayers } from '../rules/substitution';
import { keysOfMatch, SETTINGS_KEY } from '../storage/store';
import { isDamaged, type Survey } from '../storage/survey';
import { carriesFurther, differencesOf, ralliesOf } from './copies';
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
  | { action: 'add' | 'newerData'; filed: MatchFacts | Mended; own?: undefined }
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

/** Whether a damaged copy holds no point, ending or note that the device lacks. The rest of it may be a guess. */
function addsNothing(filed: MatchFacts, own: MatchFacts): boolean {
  const points = new Map(ralliesOf(own).map(({ id, pointTo }) => [id, pointTo]));
  return (
    ralliesOf(filed).every(({ id, pointTo }) => points.get(id) === pointTo) &&
    (isStopped(own.match) || !isStopped(filed.match)) &&
    own.match.note.includes(filed.match.note)
  );
}

function actionFor(own: MatchFacts, filed: MatchFacts): 'update' | 'ask' | 'leave' {
  if (filed.match.isGuessed && addsNothing(filed, own)) return 'leave';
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
    if (newer.has(filed.match.id)) return { action: 'newerData', filed };
    if (!stored) {
      // Keys that were left without their match may hold more than the file does.
      const hasRemains = keysOfMatch(filed.match.id, filed.games).some((key) => device.texts.has(key));
      if (!hasRemains) return { action: 'add', filed };
      return {
        action: 'add',
        filed: mendedMatch(device, { ...filed.match, status: 'in_progress', ending: null }, filed),
      };
    }
    const own = recast(stored, players.idOf);
    // In a survey a damaged match is marked as guessed, just as a repair would leave it.
    const mended = own.match.isGuessed && mendedMatch(device, own.match, filed);
    return mended && (isDamaged(stored) || !mended.match.isGuessed || differencesOf(own, mended).length > 0)
      ? { action: 'repair', filed: mended, own }
      : { action: actionFor(own, filed), filed, own };
  });
  return { players, matches, settings: differingSettings(comparison) };
}
