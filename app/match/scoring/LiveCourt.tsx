import type { ReactElement } from 'react';
import { Court } from '@/components/court/Court';
import { EndLabels, Standers } from '@/components/court/CourtPlayers';
import { Spots, TargetServiceBox, useSideMarks } from '@/components/court/Markers';
import { projectCourt, type Projection } from '@/components/court/projection';
import { Measured, type Size } from '@/components/layout/Measured';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { spotOf } from '@/services/rules/court';
import type { Side } from '@/services/rules/model';
import { presentState } from '@/services/rules/progress';
import { EntryMarker } from './EntryViews';
import { useLiveGame } from './live-game';
import type { RallyEntry } from './useRallyEntry';

interface Props {
  entry: RallyEntry;
  nearSide: Side;
  sideways: boolean;
}

interface OnCourt {
  projection: Projection;
}

function NextServiceBox({ projection }: OnCourt): ReactElement {
  const { record, played } = useLiveGame();
  return (
    <TargetServiceBox projection={projection} format={record.match.format} state={presentState(played)} />
  );
}

function LastLanding({ projection }: OnCourt): ReactElement | null {
  const marks = useSideMarks();
  const rally = useLiveGame().played.rallies.at(-1);
  const spot = rally && spotOf(rally);
  return spot ? <Spots projection={projection} spots={[spot]} radius={5} {...marks[rally.pointTo]} /> : null;
}

function NextStanders({ projection }: OnCourt): ReactElement {
  const { record, played } = useLiveGame();
  return <Standers projection={projection} lineup={record.match} state={presentState(played)} />;
}

function FittedCourt({ size, entry, nearSide, sideways }: Props & { size: Size }): ReactElement {
  const { t } = useText();
  const projection = projectCourt({ ...size, nearSide, sideways });
  return (
    <View className="absolute">
      <Court
        testID="court"
        label={t('scoring.court')}
        projection={projection}
        format={entry.match.format}
        onTap={entry.begin}
        ground={<NextServiceBox projection={projection} />}
        marks={
          <>
            <LastLanding projection={projection} />
            <EntryMarker entry={entry} projection={projection} />
          </>
        }
      >
        <EndLabels projection={projection} lineup={entry.match} />
        <NextStanders projection={projection} />
      </Court>
    </View>
  );
}

/** The court as the scorer sees it, filling the space that it is given. */
export function LiveCourt(props: Props): ReactElement {
  return <Measured testID="court-area">{(size) => <FittedCourt {...props} size={size} />}</Measured>;
}
