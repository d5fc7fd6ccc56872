import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { COLORS, FONTS } from '@/constants/tokens';
import { Text } from './Text';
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

const INPUT = {
  minHeight: 44,
  paddingHorizontal: 12,
  paddingVertical: 8,
  borderWidth: 1,
  borderRadius: 8,
  borderColor: COLORS.field,
  backgroundColor: COLORS.white,
  color: COLORS.ink,
  fontFamily: FONTS.regular,
  fontSize: 16,
};

// Left uncontrolled: writing the value back mid-composition breaks Japanese input.
type InputProps = Omit<TextInputProps, 'value' | 'defaultValue'> & { label: string; initialText?: string };

export function Input({ label, initialText, ...props }: InputProps): ReactElement {
  const [defaultValue] = useState(initialText);
  return (
    <TextInput
      aria-label={label}
      defaultValue={defaultValue}
      autoCorrect={false}
      placeholderTextColor={COLORS.muted}
      style={INPUT}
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
