import { useLayoutEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { type Draft, draftFrom, entryFrom, type Outlook, outlookOf } from '@/components/match/scoring/draft';
import { pointLine } from '@/components/match/scoring/point-line';
import { GUARD_MS } from '@/components/ui/TapShield';
import { hideToast, showToast } from '@/hooks/useToast';
import { type Save, useMatchSave } from '@/hooks/writes';
import { lightTap } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { addRally, type RallyRequest } from '@/services/rallies';
import type { Entry, Tap } from '@/services/rules/judge';
import type { Match, MatchRecord, PlayState, ShotType, Side } from '@/services/rules/model';
import { findGame, presentState } from '@/services/rules/progress';

interface Shown {
  draft: Draft;
  before: PlayState;
  outlook: Outlook;
}

interface SheetState {
  /** The rally being entered, or null while the sheet is closed. */
  rallyId: string | null;
  present: PlayState;
  /** A closed sheet keeps what it last showed, so that a new score does not redraw it. */
  shown: Shown;
}

/** Its functions never change, and only the sheet and the marker read `sheet`, so a tap redraws little. */
export interface RallyEntry {
  match: Match;
  sheet: StoreApi<SheetState>;
  begin: (tap: Tap) => void;
  beginNet: () => void;
  change: (change: Partial<Draft>) => void;
  dismiss: () => void;
  saveShot: (shot: ShotType | null) => void;
  savePoint: (side: Side) => void;
}

// The closed sheet starts as most rallies leave it, so the first tap redraws no more than any other.
const USUAL_DRAFT = draftFrom({ spot: { x: 0.3, y: 0.75 }, tolerance: 0 });

const shownFor = (match: Match, before: PlayState, draft: Draft): Shown => ({
  draft,
  before,
  outlook: outlookOf(match, before, draft),
});

function createEntry(
  sheet: StoreApi<SheetState>,
  match: Match,
  gameId: string,
  save: Save<RallyRequest, MatchRecord>,
): RallyEntry {
  const pointIds: Partial<Record<Side, string>> = {};
  const dismiss = (): void => sheet.setState({ rallyId: null });

  function show(rallyId: string | null, draft: Draft): void {
    const { present } = sheet.getState();
    sheet.setState({ rallyId, present, shown: shownFor(match, present, draft) });
  }

  const record = (rallyId: string, entry: Entry): Promise<void> =>
    save({ matchId: match.id, gameId, rallyId, entry }, (saved) => {
      if (sheet.getState().rallyId === rallyId) dismiss();
      const state = presentState(findGame(saved, gameId)!);
      showToast(pointLine(state, state.servingSide));
    });

  function begin(tap: Tap | null): void {
    lightTap();
    hideToast();
    show(newId(), draftFrom(tap));
  }

  return {
    match,
    sheet,
    begin,
    dismiss,
    beginNet: () => begin(null),
    change(change) {
      const { rallyId, shown } = sheet.getState();
      show(rallyId, { ...shown.draft, ...change });
    },
    saveShot(shot) {
      const { rallyId, shown } = sheet.getState();
      const entry = entryFrom(match, shown.draft, shot);
      if (rallyId && entry) void record(rallyId, entry);
    },
    savePoint(side) {
      // A double tap that outruns the shield reuses the id. A later tap counts, however slow the save.
      const rallyId = (pointIds[side] ??= newId());
      const release = (): void => {
        if (pointIds[side] === rallyId) delete pointIds[side];
      };
      setTimeout(release, GUARD_MS.point);
      void record(rallyId, { pointTo: side }).then(release);
    },
  };
}

/** A rally's way from the first tap to the saved point. After a failed save the entry stays, with its id. */
export function useRallyEntry(match: Match, gameId: string, present: PlayState): RallyEntry {
  const save = useMatchSave(addRally);
  const [sheet] = useState(() =>
    createStore<SheetState>(() => ({ rallyId: null, present, shown: shownFor(match, present, USUAL_DRAFT) })),
  );
  useLayoutEffect(() => {
    const { rallyId, shown } = sheet.getState();
    sheet.setState({ rallyId, present, shown: rallyId ? shownFor(match, present, shown.draft) : shown });
  }, [sheet, match, present]);
  return useMemo(() => createEntry(sheet, match, gameId, save), [sheet, match, gameId, save]);
}
