import { memo, type ReactElement } from 'react';
import { joined } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Lineup, Rally, Score } from '@/services/rules/model';
import { stepsOf } from '@/services/rules/steps';
import { pointLine } from './point-line';
import { useShortNames } from './short-names';

interface Props {
  lineup: Lineup;
  rallies: readonly Rally[];
  count: number;
  /** Of one rally. */
  width: number;
  onOpen: (rallyId: string) => void;
}

interface RecentProps extends Pick<Props, 'width' | 'onOpen'>, Pick<Rally, 'id' | 'seq' | 'pointTo'>, Score {
  what: string;
  who: string;
}

// The padding, and the word "error".
const AROUND_NAME = 52;

const Recent = memo(function Recent({
  id,
  seq,
  pointTo,
  what,
  who,
  width,
  onOpen,
  ...score
}: RecentProps): ReactElement {
  return (
    <Tappable
      testID={`recent-${seq}`}
      className="h-11 justify-end"
      style={{ width }}
      onPress={() => onOpen(id)}
    >
      <View className="h-10 justify-center rounded-lg bg-surface px-2">
        <Text kind="tag" tone={pointTo} maxFontSizeMultiplier={1} whole>
          {`${pointLine(score, pointTo)} ${what}`}
        </Text>
        <Text kind="caption" tone="soft" tight whole>
          {who}
        </Text>
      </View>
    </Tappable>
  );
});

/** The last few rallies, newest first: whose point, who hit, and which shot. */
export function RecentRallies({ lineup, rallies, count, width, onOpen }: Props): ReactElement {
  const { t } = useText();
  const shortName = useShortNames(lineup, width - AROUND_NAME, 12);
  if (rallies.length === 0) {
    return (
      <Text kind="caption" tone="muted" tight className="shrink grow text-center">
        {t('scoring.firstHint')}
      </Text>
    );
  }
  const whoOf = ({ hitterId, hitterSide, pointTo, filled }: Rally): string =>
    hitterId
      ? joined(shortName(hitterId), hitterSide !== pointTo && t('rally.error'))
      : t(filled ? 'setScore.title' : 'rally.pointOnly');
  return (
    <>
      {stepsOf(rallies)
        .reverse()
        .slice(0, count)
        .map(({ last }) => (
          <Recent
            key={last.id}
            id={last.id}
            seq={last.seq}
            pointTo={last.pointTo}
            scoreA={last.scoreAAfter}
            scoreB={last.scoreBAfter}
            what={last.shotType ? t(`shot.${last.shotType}`) : ''}
            who={whoOf(last)}
            width={width}
            onOpen={onOpen}
          />
        ))}
    </>
  );
}
