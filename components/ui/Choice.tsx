import { memo, type ReactElement, type ReactNode } from 'react';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { View } from './View';

export interface ChoiceProps extends TappableProps {
  label: string;
  /** Leave it out for a tile that acts at once and keeps no state. */
  selected?: boolean;
  lines?: 1 | 2;
  leading?: ReactNode;
}

/** A tile among alternatives. The chosen one has a heavier border, so colour is not the only sign. */
export function Choice({
  label,
  selected,
  lines,
  leading,
  children,
  className = '',
  ...props
}: ChoiceProps): ReactElement {
  const border = selected ? 'border-2 border-teal-500 bg-teal-50 px-[5px] py-[3px]' : 'border px-1.5 py-1';
  const rest = props.disabled ? 'border-line bg-page' : 'border-field bg-surface';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-lg ${border} ${selected ? '' : rest} ${className}`}
      {...props}
    >
      {leading}
      <View className="shrink">
        <Text
          kind="label"
          tone={selected ? 'accent' : props.disabled ? 'muted' : 'ink'}
          tight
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

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: ReactNode;
  testID?: string;
}

type TileProps<Value> = Option<Value> & {
  selected: boolean;
  className: string;
  onChange: (value: Value) => void;
};

function Tile<Value>({ value, detail, onChange, ...tile }: TileProps<Value>): ReactElement {
  return (
    <Choice {...tile} onPress={() => onChange(value)}>
      {detail}
    </Choice>
  );
}

const OptionTile = memo(Tile) as typeof Tile;

interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Lets the tiles take their own width and flow onto more lines. */
  wraps?: boolean;
  /** Keeps tiles of their own width on one line, for a parent that scrolls sideways. */
  inLine?: boolean;
}

export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  wraps,
  inLine,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-1.5 ${wraps ? 'flex-wrap' : ''}`}>
      {options.map((option) => (
        <OptionTile
          key={String(option.value)}
          {...option}
          selected={option.value === value}
          className={wraps ? 'max-w-full grow' : inLine ? 'min-w-[72px]' : 'flex-1'}
          onChange={onChange}
        />
      ))}
    </View>
  );
}
