import type { ReactElement } from 'react';
import { CardRow } from '@/components/layout/Card';
import { Section } from '@/components/layout/Page';
import { joined, percent, rateWithCount, zoneName } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { type Translate, useText } from '@/hooks/useText';
import type { RallyView } from '@/services/analysis/views';
import { type Half, isJudged, shotCounts, usualMiss, type Zone, type Zones } from '@/services/analysis/zones';

interface Props {
  zones: Zones;
  onZone: (half: Half, zone: Zone) => void;
}

function mainShot(
  t: Translate,
  key: 'winsBy' | 'missesBy' | 'concededTo',
  views: readonly RallyView[],
): string {
  const [first] = shotCounts(views);
  return first
    ? t(`zones.${key}`, { shot: t(`shot.${first.shot}`), part: first.count, of: views.length })
    : t('zones.shotsSkipped');
}

function missDirection(t: Translate, misses: readonly RallyView[]): string {
  const { kind, count } = usualMiss(misses);
  return t(`zones.miss.${kind}`, { part: count, of: misses.length });
}

const Why = ({ text }: { text: string }): ReactElement => (
  <Text kind="secondary" tone="soft">
    {text}
  </Text>
);

export function ZoneLists({ zones, onZone }: Props): ReactElement {
  const { t } = useText();
  const { attack, defence } = zones;
  const hasJudged = attack.some(isJudged);
  const conceded = defence.reduce((sum, views) => sum + views.length, 0);
  return (
    <>
      {(['strong', 'weak'] as const).map((kind) => (
        <Section key={kind} title={t(`zones.${kind}`)}>
          {zones[kind].length === 0 && (
            <Why text={t(hasJudged ? `zones.none.${kind}` : 'zones.none.judged')} />
          )}
          {zones[kind].map((zone) => (
            <CardRow
              key={zone}
              testID={`${kind}-zone-${zone}`}
              title={zoneName(t, zone)}
              aside={<Pill look={kind === 'strong' ? 'won' : 'lost'} label={rateWithCount(attack[zone])} />}
              subtitle={
                kind === 'strong'
                  ? mainShot(t, 'winsBy', attack[zone].won)
                  : joined(mainShot(t, 'missesBy', attack[zone].lost), missDirection(t, attack[zone].lost))
              }
              onPress={() => onZone('attack', zone)}
            />
          ))}
        </Section>
      ))}
      <Section title={t(zones.format === 'doubles' ? 'zones.mostConcededPair' : 'zones.mostConceded')}>
        {conceded === 0 && <Why text={t('zones.none.conceded')} />}
        {zones.mostConceded.map((zone) => (
          <CardRow
            key={zone}
            testID={`conceded-zone-${zone}`}
            title={zoneName(t, zone)}
            aside={
              <Pill
                look="grey"
                label={`${percent(defence[zone].length / conceded)} (${defence[zone].length}/${conceded})`}
              />
            }
            subtitle={mainShot(t, 'concededTo', defence[zone])}
            onPress={() => onZone('defence', zone)}
          />
        ))}
      </Section>
    </>
  );
}
