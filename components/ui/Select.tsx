import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { COLORS, FONTS } from '@/constants/tokens';
import type { Option } from './Choice';
import { Field } from './Field';
import { View } from './View';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

const TEXT = { color: COLORS.ink, fontFamily: FONTS.regular, fontSize: 16 };
const BOX =
  Platform.OS === 'web'
    ? { ...TEXT, minHeight: 44, borderWidth: 0, paddingHorizontal: 8, backgroundColor: COLORS.white }
    : TEXT;

export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<Value>): ReactElement {
  return (
    <Field label={label}>
      <View className="overflow-hidden rounded-lg border border-field bg-surface">
        <Picker
          testID={testID}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          // The web gives the value back as a string, so go by its place.
          onValueChange={(_, index) => onChange(options[index].value)}
          style={BOX}
          itemStyle={{ ...TEXT, height: 110 }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}
