import type { ReactElement } from 'react';
import { CardRow } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { rallyEnding, scoreAfter } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import type { TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Match, Rally, Side } from '@/services/rules/model';

interface Props extends TappableProps {
  match: Match;
  rally: Rally;
  /** Whom "Won" and "Lost" speak of. By default, the hitter. */
  side?: Side | null;
  isCounted?: boolean;
  selected?: boolean;
}

export function RallyRow({ match, rally, side, isCounted = true, children, ...props }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const viewer = side ?? rally.hitterSide;
  const outcome = rally.pointTo === viewer ? 'won' : 'lost';
  const ending = rallyEnding(t, match.format, rally);
  return (
    <CardRow
      {...props}
      title={rally.hitterId ? nameOf(rally.hitterId) : ending}
      subtitle={rally.hitterId ? ending : undefined}
      leading={
        <Text kind="caption" tone="soft" className="min-w-5 text-center">
          {rally.seq}
        </Text>
      }
      trailing={
        isCounted ? (
          <View className="items-end gap-1">
            <Text kind="label">{scoreAfter(rally)}</Text>
            {viewer ? (
              <Pill look={outcome} label={t(`rally.${outcome}`)} />
            ) : (
              <Pill look={rally.pointTo} label={`${rally.pointTo} +1`} />
            )}
          </View>
        ) : (
          <Pill look="grey" label={t('rally.notCounted')} />
        )
      }
    >
      {children}
    </CardRow>
  );
}
