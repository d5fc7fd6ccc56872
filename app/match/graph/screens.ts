import type { ScreenLoaders } from '@/app/routes';
import { IntervalScreen } from './IntervalScreen';
import { MatchGraphScreen } from './MatchGraphScreen';

export type GraphRoutes = {
  MatchGraph: { matchId: string; gameId?: string };
  Interval: { matchId: string; gameId: string };
};

export const GRAPH_SCREENS: ScreenLoaders<keyof GraphRoutes> = {
  MatchGraph: () => MatchGraphScreen,
  Interval: () => IntervalScreen,
};
