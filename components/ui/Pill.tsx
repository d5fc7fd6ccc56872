import { memo, type ReactElement } from 'react';
import { tv, type VariantProps } from 'tailwind-variants/lite';
import { Text } from './Text';
import { View } from './View';

const pill = tv({
  slots: { box: 'rounded-full px-3 py-1', text: 'text-center' },
  variants: {
    look: {
      accent: { box: 'bg-accent-tint', text: 'text-accent-ink' },
      won: { box: 'bg-won-tint', text: 'text-won-ink' },
      lost: { box: 'bg-lost-tint', text: 'text-lost-ink' },
      grey: { box: 'bg-sunken', text: 'text-soft' },
      notice: { box: 'bg-notice', text: 'text-ink' },
      A: { box: 'bg-side-a', text: 'text-on-solid' },
      B: { box: 'bg-side-b', text: 'text-on-solid' },
    },
  },
});

export type PillLook = NonNullable<VariantProps<typeof pill>['look']>;

export const Pill = memo(function Pill({ label, look }: { label: string; look: PillLook }): ReactElement {
  const { box, text } = pill({ look });
  return (
    <View className={box()}>
      <Text kind="tag" tone="given" tight className={text()}>
        {label}
      </Text>
    </View>
  );
});
