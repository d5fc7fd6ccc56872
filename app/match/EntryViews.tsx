import { type ReactElement, useState } from 'react';
import { LandingMarker } from '@/components/court/Markers';
import { RallySheet } from '@/components/match/RallySheet';
import type { NameOf } from '@/components/shared/wording';
import { useSignal } from '@/hooks/signal';
import type { Match, PlayState } from '@/services/rules/model';
import type { Projection } from '@/services/rules/projection';
import type { RallyEntry } from './useRallyEntry';

export function EntryMarker({
  entry,
  projection,
}: {
  entry: RallyEntry;
  projection: Projection;
}): ReactElement | null {
  const { isOpen, draft } = useSignal(entry.sheet);
  return isOpen && draft.tap && !draft.isNet ? (
    <LandingMarker testID="marker" projection={projection} spot={draft.tap.spot} />
  ) : null;
}

interface Props {
  entry: RallyEntry;
  match: Match;
  before: PlayState;
  nameOf: NameOf;
}

export function EntrySheet({ entry, match, before, nameOf }: Props): ReactElement {
  const { isOpen, draft } = useSignal(entry.sheet);
  // A closed sheet keeps the state that it last showed, so that a new score does not redraw it.
  const [shown, setShown] = useState(before);
  if (isOpen && shown !== before) setShown(before);
  return (
    <RallySheet
      open={isOpen}
      match={match}
      before={shown}
      nameOf={nameOf}
      draft={draft}
      onChange={entry.change}
      onShot={entry.saveShot}
      onDismiss={entry.dismiss}
    />
  );
}
