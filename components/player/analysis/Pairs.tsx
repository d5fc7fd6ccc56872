import type { ReactElement } from 'react';
import { BarCard } from '@/components/charts/BarCard';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { useNameOf } from '@/components/shared/names';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { CELLS, TURNS } from '@/services/analysis/cells';
import { sourceFigure, winRateOf } from '@/services/analysis/figures';
import type { Profile } from '@/services/analysis/profile';
import { pairsOf } from '@/services/analysis/record';
import { OUTCOMES } from '@/services/analysis/views';
import { Line, ShortList } from './ShortList';
import { recordText } from './wording';

interface PairProps {
  /** Both partners, over the matches that they played together. */
  pair: readonly [Profile, Profile];
  onOpen: OpenFigure;
}

export function PairCard({ pair, onOpen }: PairProps): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const colors = useColors();
  return (
    <BarCard
      testID="pair"
      title={t('pairs.record', { ...pair[0].record })}
      onOpen={onOpen}
      columns={pair.map(({ viewer }) => ({
        label: nameOf(viewer.playerId),
        color: colors.won,
        heading: (
          <Text kind="tag" tone="soft" tight numberOfLines={2}>
            {nameOf(viewer.playerId)}
          </Text>
        ),
      }))}
      rows={[
        ...OUTCOMES.map((outcome) => ({
          key: outcome,
          label: t(outcome === 'won' ? 'points.winners' : 'points.errors'),
          color: colors[outcome],
          bars: pair.map((partner) => sourceFigure(partner, 'own', outcome)),
        })),
        ...TURNS.map((turn) => ({
          key: turn,
          isRate: true,
          label: t(`pairs.${turn}`),
          bars: pair.map((partner) => winRateOf(partner, CELLS.turns[turn])),
        })),
      ]}
    />
  );
}

export function PartnerList({
  profile,
  onPick,
}: {
  profile: Profile;
  onPick: (partnerId: string) => void;
}): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const pairs = pairsOf(
    profile.matches.map(({ match }) => match),
    profile.viewer.playerId,
  );
  return (
    <ShortList testID="pairs" title={t('pairs.title')} items={pairs}>
      {({ partnerId, record }) => (
        <Line
          key={partnerId}
          testID={`partner-${partnerId}`}
          title={nameOf(partnerId)}
          aside={<Icon name="chevron-right" size={20} />}
          onPress={() => onPick(partnerId)}
        >
          <Text kind="caption" tone="soft">
            {recordText(t, record)}
          </Text>
        </Line>
      )}
    </ShortList>
  );
}
