import type { ReactElement } from 'react';
import { DateInput } from '@/components/ui/DateInput';
import { Field } from '@/components/ui/Field';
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

export function PeriodFields({ period, span, testID, onChange }: Props): ReactElement {
  const { t } = useText();
  const isBackwards = period.from !== null && period.to !== null && period.from > period.to;
  return (
    <View className="flex-row flex-wrap gap-2">
      {(['from', 'to'] as const).map((end) => (
        <View key={end} className="min-w-[140px] flex-1">
          <Field
            label={t(`filter.${end}`)}
            error={end === 'to' && isBackwards ? t('filter.backwards') : null}
          >
            <DateInput
              testID={`${testID}-${end}`}
              label={t(`filter.${end}`)}
              value={period[end] ?? span[end]}
              onChange={(day) => onChange({ from: period.from, to: period.to, [end]: day })}
            />
          </Field>
        </View>
      ))}
    </View>
  );
}
