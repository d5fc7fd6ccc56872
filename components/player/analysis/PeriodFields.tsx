import { type ReactElement, useState } from 'react';
import { DateInput } from '@/components/ui/DateInput';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Period } from '@/services/analysis/filter';

interface Props {
  period: Period;
  /** Shown for an open end. */
  span: Record<keyof Period, string>;
  testID: string;
  onChange: (period: Period) => void;
}

/** A period that ends before it starts stays in the fields, to be put right, and is not passed on. */
export function PeriodFields({ period, span, testID, onChange }: Props): ReactElement {
  const { t } = useText();
  const [refused, setRefused] = useState<{ typed: Period; insteadOf: Period } | null>(null);
  const isRefused = refused?.insteadOf === period;
  const { from, to } = isRefused ? refused.typed : period;
  const shown = {
    from: from ?? (to && to < span.from ? to : span.from),
    to: to ?? (from && from > span.to ? from : span.to),
  };

  function change(typed: Period): void {
    const isBackwards = typed.from && typed.to && typed.from > typed.to;
    setRefused(isBackwards ? { typed, insteadOf: period } : null);
    if (!isBackwards) onChange(typed);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {(['from', 'to'] as const).map((end) => (
        <View key={end} className="min-w-[140px] flex-1">
          <Field label={t(`filter.${end}`)}>
            <DateInput
              testID={`${testID}-${end}`}
              label={t(`filter.${end}`)}
              value={shown[end]}
              onChange={(day) => change({ from, to, [end]: day })}
            />
          </Field>
        </View>
      ))}
      {isRefused && (
        <Text role="alert" kind="secondary" tone="danger" className="w-full">
          {t('filter.backwards')}
        </Text>
      )}
    </View>
  );
}
