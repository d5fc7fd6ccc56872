import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { useText } from '@/hooks/useText';
import type { OneOfProps } from './Choice';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { View } from './View';

const chip = tv({
  base: 'min-h-8 flex-row items-center justify-center gap-1 rounded-full border px-3',
  variants: { isOn: { true: 'border-accent bg-accent-tint', false: 'border-line bg-surface' } },
});

interface ChipProps extends TappableProps {
  label: string;
  /** Leave it out for a chip that acts at once and keeps no state. */
  selected?: boolean;
  icon?: IconName;
  /** A filter in force, which a press takes away. */
  clears?: boolean;
}

/** Drawn lower than the area that takes the press. */
export function Chip({ label, selected, icon, clears, className = '', ...props }: ChipProps): ReactElement {
  const { t } = useText();
  const isOn = Boolean(selected || clears);
  const tone = isOn ? 'accent' : 'soft';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={clears ? t('common.clear', { label }) : undefined}
      className={`min-h-11 min-w-11 max-w-full justify-center ${className}`}
      {...props}
    >
      <View className={chip({ isOn })}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text kind="secondary" tone={tone} tight whole className="shrink">
          {label}
        </Text>
        {clears && <Icon name="close" size={16} tone={tone} />}
      </View>
    </Tappable>
  );
}

const OWN_HEIGHT = { flexGrow: 0, flexShrink: 0 };

/** A filter with one value. Its chips scroll sideways, unless it `wraps`. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wraps,
}: OneOfProps<Value> & { wraps?: boolean }): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-x-1.5 ${wraps ? 'flex-wrap' : ''}`}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          testID={option.testID}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return wraps ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={OWN_HEIGHT}
    >
      {chips}
    </ScrollView>
  );
}
