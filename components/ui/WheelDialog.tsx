import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useText } from '@/hooks/useText';
import { Dialog } from './Dialog';

interface Props<Value> {
  title: string;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  children: (turnedTo: Value, turn: (value: Value) => void) => ReactElement;
}

/** Holds an iOS wheel, which in a form would turn as the form is scrolled. Only Done changes the value. */
export function WheelDialog<Value>({
  title,
  value,
  onChange,
  onClose,
  children,
}: Props<Value>): ReactElement {
  const { t } = useText();
  const [turnedTo, turn] = useState(value);
  useEffect(() => Keyboard.dismiss(), []);
  const accept = (): void => {
    onClose();
    if (turnedTo !== value) onChange(turnedTo);
  };
  return (
    <Dialog wide title={title} onDismiss={onClose} action={{ label: t('common.done'), onPress: accept }}>
      {children(turnedTo, turn)}
    </Dialog>
  );
}
