import { memo, type ReactElement } from 'react';
import { tv, type VariantProps } from 'tailwind-variants/lite';
import { Text } from './Text';
import { View } from './View';

const pill = tv({
  slots: { box: 'rounded-full px-3 py-1', text: 'text-center' },
  variants: {
    look: {
      accent: { box: 'bg-teal-100', text: 'text-teal-700' },
      won: { box: 'bg-green-100', text: 'text-green-700' },
      lost: { box: 'bg-red-100', text: 'text-red-700' },
      grey: { box: 'bg-grey', text: 'text-soft' },
      A: { box: 'bg-teal-600', text: 'text-white' },
      B: { box: 'bg-orange-600', text: 'text-white' },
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
