import { type ReactElement, type ReactNode, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Button } from '@/components/ui/Button';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

const AT_FIRST = 3;

/** One entry of a list within a card. */
export function Line({
  title,
  aside,
  children,
  ...props
}: TappableProps & { title: string; aside: ReactNode }): ReactElement {
  return (
    <Tappable className="min-h-11 justify-center border-t border-line py-1" {...props}>
      <View className="flex-row items-center gap-2">
        <Text kind="label" className="flex-1">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </Tappable>
  );
}

interface Props<Item> {
  title: string;
  testID: string;
  items: readonly Item[];
  children: (item: Item) => ReactElement;
}

/** A card with the first few entries of a list, and the rest on request. */
export function ShortList<Item>({ items, children, ...card }: Props<Item>): ReactElement {
  const { t } = useText();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, AT_FIRST);
  return (
    <Card {...card}>
      <View>{shown.map(children)}</View>
      {shown.length < items.length && (
        <Button
          testID={`${card.testID}-all`}
          look="link"
          label={t('summary.showAll', { of: items.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
