import { type ReactElement, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { confirmsErase, ERASE_WORD } from '@/services/rules/validation';

interface Props {
  locked: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function EraseDialog({ onConfirm, ...dialog }: Props): ReactElement {
  const { t } = useText();
  const [typed, setTyped] = useState('');
  return (
    <Dialog
      {...dialog}
      title={t('settings.erase')}
      action={{
        label: t('common.delete'),
        look: 'danger',
        disabled: !confirmsErase(typed),
        onPress: onConfirm,
      }}
    >
      <Text tone="soft">{t('settings.eraseWarning')}</Text>
      <TextField
        testID="erase-word"
        label={t('settings.eraseType', { word: ERASE_WORD })}
        autoCapitalize="characters"
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
