import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

export function Warning({ text }: { text: string }): ReactElement {
  return (
    <View role="alert" className="rounded-xl border border-red-300 bg-red-50 px-4 py-3">
      <Text kind="secondary" tone="danger">
        {text}
      </Text>
    </View>
  );
}
