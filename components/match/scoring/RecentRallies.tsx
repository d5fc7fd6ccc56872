import { memo, type ReactElement } from 'react';
import { SideBadge } from '@/components/shared/SideBadge';
import { joined, scoreAfter } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Lineup, Rally, Side } from '@/services/rules/model';
import { stepsOf } from '@/services/rules/steps';
import { useShortNames } from './short-names';

interface Props {
  lineup: Lineup;
  rallies: readonly Rally[];
  count: number;
  /** Of one rally. */
  width: number;
  onOpen: (rallyId: string) => void;
}

interface RecentProps extends Pick<Props, 'width' | 'onOpen'> {
  id: string;
  seq: number;
  pointTo: Side;
  score: string;
  hitterSide: Side | null;
  hitter: string | null;
  what: string;
}

const AROUND_NAME = 42;

const Recent = memo(function Recent({
  id,
  seq,
  pointTo,
  score,
  hitterSide,
  hitter,
  what,
  width,
  onOpen,
}: RecentProps): ReactElement {
  const { t } = useText();
  return (
    <Tappable
      testID={`recent-${seq}`}
      aria-label={joined(score, t('verdict.pointOnly', { side: pointTo }), hitter, what, t('common.edit'))}
      className="h-11 justify-end"
      style={{ width }}
      onPress={() => onOpen(id)}
    >
      <View className="h-10 flex-row items-center gap-1 rounded-lg bg-surface px-0.5">
        <View className="w-8 items-center">
          <SideBadge side={pointTo} />
          <Text kind="fine" tone="soft" maxFontSizeMultiplier={1} whole>
            {score}
          </Text>
        </View>
        <View className="flex-1">
          {hitterSide && (
            <Text kind="tag" tone={hitterSide} tight whole>
              {hitter}
            </Text>
          )}
          <Text kind="caption" tone="soft" maxFontSizeMultiplier={1} whole>
            {what}
          </Text>
        </View>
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
  const whatOf = ({ filled, hitterId, shotType }: Rally): string =>
    shotType ? t(`shot.${shotType}`) : hitterId ? '–' : t(filled ? 'setScore.title' : 'rally.pointOnly');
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
            score={scoreAfter(last)}
            hitterSide={last.hitterSide}
            hitter={last.hitterId && shortName(last.hitterId)}
            what={whatOf(last)}
            width={width}
            onOpen={onOpen}
          />
        ))}
    </>
  );
}
