import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { COLORS } from '@/constants/tokens';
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
      className="min-h-11 rounded-lg border border-field bg-white px-3 py-2 font-regular text-[16px] text-ink"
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
