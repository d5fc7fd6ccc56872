import type { ReactElement } from 'react';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { Countdown } from './Countdown';

/** The clock of an interval or a break, which opens the game's figures. */
export function PauseButton({ endsAt, onPress }: { endsAt: number; onPress: () => void }): ReactElement {
  const { t } = useText();
  return (
    <Tappable
      testID="interval-stats"
      className="min-h-11 min-w-[52px] items-center justify-center rounded-lg bg-accent-tint px-1"
      onPress={onPress}
    >
      <Countdown endsAt={endsAt} />
      <Text kind="fine" tone="accent" maxFontSizeMultiplier={1} whole>
        {t('scoring.stats')}
      </Text>
    </Tappable>
  );
}
