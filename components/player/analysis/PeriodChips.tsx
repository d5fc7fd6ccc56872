import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/Chip';
import { useText } from '@/hooks/useText';
import { type Preset, PRESETS } from '@/services/analysis/filter';

export function PeriodChips(choice: {
  value: Preset | undefined;
  onChange: (preset: Preset) => void;
}): ReactElement {
  const { t } = useText();
  const options = PRESETS.map((value) => ({
    value,
    label: t(`filter.preset.${value}`),
    testID: `period-${value}`,
  }));
  return <Chips wraps label={t('filter.period')} options={options} {...choice} />;
}
