import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useText } from '@/hooks/useText';
import { localDay } from '@/services/rules/days';
import { Button } from './Button';

export interface DateInputProps {
  label: string;
  /** A local day, as YYYY-MM-DD. */
  value: string;
  onChange: (day: string) => void;
  testID?: string;
}

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  const { day, language } = useText();
  const picker = {
    mode: 'date',
    value: parseISO(value),
    onValueChange: (_: unknown, date: Date): void => onChange(localDay(date)),
  } as const;
  return Platform.OS === 'android' ? (
    <Button
      testID={testID}
      look="tinted"
      icon="calendar-month"
      label={day(value)}
      aria-label={`${label}: ${day(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker
      {...picker}
      testID={testID}
      accessibilityLabel={label}
      display="compact"
      locale={language}
      themeVariant="light"
      style={{ alignSelf: 'flex-start', minHeight: 44 }}
    />
  );
}
