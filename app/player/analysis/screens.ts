import type { ScreenLoaders } from '@/app/routes';
import type { MatchFilter } from '@/services/analysis/filter';
import type { ShotType } from '@/services/rules/model';
import { CompareZonesScreen } from './CompareZonesScreen';
import { PlayerAnalysisScreen } from './PlayerAnalysisScreen';

export type AnalysisRoutes = {
  PlayerAnalysis: { playerId: string } & Partial<MatchFilter>;
  CompareZones: { playerId: string; shot?: ShotType } & Partial<MatchFilter>;
};

export const ANALYSIS_SCREENS: ScreenLoaders<keyof AnalysisRoutes> = {
  PlayerAnalysis: () => PlayerAnalysisScreen,
  CompareZones: () => CompareZonesScreen,
};
