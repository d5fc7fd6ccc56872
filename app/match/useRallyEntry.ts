import { randomUUID } from 'expo-crypto';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useText } from '@/hooks/useText';
import { hideToast, showToast } from '@/hooks/useToast';
import { useMatchWrite } from '@/hooks/writes';
import { lightTap } from '@/services/device/haptics';
import { addRally } from '@/services/rallies';
import { BLANK_DRAFT, type Draft, draftFrom, entryFrom } from '@/services/rules/draft';
import type { Entry, Tap } from '@/services/rules/judge';
import type { Match, MatchRecord, ShotType, Side } from '@/services/rules/model';
import { findGame, presentState } from '@/services/rules/progress';
import { otherSide, scoreOf } from '@/services/rules/sides';

export interface RallyEntry {
  isOpen: boolean;
  draft: Draft;
  /** Opens the sheet for a tap on the court, or for "Net" if `tap` is null. */
  begin: (tap: Tap | null) => void;
  change: (change: Partial<Draft>) => void;
  dismiss: () => void;
  saveShot: (shot: ShotType | null) => void;
  savePoint: (side: Side) => void;
}

/** A rally's way from the first tap to the saved point. After a failed save the entry stays, with its id. */
export function useRallyEntry(match: Match, gameId: string): RallyEntry {
  const { t } = useText();
  const { save } = useMatchWrite(addRally);
  const [sheet, setSheet] = useState({ isOpen: false, rallyId: '', draft: BLANK_DRAFT });
  const pointIds = useRef<Partial<Record<Side, string>>>({});

  function record(rallyId: string, entry: Entry): Promise<void> {
    return save({ matchId: match.id, gameId, rallyId, entry }, (saved: MatchRecord) => {
      const state = presentState(findGame(saved, gameId)!);
      const side = state.servingSide;
      setSheet((now) => (now.rallyId === rallyId ? { ...now, isOpen: false } : now));
      showToast(
        t('scoring.toast', { side, own: scoreOf(state, side), other: scoreOf(state, otherSide(side)) }),
      );
    });
  }

  // The ten shot keys get a handler that never changes, so that opening the sheet does not redraw them.
  const latestSaveShot = useRef<RallyEntry['saveShot']>(null);
  useLayoutEffect(() => {
    latestSaveShot.current = (shot) => {
      const entry = sheet.isOpen && entryFrom(match, sheet.draft, shot);
      if (entry) void record(sheet.rallyId, entry);
    };
  });
  const saveShot = useCallback((shot: ShotType | null) => latestSaveShot.current?.(shot), []);

  return {
    isOpen: sheet.isOpen,
    draft: sheet.draft,
    saveShot,
    begin(tap) {
      lightTap();
      hideToast();
      setSheet({ isOpen: true, rallyId: randomUUID(), draft: draftFrom(tap) });
    },
    change: (change) => setSheet((now) => ({ ...now, draft: { ...now.draft, ...change } })),
    dismiss: () => setSheet((now) => ({ ...now, isOpen: false })),
    savePoint(side) {
      // A second tap while the first is being saved reuses its id.
      const rallyId = pointIds.current[side] ?? randomUUID();
      pointIds.current[side] = rallyId;
      void record(rallyId, { pointTo: side }).then(() => {
        if (pointIds.current[side] === rallyId) pointIds.current[side] = undefined;
      });
    },
  };
}
