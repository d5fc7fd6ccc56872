import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** Red, unless nothing is destroyed. */
  look?: 'danger' | 'solid';
  locked?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  look = 'danger',
  onConfirm,
  ...dialog
}: Props): ReactElement {
  return (
    <Dialog {...dialog} action={{ label: confirmLabel, look, onPress: onConfirm }}>
      <Text tone="soft">{message}</Text>
    </Dialog>
  );
}
