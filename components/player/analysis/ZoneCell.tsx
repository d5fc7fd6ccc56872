import { memo, type ReactElement } from 'react';
import type { Frame } from '@/components/court/projection';
import { Tappable } from '@/components/ui/Tappable';
import { Text, type TextKind } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Half, Zone } from '@/services/analysis/zones';

interface Props extends Frame {
  half: Half;
  zone: Zone;
  label: string;
  /** Left out while the spots are drawn. */
  count?: string;
  rate?: string;
  ink?: string;
  /** Without it the cell is part of a small, still picture. */
  onZone?: (half: Half, zone: Zone) => void;
}

const CELL = 'absolute items-center justify-center';

const COUNT_KINDS = {
  attack: { full: 'tag', small: 'fine' },
  defence: { full: 'row', small: 'tag' },
} as const;

/** One zone's figures, laid over the court. */
export const ZoneCell = memo(function ZoneCell({
  half,
  zone,
  label,
  count,
  rate,
  ink,
  onZone,
  ...frame
}: Props): ReactElement {
  const line = (text: string | undefined, kind: TextKind): ReactElement | null =>
    text ? (
      <Text kind={kind} tone="given" tight className="text-center" style={{ color: ink }}>
        {text}
      </Text>
    ) : null;
  const figures = (
    <>
      {line(count, COUNT_KINDS[half][onZone ? 'full' : 'small'])}
      {line(rate, onZone ? 'secondary' : 'fine')}
    </>
  );
  return onZone ? (
    <Tappable
      testID={`${half}-zone-${zone}`}
      aria-label={label}
      className={CELL}
      style={frame}
      onPress={() => onZone(half, zone)}
    >
      {figures}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} className={CELL} style={frame}>
      {figures}
    </View>
  );
});
