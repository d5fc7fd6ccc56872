import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { LandingMarker } from '@/components/court/Markers';
import type { Projection } from '@/components/court/projection';
import { CallPanel } from '@/components/match/scoring/CallPanel';
import { HitterPicker } from '@/components/match/scoring/HitterPicker';
import { RallySheet } from '@/components/match/scoring/RallySheet';
import { ShotPicker } from '@/components/match/scoring/ShotPicker';
import { Button } from '@/components/ui/Button';
import { Coverable } from '@/components/ui/Coverable';
import { useText } from '@/hooks/useText';
import { useInlineToast } from '@/hooks/useToast';
import type { RallyEntry } from './useRallyEntry';

// Each view reads only its own part of the entry, so a tap redraws only what it changes.

interface Props {
  entry: RallyEntry;
}

interface SheetProps extends Props {
  sideways: boolean;
}

const useIsOpen = (entry: RallyEntry): boolean => useStore(entry.sheet, ({ rallyId }) => rallyId !== null);

export function EntryMarker({ entry, projection }: Props & { projection: Projection }): ReactElement | null {
  const spot = useStore(entry.sheet, ({ rallyId, shown: { draft } }) =>
    rallyId && !draft.isNet ? draft.tap?.spot : undefined,
  );
  return spot ? <LandingMarker testID="marker" projection={projection} spot={spot} /> : null;
}

function EntryCall({ entry, sideways }: SheetProps): ReactElement {
  const shown = useStore(entry.sheet, (sheet) => sheet.shown);
  const error = useInlineToast({ errorsOnly: true });
  const failure = useStore(entry.sheet, ({ rallyId }) => (rallyId ? error?.text : undefined));
  return (
    <CallPanel
      hidesCourt
      {...shown}
      match={entry.match}
      sideways={sideways}
      failure={failure}
      onChange={entry.change}
    />
  );
}

function EntryHitters({ entry }: Props): ReactElement {
  const hitterId = useStore(entry.sheet, ({ shown }) => shown.outlook.hitterId);
  const calls = useStore(entry.sheet, ({ shown }) => shown.outlook.calls);
  return (
    <HitterPicker
      calls={calls}
      lineup={entry.match}
      value={hitterId}
      onChange={(chosenHitter) => entry.change({ chosenHitter })}
    />
  );
}

function EntryShots({ entry }: Props): ReactElement {
  const { t } = useText();
  const hasHitter = useStore(entry.sheet, ({ shown }) => shown.outlook.hitterId !== null);
  const canServe = useStore(entry.sheet, ({ shown }) => shown.outlook.canServe);
  return (
    <ShotPicker hasHitter={hasHitter} canServe={canServe} onPick={entry.saveShot}>
      <Button
        tight
        testID="sheet-cancel"
        look="link"
        label={t('common.cancel')}
        className="flex-1"
        onPress={entry.dismiss}
      />
    </ShotPicker>
  );
}

/** What lies beneath the sheet. */
export function EntryCover({ entry, children }: Props & { children: ReactNode }): ReactElement {
  return <Coverable covered={useIsOpen(entry)}>{children}</Coverable>;
}

export function EntrySheet({ entry, sideways }: SheetProps): ReactElement | null {
  const isOpen = useIsOpen(entry);
  // The court is drawn first, and the closed sheet is made ready after it.
  const isReady = useDeferredValue(true, false);
  if (!isReady && !isOpen) return null;
  return (
    <RallySheet
      open={isOpen}
      call={<EntryCall entry={entry} sideways={sideways} />}
      hitters={<EntryHitters entry={entry} />}
      shots={<EntryShots entry={entry} />}
      onDismiss={entry.dismiss}
    />
  );
}
