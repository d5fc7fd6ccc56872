import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from '@/components/ui/View';
import { GUTTER } from '@/constants/tokens';
import { paddingWith, usePagePadding } from './Page';

const Gap = (): ReactElement => <View className="h-2" />;

// A row added at the top must show, not be scrolled past.
const NO_ANCHOR = { disabled: true };

// By default a new list draws and measures two rows at a time.
const WHOLE_SCREENFUL = { initialDrawBatchSize: 12 };

interface Props<Item> extends FlashListProps<Item> {
  /** For a list in a sheet or a column, which is narrower than the window. */
  inset?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

export function CardList<Item>({ inset, ...props }: Props<Item>): ReactElement {
  const padding = usePagePadding();
  return (
    <FlashList
      contentContainerStyle={inset ? paddingWith(GUTTER) : padding}
      ItemSeparatorComponent={Gap}
      drawDistance={120}
      overrideProps={WHOLE_SCREENFUL}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      {...props}
    />
  );
}
