import { PlayerMatchesScreen } from './PlayerMatchesScreen';

export type PlayerRoutes = {
  PlayerMatches: { playerId: string };
};

export const PLAYER_SCREENS = {
  PlayerMatches: PlayerMatchesScreen,
};
