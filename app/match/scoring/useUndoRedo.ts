import { hashKey } from '@tanstack/react-query';
import { useLayoutEffect, useRef } from 'react';
import { createStore, useStore } from 'zustand';
import { scoreLine } from '@/components/shared/wording';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useMatchSave } from '@/hooks/writes';
import { lightTap, warningBuzz } from '@/services/device/haptics';
import type { GameRecord, MatchRecord } from '@/services/rules/model';
import { findGame } from '@/services/rules/progress';
import { factsOf } from '@/services/rules/replay';
import { lastMove, type Move, redoMove, undoMove } from '@/services/undo';

interface UndoRedo {
  canUndo: boolean;
  canRedo: boolean;
  undo: (onUndone?: (record: MatchRecord) => void) => void;
  redo: () => void;
}

interface Undone {
  /** The one undone last comes last. */
  moves: Move[];
  /** The match as the last Undo or Redo left it. Any other change makes the moves stale. */
  fingerprint: string;
}

const undoneByMatch = createStore<Record<string, Undone | undefined>>(() => ({}));

const fingerprintOf = (record: MatchRecord): string =>
  hashKey([{ ...record.match, updatedAt: null, takenBackAt: null }, factsOf(record)]);

const movesUndoneIn = ({ match }: MatchRecord): Move[] => undoneByMatch.getState()[match.id]?.moves ?? [];

const remember = (record: MatchRecord, moves: Move[]): void =>
  undoneByMatch.setState({ [record.match.id]: { moves, fingerprint: fingerprintOf(record) } });

/** Undo takes back the match's ending, or else the last step of `played`. The scorer feels and reads both. */
export function useUndoRedo(record: MatchRecord, played: GameRecord): UndoRedo {
  const { t } = useText();
  const saveUndo = useMatchSave(undoMove);
  const saveRedo = useMatchSave(redoMove);
  const { matchId, id: gameId } = played.game;
  const next = useStore(undoneByMatch, (all) => all[matchId]?.moves.at(-1));
  const redoable = next && ('ending' in next || next.gameId === gameId) ? next : undefined;
  const undoable = lastMove(record, played);

  // Read at the tap, so that a new rally does not redraw the button.
  const latest = useRef(undoable);
  useLayoutEffect(() => {
    latest.current = undoable;
  });

  useLayoutEffect(() => {
    const undone = undoneByMatch.getState()[matchId];
    if (undone && undone.fingerprint !== fingerprintOf(record))
      undoneByMatch.setState({ [matchId]: undefined });
  }, [matchId, record]);

  const scoreIn = (saved: MatchRecord): { score: string } => ({
    score: scoreLine(findGame(saved, gameId)!.game),
  });

  function undo(onUndone?: (saved: MatchRecord) => void): void {
    const move = latest.current;
    if (!move) return;
    void saveUndo(move, (saved) => {
      remember(saved, [...movesUndoneIn(saved), move]);
      warningBuzz();
      showToast(t('scoring.undone', scoreIn(saved)));
      onUndone?.(saved);
    });
  }

  function redo(): void {
    if (!redoable) return;
    void saveRedo(redoable, (saved) => {
      remember(saved, movesUndoneIn(saved).slice(0, -1));
      lightTap();
      showToast(t('scoring.redone', scoreIn(saved)));
    });
  }

  return { canUndo: undoable !== undefined, canRedo: redoable !== undefined, undo, redo };
}
