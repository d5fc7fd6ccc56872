import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RallyView } from '@/services/analysis/views';
import type { GraphRoutes } from './match/graph/screens';
import type { MatchRoutes } from './match/screens';
import type { AnalysisRoutes } from './player/analysis/screens';
import type { PlayerRoutes } from './player/screens';

export type Routes = MatchRoutes &
  GraphRoutes &
  PlayerRoutes &
  AnalysisRoutes & {
    Tabs: undefined;
    Scoring: { matchId: string; gameId?: string };
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Navigation = ScreenProps<keyof Routes>['navigation'];

export const rallyRoute = ({ match, rally }: RallyView): Routes['MatchDetail'] => ({
  matchId: match.id,
  gameId: rally.gameId,
  rallyId: rally.id,
});

/** Behind a function, a screen's code does not run until it is first opened. */
export type ScreenLoaders<Names extends keyof Routes> = {
  [Name in Names]: () => ComponentType<ScreenProps<Name>>;
};
