import type { ReactElement } from 'react';
import { Text, type Tone } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

/** A caption of joined phrases that wraps between them first, where Japanese would break anywhere. */
export function Phrases({ text, tone }: { text: string; tone: Tone }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      {text.split(' · ').map((phrase, at, all) => (
        <Text key={at} kind="caption" tone={tone} className="shrink">
          {at < all.length - 1 ? `${phrase} ·` : phrase}
        </Text>
      ))}
    </View>
  );
}
