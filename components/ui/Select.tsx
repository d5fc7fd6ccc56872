import { Picker, type PickerProps } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import type { OneOfProps } from './Choice';
import { fontFor } from './fonts';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useColors } from './theme';
import { View } from './View';
import { WheelDialog } from './WheelDialog';

interface Props<Value> extends OneOfProps<Value> {
  value: Value;
  testID?: string;
}

const ROW = 'relative min-h-11 flex-row items-center gap-1';

// It lies over the row and takes the touch. TalkBack skips what is wholly clear, and Safari zooms below 16 px.
const UNSEEN = { position: 'absolute', width: '100%', height: '100%', opacity: 0.004, fontSize: 16 } as const;

function SystemPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...props
}: Props<Value> & Pick<PickerProps, 'style'>): ReactElement {
  const { ink, surface } = useColors();
  const fontFamily = fontFor(options.map((option) => option.label).join(), 'regular');
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      // The web gives the value back as a string, so go by its place.
      onValueChange={(_, index) => onChange(options[index].value)}
      itemStyle={{ color: ink, fontFamily }}
      {...props}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
          style={{ color: ink, backgroundColor: surface, fontFamily }}
        />
      ))}
    </Picker>
  );
}

/** A row that shows its value and opens the system's picker. With one option it is only text. */
export function Select<Value extends string | number>({ testID, ...choice }: Props<Value>): ReactElement {
  const { label, options, value, onChange } = choice;
  const [showsWheel, setShowsWheel] = useState(false);
  const isFixed = options.length === 1;
  const shown = options.find((option) => option.value === value)?.label ?? String(value);
  const content = (
    <>
      <Text className="shrink grow pr-2">{label}</Text>
      <Text
        kind={isFixed ? 'body' : 'row'}
        tone={isFixed ? 'soft' : 'accent'}
        tight
        whole
        numberOfLines={2}
        className="max-w-[60%] shrink-0 text-right"
      >
        {shown}
      </Text>
      {!isFixed && <Icon name="unfold-more" size={18} tone="accent" />}
    </>
  );

  if (isFixed)
    return (
      <View testID={testID} className={`${ROW} pr-[22px]`}>
        {content}
      </View>
    );
  if (Platform.OS !== 'ios')
    return (
      <View className={`${ROW} web:active:opacity-60 web:has-[:focus-visible]:underline`}>
        {content}
        <SystemPicker {...choice} testID={testID} style={UNSEEN} />
      </View>
    );
  return (
    <>
      <Tappable
        testID={testID}
        aria-label={`${label}: ${shown}`}
        className={ROW}
        onPress={() => setShowsWheel(true)}
      >
        {content}
      </Tappable>
      {showsWheel && (
        <WheelDialog title={label} value={value} onChange={onChange} onClose={() => setShowsWheel(false)}>
          {(turnedTo, turn) => (
            <SystemPicker {...choice} testID={`${testID}-picker`} value={turnedTo} onChange={turn} />
          )}
        </WheelDialog>
      )}
    </>
  );
}
