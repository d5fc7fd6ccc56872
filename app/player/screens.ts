import type { ScreenLoaders } from '@/app/routes';
import { AddPlayersScreen } from './AddPlayersScreen';
import { MergePlayerScreen } from './MergePlayerScreen';
import { PlayerMatchesScreen } from './PlayerMatchesScreen';
import { TeamTableScreen } from './TeamTableScreen';

export type PlayerRoutes = {
  AddPlayers: undefined;
  MergePlayer: { playerId: string };
  /** `editor` is for the matches that keep a player from being deleted. */
  PlayerMatches: { playerId: string; opens?: 'editor' };
  TeamTable: undefined;
};

export const PLAYER_SCREENS: ScreenLoaders<keyof PlayerRoutes> = {
  AddPlayers: () => AddPlayersScreen,
  MergePlayer: () => MergePlayerScreen,
  PlayerMatches: () => PlayerMatchesScreen,
  TeamTable: () => TeamTableScreen,
};
