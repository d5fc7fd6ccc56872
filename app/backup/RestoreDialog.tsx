import { type ReactElement, use, useState } from 'react';
import { Names } from '@/components/shared/names';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Answers, type Comparison, planRestore, preselectedAnswers } from '@/services/backup/plan';
import { shownNames } from '@/services/export/shown-names';
import { DEFAULT_SETTINGS } from '@/services/rules/model';
import { MatchGroup, MatchQuestions } from './MatchPlan';
import { PlayerGroups, PlayerQuestions } from './PlayerPlan';
import { SettingsQuestion } from './SettingsQuestion';

interface Props {
  comparison: Comparison;
  onConfirm: (answers: Answers) => void;
  onDismiss: () => void;
}

/** The plan of a restore: the questions first, then what happens to each match and player. */
export function RestoreDialog({ comparison, onConfirm, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const [answers, setAnswers] = useState(() => preselectedAnswers(comparison));
  const { players, matches, settings } = planRestore(comparison, answers.samePerson);
  const answer = (change: Partial<Answers>): void => setAnswers({ ...answers, ...change });
  // The file's players are not on the device yet.
  const known = use(Names);
  const names = shownNames(players.everyone);
  const { unreadableCount } = comparison.backup;
  const mendsLists = [...comparison.device.listFaults.keys()].some((key) => key !== 'settings');
  const hasEverything =
    matches.every(({ action }) => action === 'leave') &&
    players.added.length + players.named.length + players.joined.length === 0;
  return (
    <Dialog
      insists
      title={t('restore.confirmTitle')}
      onDismiss={onDismiss}
      action={{ testID: 'restore-confirm', label: t('backup.restore'), onPress: () => onConfirm(answers) }}
    >
      <Names value={{ ...known, nameOf: (id) => names.get(id) ?? known.nameOf(id) }}>
        <View testID="restore-plan" className="gap-5">
          {hasEverything && <Text>{t('restore.nothingNew')}</Text>}
          <PlayerQuestions
            namesakes={players.namesakes}
            samePerson={answers.samePerson}
            onChange={(samePerson) => answer({ samePerson })}
          />
          <MatchQuestions
            steps={matches}
            fromFile={answers.fromFile}
            onChange={(fromFile) => answer({ fromFile })}
          />
          <SettingsQuestion
            own={comparison.device.settings ?? DEFAULT_SETTINGS}
            differing={settings}
            takesFile={answers.takesSettings}
            onChange={(takesSettings) => answer({ takesSettings })}
          />
          {(['update', 'repair', 'add', 'newerData'] as const).map((action) => (
            <MatchGroup key={action} steps={matches} action={action} />
          ))}
          <PlayerGroups plan={players} />
          <MatchGroup steps={matches} action="leave" />
          {mendsLists && <Text>{t('restore.mendsLists')}</Text>}
          {unreadableCount > 0 && (
            <Text kind="secondary" tone="soft">
              {t('restore.unreadable', { count: unreadableCount })}
            </Text>
          )}
        </View>
      </Names>
    </Dialog>
  );
}
