import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MatchFilter } from '@/services/analysis/filter';
import type { RallyView } from '@/services/analysis/views';
import type { ShotType } from '@/services/rules/model';

export type Routes = {
  Tabs: undefined;
  NewMatch: undefined;
  Scoring: { matchId: string; gameId?: string };
  MatchDetail: { matchId: string; gameId?: string; rallyId?: string; justFinished?: boolean };
  MatchEdit: { matchId: string };
  MatchGraph: { matchId: string; gameId?: string };
  /** With `inserting`, a new rally goes in before `rallyId`. */
  RallyEdit: { matchId: string; gameId: string; rallyId: string; inserting?: boolean };
  PlayerAnalysis: { playerId: string; matchId?: string };
  PlayerMatches: { playerId: string };
  CompareZones: { playerId: string; filter: MatchFilter; shot: ShotType | null };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Navigation = ScreenProps<keyof Routes>['navigation'];

export const rallyRoute = ({ match, rally }: RallyView): Routes['MatchDetail'] => ({
  matchId: match.id,
  gameId: rally.gameId,
  rallyId: rally.id,
});
