import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { DetailsFields } from '@/components/match/DetailsFields';
import { FormFooter } from '@/components/match/FormFooter';
import { seatsOf } from '@/components/match/seats';
import { Button } from '@/components/ui/Button';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useWrite } from '@/hooks/writes';
import { editMatch } from '@/services/matches';
import { everyoneIn } from '@/services/rules/sides';
import { detailsProblem } from '@/services/rules/validation';
import type { ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { DeleteMatchDialog } from './DeleteMatchDialog';
import { useLineupChoice } from './useLineupChoice';

export function MatchEditScreen({ navigation, route }: ScreenProps<'MatchEdit'>): ReactElement {
  const { t } = useText();
  const { matches } = useLibrary();
  const edit = useWrite(editMatch);
  const [match] = useState(() => matches.find(({ id }) => id === route.params.matchId)!);
  const [details, setDetails] = useState({ title: match.title, date: match.date });
  const { lineup, slots, picker } = useLineupChoice(match.format, seatsOf(match));
  const [isDeleting, setIsDeleting] = useState(false);

  const edited = { id: match.id, ...details, ...lineup };
  const problem = detailsProblem(edited);
  const guard = useLeaveGuard(
    details.title !== match.title ||
      details.date !== match.date ||
      everyoneIn(edited).join() !== everyoneIn(match).join(),
  );

  // The screens underneath may show the deleted match, unless it was reached from a player's list.
  const afterDelete = (): void =>
    navigation.getState().routes.at(-2)?.name === 'PlayerMatches'
      ? navigation.goBack()
      : navigation.popToTop();

  return (
    <Screen header={<TitleBar title={t('matches.edit')} onBack={navigation.goBack} />} sheet={picker}>
      <Page>
        <Card>
          <DetailsFields value={details} onChange={setDetails} />
        </Card>
        <Card note={t('matches.replaceHint')}>{slots}</Card>
        <Button
          testID="delete-match"
          look="dangerLink"
          icon="delete"
          label={t('matches.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </Page>
      <FormFooter
        testID="save"
        label={t('common.save')}
        problem={problem && t(`problem.${problem}`)}
        disabled={edit.isSaving}
        onPress={() => void edit.save(edited, () => guard.leave(navigation.goBack))}
      />
      {isDeleting && (
        <DeleteMatchDialog
          match={match}
          onDeleted={() => guard.leave(afterDelete)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
