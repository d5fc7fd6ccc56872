import { type ReactElement, useState } from 'react';
import { Choice, Choices } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { columnOf, rowOf, ROWS, type Zone, zoneBox, ZONES } from '@/services/analysis/zones';
import { seenFrom } from '@/services/rules/court';
import { type Format, type Side, SIDES, type Spot } from '@/services/rules/model';

interface Props {
  format: Format;
  onChoose: (spot: Spot) => void;
  onDismiss: () => void;
}

// Half a metre out, as the players in that half see it.
const OUT_SPOTS = [
  ['left', { x: -0.08, y: 0.25 }],
  ['long', { x: 0.5, y: -0.04 }],
  ['right', { x: 1.08, y: 0.25 }],
] as const;

function centreOf(format: Format, zone: Zone): Spot {
  const { minX, maxX, minY, maxY } = zoneBox(format, 'defence', zone);
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** The landing spot by name: a half, then one of its nine zones or three ways out. */
export function SpotDialog({ format, onChoose, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const [half, setHalf] = useState<Side>();
  const place = (id: string | number, label: string, spot: Spot): ReactElement => (
    <Choice
      key={id}
      testID={`spot-${id}`}
      label={label}
      disabled={!half}
      className="flex-1"
      onPress={() => half && onChoose(seenFrom(half, spot))}
    />
  );
  return (
    <Dialog wide title={t('spot.title')} onDismiss={onDismiss}>
      <Choices
        label={t('spot.whichHalf')}
        options={SIDES.map((side) => ({
          value: side,
          label: t('spot.half', { side }),
          testID: `spot-half-${side}`,
        }))}
        value={half}
        onChange={setHalf}
      />
      <Text kind="secondary" tone="soft">
        {t('spot.viewpoint')}
      </Text>
      <View className="gap-1.5">
        {ROWS.map((row) => (
          <View key={row} className="flex-row gap-1.5">
            {ZONES.filter((zone) => rowOf(zone) === row).map((zone) =>
              place(zone, t(`zone.${row}.${columnOf(zone)}`), centreOf(format, zone)),
            )}
          </View>
        ))}
        <View className="flex-row gap-1.5">
          {OUT_SPOTS.map(([way, spot]) => place(way, t(`spot.${way}`), spot))}
        </View>
      </View>
    </Dialog>
  );
}
