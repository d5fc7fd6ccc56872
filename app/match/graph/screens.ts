import { MatchGraphScreen } from './MatchGraphScreen';

export type GraphRoutes = {
  MatchGraph: { matchId: string; gameId?: string };
};

export const GRAPH_SCREENS = {
  MatchGraph: MatchGraphScreen,
};
