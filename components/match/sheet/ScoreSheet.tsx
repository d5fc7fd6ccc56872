import type { ReactElement } from 'react';
import { Measured } from '@/components/layout/Measured';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { gamesOnSheet, layOutSheet, marksIn } from '@/services/export/sheet';
import type { GameRecord, MatchRecord } from '@/services/rules/model';
import { useShortNames } from '../scoring/short-names';
import { SheetBand } from './SheetBand';
import { SQUARE } from './SheetMark';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  selectedId: string | undefined;
  onSelect: (rallyId: string) => void;
}

const NAME_SHARE = 0.25;
/** The padding, and the S or R. */
const BESIDE_NAME = 26;
const NAME_SIZE = 12;

function Grid({ record, played, selectedId, onSelect, width }: Props & { width: number }): ReactElement {
  const { t } = useText();
  const squares = Math.floor((width * (1 - NAME_SHARE)) / SQUARE);
  const shortNameOf = useShortNames(record.match, width - squares * SQUARE - BESIDE_NAME, NAME_SIZE);
  const sheet = layOutSheet(record, played, squares);
  const marks = marksIn([sheet]);
  const labels = sheet.rows.map(({ playerId }) => shortNameOf(playerId));
  return (
    <View className="gap-2">
      {sheet.bands.map((_, at) => (
        <SheetBand
          key={at}
          sheet={sheet}
          at={at}
          squares={squares}
          labels={labels}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      ))}
      <View className="flex-row flex-wrap gap-x-4">
        {marks.map((mark) => (
          <Text key={mark} kind="caption" tone="muted">
            {t(`scoreSheet.key.${mark}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A game's grid, wrapped to the width at hand so that the whole game can be read without scrolling sideways. */
export function ScoreSheet(props: Props): ReactElement {
  const { t } = useText();
  if (!gamesOnSheet(props.record).includes(props.played))
    return <Text tone="soft">{t('scoreSheet.notCounted')}</Text>;
  return (
    <View className="flex-row">
      <Measured testID="score-sheet">{({ width }) => <Grid {...props} width={width} />}</Measured>
    </View>
  );
}
