import type { ReactElement } from 'react';
import { usePagePadding } from '@/components/layout/Page';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** A form's main button. While there is a `problem` it is disabled, and says why. */
export function FormFooter({ problem, ...button }: ButtonProps & { problem: string | null }): ReactElement {
  const padding = usePagePadding();
  return (
    <View className="flex-row items-center gap-3 border-t border-line bg-surface" style={padding}>
      {problem !== null && (
        <Text
          testID="form-problem"
          aria-live="polite"
          kind="secondary"
          tone="soft"
          tight
          className="flex-[2]"
        >
          {problem}
        </Text>
      )}
      <Button tight {...button} className="flex-1" disabled={problem !== null || button.disabled} />
    </View>
  );
}
