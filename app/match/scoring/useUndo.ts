import { scoreLine } from '@/components/shared/wording';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useMatchSave } from '@/hooks/writes';
import { warningBuzz } from '@/services/device/haptics';
import { undoRally } from '@/services/rallies';
import type { GameRecord } from '@/services/rules/model';
import { findGame, undoableRally } from '@/services/rules/progress';

/** Removes a game's last rally. The scorer feels and reads that it happened. */
export function useUndo(): (played: GameRecord, onUndone?: () => void) => void {
  const { t } = useText();
  const save = useMatchSave(undoRally);
  return (played, onUndone) => {
    const { matchId, id: gameId } = played.game;
    const rally = undoableRally(played);
    if (!rally) return;
    void save({ matchId, gameId, rallyId: rally.id }, (record) => {
      warningBuzz();
      showToast(t('scoring.undone', { score: scoreLine(findGame(record, gameId)!.game) }));
      onUndone?.();
    });
  };
}
