import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { DetailsFields } from '@/components/match/DetailsFields';
import { SaveFooter } from '@/components/match/SaveFooter';
import { seatsOf } from '@/components/match/seats';
import { SystemFields } from '@/components/match/SystemFields';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useLibrary, useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useWrite } from '@/hooks/writes';
import { editMatch } from '@/services/matches';
import { consequencesOf } from '@/services/rules/consequences';
import { editBetween, editedRecord } from '@/services/rules/match-edit';
import type { Match } from '@/services/rules/model';
import { detailsProblem } from '@/services/rules/validation';
import type { Navigation, ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { DeleteMatchDialog } from './DeleteMatchDialog';
import { Gone } from './Gone';
import { useLineupChoice } from './useLineupChoice';

/** `opened` is the match as the form began. Only what differs from it is saved. */
function MatchEdit({ opened }: { opened: Match }): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const { settings } = useLibrary();
  const { id, title, date, pointsPerGame, cap, bestOf } = opened;
  const record = useRecord(id).data;
  const write = useWrite(editMatch);
  const [details, setDetails] = useState({ title, date });
  const [system, setSystem] = useState({ pointsPerGame, cap, bestOf });
  const { lineup, slots, picker } = useLineupChoice(opened.format, seatsOf(opened));
  const [isDeleting, setIsDeleting] = useState(false);

  const form = { ...details, ...system, ...lineup };
  const problem = detailsProblem(form);
  const edit = editBetween(opened, form);
  const guard = useLeaveGuard(Object.keys(edit).length > 0);

  // The screens underneath may show the deleted match, unless it was reached from a player's list.
  const afterDelete = (): void =>
    navigation.getState().routes.at(-2)?.name === 'PlayerMatches'
      ? navigation.goBack()
      : navigation.popToTop();

  return (
    <Screen header={<TitleBar title={t('matches.edit')} onBack={navigation.goBack} />} sheet={picker}>
      <Page>
        {opened.isGuessed && <Notice icon="build" text={t('matches.guessedHint')} />}
        <Card>
          <DetailsFields value={details} onChange={setDetails} />
        </Card>
        <Card note={t('matches.replaceHint')}>{slots}</Card>
        <Card>
          <SystemFields value={system} settings={settings} onChange={setSystem} />
        </Card>
        <Button
          testID="delete-match"
          look="dangerLink"
          icon="delete"
          label={t('matches.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </Page>
      <SaveFooter
        label={opened.isGuessed ? t('matches.confirm') : undefined}
        problem={problem && t(`problem.${problem}`)}
        isSaving={write.isSaving}
        foresee={() => record && consequencesOf(record, editedRecord(record, edit))}
        onSave={() => void write.save({ id, ...edit }, () => guard.leave(navigation.goBack))}
      />
      {isDeleting && (
        <DeleteMatchDialog
          match={opened}
          onDeleted={() => guard.leave(afterDelete)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

export function MatchEditScreen({ route }: ScreenProps<'MatchEdit'>): ReactElement {
  const { t } = useText();
  const { matches } = useLibrary();
  const [opened] = useState(() => matches.find(({ id }) => id === route.params.matchId));
  return opened ? <MatchEdit opened={opened} /> : <Gone title={t('matches.edit')} />;
}
