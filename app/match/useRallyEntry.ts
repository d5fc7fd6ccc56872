import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useMemo, useState } from 'react';
import { createSignal, type Signal } from '@/hooks/signal';
import { type Translate, useText } from '@/hooks/useText';
import { hideToast, showToast } from '@/hooks/useToast';
import { type Save, useMatchSave } from '@/hooks/writes';
import { lightTap } from '@/services/device/haptics';
import { addRally, type RallyRequest } from '@/services/rallies';
import { BLANK_DRAFT, type Draft, draftFrom, entryFrom } from '@/services/rules/draft';
import type { Entry, Tap } from '@/services/rules/judge';
import type { Match, MatchRecord, PlayState, ShotType, Side } from '@/services/rules/model';
import { findGame, presentState } from '@/services/rules/progress';
import { otherSide, scoreOf } from '@/services/rules/sides';

interface SheetState {
  isOpen: boolean;
  rallyId: string;
  draft: Draft;
  /** The state of play that the sheet shows. */
  before: PlayState;
}

/** Its functions never change, and only the sheet and the marker read `sheet`, so a tap redraws little. */
export interface RallyEntry {
  match: Match;
  sheet: Signal<SheetState>;
  begin: (tap: Tap) => void;
  beginNet: () => void;
  change: (change: Partial<Draft>) => void;
  dismiss: () => void;
  saveShot: (shot: ShotType | null) => void;
  savePoint: (side: Side) => void;
}

function createEntry(
  sheet: Signal<SheetState>,
  present: Signal<PlayState>,
  match: Match,
  gameId: string,
  save: Save<RallyRequest, MatchRecord>,
  t: Translate,
): RallyEntry {
  const pointIds: Partial<Record<Side, string>> = {};
  const dismiss = (): void => sheet.set({ ...sheet.get(), isOpen: false });

  const record = (rallyId: string, entry: Entry): Promise<void> =>
    save({ matchId: match.id, gameId, rallyId, entry }, (saved) => {
      if (sheet.get().rallyId === rallyId) dismiss();
      const state = presentState(findGame(saved, gameId)!);
      const side = state.servingSide;
      // Between games the dialog gives the score.
      if (state.winner && !saved.match.winnerSide) hideToast();
      else
        showToast(
          t('scoring.toast', { side, own: scoreOf(state, side), other: scoreOf(state, otherSide(side)) }),
        );
    });

  function begin(tap: Tap | null): void {
    lightTap();
    hideToast();
    sheet.set({ isOpen: true, rallyId: randomUUID(), draft: draftFrom(tap), before: present.get() });
  }

  return {
    match,
    sheet,
    begin,
    dismiss,
    beginNet: () => begin(null),
    change: (change) => sheet.set({ ...sheet.get(), draft: { ...sheet.get().draft, ...change } }),
    saveShot(shot) {
      const { isOpen, rallyId, draft } = sheet.get();
      const entry = isOpen && entryFrom(match, draft, shot);
      if (entry) void record(rallyId, entry);
    },
    savePoint(side) {
      // A second tap while the first is being saved reuses its id.
      const rallyId = (pointIds[side] ??= randomUUID());
      void record(rallyId, { pointTo: side }).then(() => {
        if (pointIds[side] === rallyId) delete pointIds[side];
      });
    },
  };
}

/** A rally's way from the first tap to the saved point. After a failed save the entry stays, with its id. */
export function useRallyEntry(match: Match, gameId: string, state: PlayState): RallyEntry {
  const { t } = useText();
  const save = useMatchSave(addRally);
  const [sheet] = useState(() =>
    createSignal({ isOpen: false, rallyId: '', draft: BLANK_DRAFT, before: state }),
  );
  const [present] = useState(() => createSignal(state));
  useLayoutEffect(() => {
    present.set(state);
    // A closed sheet is left as it was, so that a new score does not redraw it.
    if (sheet.get().isOpen) sheet.set({ ...sheet.get(), before: state });
  }, [present, sheet, state]);
  return useMemo(
    () => createEntry(sheet, present, match, gameId, save, t),
    [sheet, present, match, gameId, save, t],
  );
}
