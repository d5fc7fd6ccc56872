import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { SIDE_CLASSES } from '@/components/ui/theme';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type GameSheet, squaresOf } from '@/services/export/sheet';
import { SheetMark, SQUARE } from './SheetMark';

interface Props {
  sheet: GameSheet;
  at: number;
  squares: number;
  /** What heads each row. */
  labels: string[];
  selectedId: string | undefined;
  onSelect: (rallyId: string) => void;
}

const ROW = { height: SQUARE };

/** One line of the grid. It is one control, like a graph: a tap anywhere in a column picks that rally. */
export function SheetBand({
  sheet: { rows, bands },
  at,
  squares,
  labels,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const { t } = useText();
  const band = bands[at];
  function selectAt(x: number): void {
    const column = squaresOf(band)[Math.floor(x / SQUARE)];
    if (column?.kind === 'points' && column.rallyId) onSelect(column.rallyId);
  }
  return (
    <View className="relative flex-row overflow-hidden rounded-lg border border-line bg-surface">
      <View className="flex-1">
        {rows.map(({ playerId, side, role }, row) => (
          <View
            key={playerId}
            className={`flex-row items-center gap-1 px-1.5 ${SIDE_CLASSES[side].tint}`}
            style={ROW}
          >
            <Text kind="caption" tone={side} tight whole className="flex-1">
              {labels[row]}
            </Text>
            {at === 0 && role && (
              <Text kind="tag" tight>
                {role}
              </Text>
            )}
          </View>
        ))}
      </View>
      {rows.slice(1).map(({ playerId, side }, above) => (
        <View
          key={playerId}
          pointerEvents="none"
          className={`absolute inset-x-0 h-px ${side === rows[above].side ? 'bg-line' : 'bg-field'}`}
          style={{ top: (above + 1) * SQUARE }}
        />
      ))}
      <TouchSurface
        repeats
        testID={`sheet-band-${at + 1}`}
        label={t('scoreSheet.band', { part: at + 1, parts: bands.length })}
        onTouch={({ x }) => selectAt(x)}
      >
        <View className="relative flex-row" style={{ width: squares * SQUARE, height: rows.length * SQUARE }}>
          {band.map((column, place) => (
            <SheetMark
              key={place}
              column={column}
              isSelected={column.kind === 'points' && column.rallyId === selectedId}
            />
          ))}
        </View>
      </TouchSurface>
    </View>
  );
}
