import { type ReactElement, useState } from 'react';
import { isCalendarDay } from '@/services/rules/days';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  // The input is empty while a date is half typed; only whole dates are passed on.
  const [partial, setPartial] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      max="9999-12-31"
      value={partial ?? value}
      onChange={({ target }) => {
        const isWhole = isCalendarDay(target.value);
        setPartial(isWhole ? null : target.value);
        if (isWhole) onChange(target.value);
      }}
      onBlur={() => setPartial(null)}
      className="box-border min-h-11 w-full min-w-0 rounded-lg border border-solid border-field bg-surface px-2 font-regular text-[14px] text-ink"
    />
  );
}
