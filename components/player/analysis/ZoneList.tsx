import type { ReactElement } from 'react';
import { Card, EmptyCard } from '@/components/layout/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { ListedZone, ZoneFigures } from '@/services/analysis/zone-figures';
import { Line } from './ShortList';
import { underShot, whyNoZones, zoneListTitle, zoneWords } from './wording';
import type { OpenZone } from './ZoneCell';

interface Props {
  zones: ZoneFigures;
  kind: ListedZone['kind'];
  onZone: OpenZone;
}

export function ZoneList({ zones, kind, onZone }: Props): ReactElement {
  const { t } = useText();
  const title = underShot(t, zoneListTitle(t, zones, kind), zones);
  if (zones[kind].length === 0) return <EmptyCard title={title} why={whyNoZones(t, zones, kind)} />;
  return (
    <Card title={title}>
      <View className="-mb-2 -mt-0.5">
        {zones[kind].map((listed) => {
          const { name, rate, standing, shots } = zoneWords(t, listed, zones.hands);
          return (
            <Line
              key={listed.zone}
              testID={`${kind}-zone-${listed.zone}`}
              title={name}
              aside={
                <Text kind="label" tone={kind === 'strong' ? 'accent' : 'lost'} tight>
                  {rate}
                </Text>
              }
              onPress={() => onZone(listed.half, listed.zone)}
            >
              <Text kind="caption" tone="soft">
                {shots}
              </Text>
              {/* Always one line, so that nothing moves when the others' figure comes. */}
              <Text kind="caption" tone="soft" tight whole>
                {standing || '\u00A0'}
              </Text>
            </Line>
          );
        })}
      </View>
    </Card>
  );
}
