import type { ReactElement, ReactNode } from 'react';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { CARD_PADDING, SOFT_SHADOW } from '@/constants/tokens';

interface CardProps {
  title?: string;
  note?: string;
  testID?: string;
  children: ReactNode;
}

const CARD_STYLE = { ...SOFT_SHADOW, padding: CARD_PADDING };

export function Card({ title, note, testID, children }: CardProps): ReactElement {
  return (
    <View
      testID={testID}
      className="gap-2 rounded-xl border border-line bg-surface web:[contain:content]"
      style={CARD_STYLE}
    >
      {title ? (
        <Text role="heading" kind="row">
          {title}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text kind="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** A graph with nothing to draw says why. */
export function EmptyCard({ why, ...card }: Omit<CardProps, 'children'> & { why: string }): ReactElement {
  return (
    <Card {...card}>
      <Text kind="secondary" tone="soft">
        {why}
      </Text>
    </Card>
  );
}

interface CardRowProps extends TappableProps {
  title: string;
  subtitle?: string;
  /** The title and subtitle are names, and are kept whole. */
  isName?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  selected?: boolean;
}

const NAME = { whole: true, numberOfLines: 2 } as const;

export function CardRow({
  title,
  subtitle,
  isName,
  leading,
  trailing,
  selected,
  children,
  ...props
}: CardRowProps): ReactElement {
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={`flex-row items-center gap-3 rounded-xl border px-4 py-3.5 ${selected ? 'border-accent bg-accent-tint' : 'border-line bg-surface'}`}
      style={SOFT_SHADOW}
      {...props}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Text kind="row" {...(isName && NAME)}>
          {title}
        </Text>
        {subtitle ? (
          <Text kind="secondary" tone="soft" {...(isName && NAME)}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </Tappable>
  );
}
