import type { ReactElement, ReactNode } from 'react';
import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

interface Props {
  title: string;
  onDismiss: () => void;
  secondary?: ButtonProps;
  children: ReactNode;
}

/** Tells how a backup, restore or repair went. */
export function ReportDialog({ title, onDismiss, secondary, children }: Props): ReactElement {
  const { t } = useText();
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      secondary={secondary ?? null}
      action={{ label: t('common.close'), onPress: onDismiss }}
    >
      <View testID="backup-notice" className="gap-2">
        {children}
      </View>
    </Dialog>
  );
}
