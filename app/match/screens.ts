import type { ScreenLoaders } from '@/app/routes';
import { MatchDetailScreen } from './MatchDetailScreen';
import { MatchEditScreen } from './MatchEditScreen';
import { NewMatchScreen } from './NewMatchScreen';
import { RallyEditScreen } from './RallyEditScreen';

export type MatchRoutes = {
  NewMatch: undefined;
  MatchDetail: { matchId: string; gameId?: string; rallyId?: string; justFinished?: boolean };
  MatchEdit: { matchId: string };
  /** With `inserting`, a new rally goes in before `rallyId`. */
  RallyEdit: { matchId: string; gameId: string; rallyId: string; inserting?: boolean };
};

export const MATCH_SCREENS: ScreenLoaders<keyof MatchRoutes> = {
  NewMatch: () => NewMatchScreen,
  MatchDetail: () => MatchDetailScreen,
  MatchEdit: () => MatchEditScreen,
  RallyEdit: () => RallyEditScreen,
};
