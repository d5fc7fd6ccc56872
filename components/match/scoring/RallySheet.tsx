import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

interface Props {
  open: boolean;
  call: ReactNode;
  hitters: ReactNode;
  shots: ReactNode;
  onDismiss: () => void;
}

const ROOMY_HEIGHT = 700;

/** The frame of the rally sheet. Its three parts come from outside, so that each redraws alone. */
export function RallySheet({ open, call, hitters, shots, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  return (
    <Sheet kind="bare" open={open} title={t('rally.sheet')} onDismiss={onDismiss}>
      <View className={`gap-2.5 ${sideways ? 'flex-row' : ''}`}>
        <View className={`justify-end gap-2.5 ${sideways ? 'flex-1' : ''}`}>
          {call}
          {hitters}
        </View>
        <View className={`${sideways ? 'flex-1' : ''} ${height > ROOMY_HEIGHT ? 'min-h-[232px]' : ''}`}>
          {shots}
        </View>
      </View>
    </Sheet>
  );
}
