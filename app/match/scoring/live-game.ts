import { createContext, use } from 'react';
import type { GameRecord, MatchRecord } from '@/services/rules/model';

interface GameOnShow {
  record: MatchRecord;
  played: GameRecord;
}

/** Only the parts that a rally changes read this, so the frame around them is not redrawn. */
export const LiveGame = createContext<GameOnShow | null>(null);

export const useLiveGame = (): GameOnShow => use(LiveGame)!;
