import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { CARD_PADDING, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/tokens';

type Padding = Record<`padding${'Left' | 'Right' | 'Top' | 'Bottom'}`, number>;

export const paddingWith = (sides: number): Padding => ({
  paddingLeft: sides,
  paddingRight: sides,
  paddingTop: 12,
  paddingBottom: 12,
});

function useSafeWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right;
}

/** The padding that centres a page's column on a wide screen. */
export function usePagePadding(): Padding {
  return paddingWith(Math.max(GUTTER, (useSafeWidth() - MAX_CONTENT_WIDTH) / 2));
}

/** The width inside a card. It is worked out, not measured, so that drawings paint with the first frame. */
export function useCardWidth(): number {
  return Math.min(useSafeWidth() - 2 * GUTTER, MAX_CONTENT_WIDTH) - 2 * (CARD_PADDING + 1);
}

export function Page({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollViewInstance>;
}): ReactElement {
  const padding = usePagePadding();
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={{ ...padding, gap: 8 }}>
      {children}
    </ScrollView>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="mt-4 gap-2">
      <Text role="heading" kind="section">
        {title}
      </Text>
      {children}
    </View>
  );
}
