import type { ReactElement } from 'react';
import { signed } from '@/components/charts/wording';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/Page';
import { useNameOf } from '@/components/shared/names';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Profile } from '@/services/analysis/profile';
import { keyed } from '@/services/analysis/views';
import { rateChange, type ZoneFigures } from '@/services/analysis/zone-figures';
import { HALVES, ZONES } from '@/services/analysis/zones';
import { basisText, type FilterPart, filterParts, underShot, zoneName, zoneRate } from './wording';
import { ZoneCourt } from './ZoneCourt';

export interface Compared {
  title: string;
  profile: Profile;
  zones: ZoneFigures;
}

const MAX_COURT_WIDTH = 260;
const GAP = 4;

export function ZoneComparison({ first, second }: { first: Compared; second: Compared }): ReactElement {
  const wording = useText();
  const { t } = wording;
  const nameOf = useNameOf();
  const width = Math.min((useCardWidth() - GAP) / 2, MAX_COURT_WIDTH);
  const [left, right] = [first.zones, second.zones];
  const changes = ZONES.map((zone) => rateChange(left.attack[zone], right.attack[zone]));
  const hands = keyed(HALVES, (half) => (left.hands[half] === right.hands[half] ? left.hands[half] : null));
  const isPair = first.profile.hasDoubles || second.profile.hasDoubles;
  const partsOf = ({ filter, matches }: Profile): FilterPart[] =>
    filterParts(
      wording,
      nameOf,
      filter,
      matches.map(({ match }) => match),
    );
  return (
    <>
      <Card
        title={underShot(t, t('zones.title'), left)}
        note={t('compare.note', { asPair: isPair ? t('finding.asPair') : '' })}
      >
        <View className="flex-row justify-around" style={{ gap: GAP }}>
          {[first, second].map(({ title, profile, zones }, at) => (
            <View key={at} testID={`compared-${at + 1}`} className="gap-1" style={{ width }}>
              <View className="grow">
                <Text kind="label">{title}</Text>
                <Text kind="caption" tone="soft">
                  {basisText(t, profile)}
                </Text>
                {partsOf(profile).map(({ key, label }) => (
                  <Text key={key} kind="caption" tone="soft" tight whole numberOfLines={2}>
                    {label}
                  </Text>
                ))}
              </View>
              <ZoneCourt zones={zones} breadth={width} />
              <Text kind="caption" tone="soft" className="text-center">
                {`${t('zones.netErrors')} ${zones.netErrors.count}`}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Card title={underShot(t, t('compare.change'), left)} note={t('compare.changeNote')}>
        {changes.every((change) => change === null) && (
          <Text kind="secondary" tone="soft">
            {t('compare.nothing')}
          </Text>
        )}
        {ZONES.map((zone) => {
          const change = changes[zone];
          if (change === null) return null;
          return (
            <View key={zone} testID={`change-zone-${zone}`} className="flex-row items-center gap-2">
              <View className="flex-1">
                <Text kind="label">{zoneName(t, 'attack', zone, hands)}</Text>
                <Text kind="caption" tone="soft">
                  {`${zoneRate(left.attack[zone])} → ${zoneRate(right.attack[zone])}`}
                </Text>
              </View>
              <Pill look={change > 0 ? 'won' : change < 0 ? 'lost' : 'grey'} label={signed(change)} />
            </View>
          );
        })}
      </Card>
    </>
  );
}
