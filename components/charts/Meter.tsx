import type { ReactElement } from 'react';
import { View } from '@/components/ui/View';

const MARK = 'h-3.5 w-[3px] rounded-full bg-ink';

/** The one mark that stands for the others, as a legend shows it. */
export const OthersMark = (): ReactElement => <View className={MARK} />;

interface Props {
  /** From 0 to 1, like `others`. */
  share: number;
  others: number | null;
  color: string;
}

/** A bar, with a tick where the others' would end. */
export function Meter({ share, others, color }: Props): ReactElement {
  return (
    <View className="relative h-2 rounded-sm bg-sunken">
      <View className="h-2 rounded-sm" style={{ width: `${share * 100}%`, backgroundColor: color }} />
      {others !== null && (
        <View
          testID="others-mark"
          className={`absolute -top-[3px] -ml-[1.5px] ${MARK}`}
          style={{ left: `${Math.min(1, others) * 100}%` }}
        />
      )}
    </View>
  );
}
