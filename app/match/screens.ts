import type { ScreenLoaders } from '@/app/routes';
import { MatchDetailScreen } from './MatchDetailScreen';
import { MatchEditScreen } from './MatchEditScreen';
import { NewMatchScreen } from './NewMatchScreen';
import { RallyEditScreen } from './RallyEditScreen';

export type MatchRoutes = {
  NewMatch: undefined;
  /** `finishedIn` is the launch in which Scoring ended the match and led here. */
  MatchDetail: { matchId: string; gameId?: string; rallyId?: string; finishedIn?: string };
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
