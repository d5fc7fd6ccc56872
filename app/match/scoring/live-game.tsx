import { createContext, type ReactElement, type ReactNode, use, useDeferredValue } from 'react';
import type { GameRecord, MatchRecord } from '@/services/rules/model';

interface GameOnShow {
  record: MatchRecord;
  played: GameRecord;
}

/** Only the parts that a rally changes read this, so the frame around them is not redrawn. */
export const LiveGame = createContext<GameOnShow | null>(null);

export const useLiveGame = (): GameOnShow => use(LiveGame)!;

/** The score is drawn first. What is inside this follows a frame later. */
export function AfterScore({ children }: { children: ReactNode }): ReactElement {
  return <LiveGame value={useDeferredValue(useLiveGame())}>{children}</LiveGame>;
}
