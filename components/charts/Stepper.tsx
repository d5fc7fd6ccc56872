import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

interface Props {
  position: number;
  count: number;
  onStep: (position: number) => void;
  children: ReactNode;
}

/** Walks a graph's points one by one, for those that a thumb or a screen reader cannot pick out. */
export function Stepper({ position, count, onStep, children }: Props): ReactElement {
  const { t } = useText();
  return (
    <View className="flex-row items-center">
      <IconButton
        repeats
        icon="chevron-left"
        label={t('chart.previous')}
        disabled={position <= 0}
        onPress={() => onStep(position - 1)}
      />
      <View aria-live="polite" className="flex-1">
        {children}
      </View>
      <IconButton
        repeats
        icon="chevron-right"
        label={t('chart.next')}
        disabled={position >= count - 1}
        onPress={() => onStep(position + 1)}
      />
    </View>
  );
}
