import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

interface Props<Item> {
  testID: string;
  title: string;
  items: readonly Item[];
  /** How many show before "Show more". */
  atFirst?: number;
  children: (item: Item) => ReactNode;
}

const PAGE = 50;

/** A headed list that may be hundreds long, and so is drawn a part at a time. */
export function Group<Item>({
  testID,
  title,
  items,
  atFirst = 3,
  children,
}: Props<Item>): ReactElement | null {
  const { t } = useText();
  const [shown, setShown] = useState(atFirst);
  if (items.length === 0) return null;
  return (
    <View testID={testID} className="gap-2">
      <Text role="heading" kind="row">
        {title}
      </Text>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          testID={`${testID}-more`}
          look="link"
          label={t('restore.showMore', { count: Math.min(PAGE, items.length - shown) })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}

interface EntryProps {
  text: string;
  result?: string;
  detail?: string;
}

export function Entry({ text, result, detail }: EntryProps): ReactElement {
  return (
    <View>
      <Text kind="secondary">{text}</Text>
      {result ? <Text kind="label">{result}</Text> : null}
      {detail ? (
        <Text kind="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
