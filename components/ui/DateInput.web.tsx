import { type ReactElement, useState } from 'react';
import { FORM_DAYS, isFormDay } from '@/services/rules/days';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  // A half-typed date is empty, or in the year 0027; only whole dates are passed on.
  const [partial, setPartial] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      min={FORM_DAYS.first}
      max={FORM_DAYS.last}
      value={partial ?? value}
      onChange={({ target }) => {
        const isWhole = isFormDay(target.value);
        setPartial(isWhole ? null : target.value);
        if (isWhole) onChange(target.value);
      }}
      onBlur={() => setPartial(null)}
      className="box-border min-h-11 w-full min-w-0 rounded-[10px] border border-solid border-field appearance-none bg-transparent px-3 font-regular text-body text-ink"
    />
  );
}
