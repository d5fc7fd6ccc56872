import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { CARD_PADDING, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/tokens';

function useSafeWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right;
}

/** The padding that centres a page's column on a wide screen. */
export function usePagePadding(): { paddingHorizontal: number; paddingVertical: number } {
  return {
    paddingHorizontal: Math.max(GUTTER, (useSafeWidth() - MAX_CONTENT_WIDTH) / 2),
    paddingVertical: 12,
  };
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
