import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { joined, versus } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import type { LeftOut } from '@/services/backup/writer';
import { Entry, Group } from './Group';
import { ReportDialog } from './ReportDialog';

interface Props {
  leftOut: LeftOut;
  onRepair: () => void;
  onDismiss: () => void;
}

export function LeftOutDialog({ leftOut, onRepair, onDismiss }: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const { lists, matches, strayGames } = leftOut;
  const entries = [
    ...lists.map((id) => ({ id, text: t(`subject.${id}`) })),
    ...(strayGames ? [{ id: 'strays', text: t('backup.strayGames', { count: strayGames }) }] : []),
    ...matches.map((match) => ({
      id: match.id,
      text: versus(t, match, nameOf),
      detail: joined(day(match.date), match.title),
    })),
  ];
  return (
    <ReportDialog
      title={t('backup.saved')}
      onDismiss={onDismiss}
      secondary={{ testID: 'left-out-repair', label: t('repair.action'), onPress: onRepair }}
    >
      <Text>{t('backup.leftOut')}</Text>
      <Group testID="left-out" title={t('backup.incomplete')} items={entries} atFirst={5}>
        {({ id, ...entry }) => <Entry key={id} {...entry} />}
      </Group>
    </ReportDialog>
  );
}
