import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fontFor } from './fonts';
import { Text } from './Text';
import { useColors } from './theme';
import { View } from './View';

interface FieldProps {
  label: string;
  error?: string | null;
  children: ReactNode;
}

export function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text kind="label" tone="soft">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" kind="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

// Japanese may be typed at any moment, and the font must not change while it is being composed.
const TYPED = { minHeight: 44, minWidth: 0, fontFamily: fontFor('あ', 'regular'), fontSize: 16 };
const BOX = { ...TYPED, paddingHorizontal: 12, paddingVertical: 8, borderWidth: 1, borderRadius: 10 };

const KINDS = {
  text: { style: BOX },
  number: {
    inputMode: 'numeric',
    selectTextOnFocus: true,
    style: {
      ...BOX,
      paddingHorizontal: 4,
      fontFamily: fontFor('0', 'bold'),
      fontSize: 20,
      textAlign: 'center',
    },
  },
  lines: { multiline: true, style: { ...BOX, height: 120, textAlignVertical: 'top' } },
  /** For a parent that draws the box. */
  bare: { style: { ...TYPED, flex: 1, outlineWidth: 0 } },
} satisfies Record<string, TextInputProps>;

// Left uncontrolled: writing the value back mid-composition breaks Japanese input.
interface InputProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'style'> {
  label: string;
  initialText?: string;
  kind?: keyof typeof KINDS;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Input({ label, initialText, kind = 'text', ...props }: InputProps): ReactElement {
  const colors = useColors();
  const [defaultValue] = useState(initialText);
  return (
    <TextInput
      aria-label={label}
      defaultValue={defaultValue}
      autoCorrect={false}
      placeholderTextColor={colors.muted}
      {...KINDS[kind]}
      style={{
        ...KINDS[kind].style,
        color: colors.ink,
        borderColor: colors.field,
        backgroundColor: kind === 'bare' ? undefined : colors.surface,
      }}
      {...props}
    />
  );
}

export function TextField({ error, ...props }: InputProps & Pick<FieldProps, 'error'>): ReactElement {
  return (
    <Field label={props.label} error={error}>
      <Input {...props} />
    </Field>
  );
}
