import type { ReactElement, ReactNode } from 'react';
import { tv } from 'tailwind-variants/lite';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { View } from './View';

// Only the chosen one has an outline, so colour is not the only sign.
const tile = tv({
  base: 'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[10px] border-2 px-1 py-[3px]',
  variants: {
    state: {
      chosen: 'border-accent bg-accent-tint',
      open: 'border-sunken bg-sunken',
      disabled: 'border-sunken',
    },
  },
});

// A border in the track's colour sets the chosen segment in from the edge, with no second view.
const segment = tv({
  base: 'min-h-11 min-w-11 shrink grow items-center justify-center rounded-xl border-[3px] border-sunken px-1.5',
  variants: { isChosen: { true: 'bg-raised' } },
});

interface ChoiceProps extends TappableProps {
  label: string;
  /** Leave it out for a tile that acts at once and keeps no state. */
  selected?: boolean;
  lines?: 1 | 2 | 3;
  leading?: ReactNode;
}

/** A tile among alternatives. */
export function Choice({
  label,
  selected,
  lines = 2,
  leading,
  children,
  className,
  ...props
}: ChoiceProps): ReactElement {
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={tile({ state: selected ? 'chosen' : props.disabled ? 'disabled' : 'open', className })}
      {...props}
    >
      {leading}
      <View className="shrink">
        <Text
          kind="label"
          tone={selected ? 'accent' : props.disabled ? 'muted' : 'ink'}
          tight
          whole
          numberOfLines={lines}
          className="text-center"
        >
          {label}
        </Text>
        {children}
      </View>
    </Tappable>
  );
}

interface Option<Value> {
  value: Value;
  label: string;
  detail?: ReactNode;
  testID?: string;
}

export interface OneOfProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A choice of one: segments on a track. */
export function Choices<Value>({ label, options, value, onChange }: OneOfProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-sunken">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            testID={option.testID}
            role="radio"
            aria-checked={isChosen}
            className={segment({ isChosen })}
            onPress={() => onChange(option.value)}
          >
            <Text
              kind={isChosen ? 'label' : 'secondary'}
              tone={isChosen ? 'accent' : 'soft'}
              tight
              whole
              numberOfLines={2}
              className="text-center"
            >
              {option.label}
            </Text>
            {option.detail}
          </Tappable>
        );
      })}
    </View>
  );
}
