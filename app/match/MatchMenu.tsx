import type { ReactElement } from 'react';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/hooks/useText';
import type { GameRecord, MatchRecord } from '@/services/rules/model';
import { MatchHandOutItems } from '../sharing/MatchHandOutItems';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  onOpen: (dialog: 'note' | 'service') => void;
  onDismiss: () => void;
}

export function MatchMenu({ record, played, onOpen, onDismiss }: Props): ReactElement {
  const { t } = useText();
  return (
    <Sheet kind="menu" title={t('common.menu')} onDismiss={onDismiss}>
      <MatchHandOutItems record={record} onChosen={onDismiss} />
      <MenuItem testID="menu-note" icon="notes" label={t('note.title')} onPress={() => onOpen('note')} />
      <MenuItem
        testID="menu-service"
        icon="sports-tennis"
        label={t('service.title')}
        hint={t('match.game', { index: played.game.index })}
        onPress={() => onOpen('service')}
      />
    </Sheet>
  );
}
