import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

export function ProgressDialog({ title, shareDone }: { title: string; shareDone: number }): ReactElement {
  const percent = Math.round(shareDone * 100);
  return (
    <Dialog locked title={title} secondary={null} onDismiss={() => {}}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 rounded-full bg-line"
      >
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text kind="secondary" tone="soft">{`${percent}%`}</Text>
    </Dialog>
  );
}
