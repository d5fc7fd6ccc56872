import type { ReactElement } from 'react';
import { useColors } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import type { Figure } from '@/services/analysis/figures';

// Room for the others' marks, which come later and must not rescale the bars.
const HEADROOM = 1.4;

const SIZES = {
  full: { bar: 'h-2 rounded-sm', mark: 'absolute -top-[3px] -ml-px h-3.5 w-0.5' },
  fine: { bar: 'h-[3px]', mark: 'absolute -top-[3px] -ml-px h-[9px] w-0.5' },
};

/** The one mark that stands for the others, as a key shows it. */
export const OthersMark = (): ReactElement => (
  <View className="h-1.5 w-5 items-center justify-center rounded-sm bg-line">
    <View className="h-3 w-0.5 bg-ink" />
  </View>
);

interface Look {
  color: string;
  /** Thin and all in `color`, for a coloured ground. */
  isFine?: boolean;
}

/** A bar, with a tick where the others' would end. Both run from 0 to 1. */
export function Meter({
  share,
  others,
  color,
  isFine,
}: Look & { share: number; others: number | null }): ReactElement {
  const { ink, sunken } = useColors();
  const { bar, mark } = SIZES[isFine ? 'fine' : 'full'];
  return (
    <View className={`relative ${bar}`} style={{ backgroundColor: isFine ? `${color}33` : sunken }}>
      <View
        className={bar}
        style={{ width: `${share * 100}%`, backgroundColor: isFine ? `${color}99` : color }}
      />
      {others !== null && (
        <View
          testID="others-mark"
          className={mark}
          style={{ left: `${Math.min(1, others) * 100}%`, backgroundColor: isFine ? color : ink }}
        />
      )}
    </View>
  );
}

/** A count among bars whose largest is `most`. The tick is what the others would have of as many rallies. */
export function CountMeter({ figure, most, ...look }: Look & { figure: Figure; most: number }): ReactElement {
  const { count, of, others } = figure;
  const scale = most * HEADROOM;
  const expected = (others ?? 0) * of;
  // A tick on an empty bar, where the others have none either, would only clutter.
  const isMarked = others !== null && count + Math.round(expected) > 0;
  return <Meter {...look} share={count / scale} others={isMarked ? expected / scale : null} />;
}
