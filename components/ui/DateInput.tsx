import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useText } from '@/hooks/useText';
import { FORM_DAYS, localDay } from '@/services/rules/days';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { View } from './View';
import { WheelDialog } from './WheelDialog';

export interface DateInputProps {
  label: string;
  /** A local day, as YYYY-MM-DD. */
  value: string;
  onChange: (day: string) => void;
  testID?: string;
}

interface DayPicker {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

const dayPicker = (day: string, onChange: (day: string) => void): DayPicker => ({
  mode: 'date',
  value: parseISO(day),
  minimumDate: parseISO(FORM_DAYS.first),
  maximumDate: parseISO(FORM_DAYS.last),
  onValueChange: (_, date) => onChange(localDay(date)),
});

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  const { day, language } = useText();
  const [showsWheel, setShowsWheel] = useState(false);
  const open = (): void =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(dayPicker(value, onChange)) : setShowsWheel(true);
  return (
    <>
      <Tappable
        testID={testID}
        aria-label={`${label}: ${day(value)}`}
        className="min-h-11 flex-row items-center gap-1 rounded-[10px] border border-field px-3"
        onPress={open}
      >
        <Text tight whole className="flex-1">
          {day(value)}
        </Text>
        <Icon name="calendar-today" size={18} />
      </Tappable>
      {showsWheel && (
        <WheelDialog title={label} value={value} onChange={onChange} onClose={() => setShowsWheel(false)}>
          {(turnedTo, turn) => (
            // The picker takes its own width whatever its style says, so it gets the dialog's padding too.
            <View className="-mx-6 items-center">
              <DateTimePicker
                {...dayPicker(turnedTo, turn)}
                testID={`${testID}-picker`}
                display="spinner"
                locale={language}
              />
            </View>
          )}
        </WheelDialog>
      )}
    </>
  );
}
