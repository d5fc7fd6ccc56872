import { type ReactElement, useState } from 'react';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { ConsequencesDialog } from '@/components/match/ConsequencesDialog';
import { FormFooter } from '@/components/match/FormFooter';
import { RallyForm } from '@/components/match/RallyForm';
import { entryOfInput, inputOf } from '@/components/match/scoring/draft';
import { joined, scoreLine } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { addRally, deleteRally, editRally } from '@/services/rallies';
import { consequencesOf, withoutRally, withRally } from '@/services/rules/corrections';
import { judgeEdit, mayServe } from '@/services/rules/judge';
import type { MatchRecord } from '@/services/rules/model';
import { findGame, stateBefore } from '@/services/rules/progress';
import { Loaded } from '../Loaded';
import type { ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';

function RallyEdit({
  record,
  navigation,
  route,
}: ScreenProps<'RallyEdit'> & { record: MatchRecord }): ReactElement {
  const { t } = useText();
  const { inserting, ...ref } = route.params;
  const { match } = record;
  const played = findGame(record, ref.gameId)!;
  // Held from the start, so that the form stands still while the screen closes after a delete.
  const [anchor] = useState(() => played.rallies.find(({ id }) => id === ref.rallyId)!);
  const stored = inserting ? undefined : anchor;
  const [rallyId] = useState(() => stored?.id ?? newId());
  const [initial] = useState(() => inputOf(stored));
  const [input, setInput] = useState(initial);
  const [asking, setAsking] = useState<'save' | 'delete' | null>(null);
  const write = useMatchWrite(inserting ? addRally : editRally);
  const remove = useMatchWrite(deleteRally);
  const guard = useLeaveGuard(input !== initial);

  const position = anchor.seq - 1;
  const before = stateBefore(played, position);
  const entry = entryOfInput(match, input);
  const judgement = entry && judgeEdit(match, before, stored, entry);
  const isWrongServer =
    judgement?.call.shotType === 'serve' && !mayServe(before, judgement.call.hitterId, stored);
  const ifSaved =
    judgement &&
    consequencesOf(
      record,
      played.game,
      withRally(played.rallies, { ...anchor, ...judgement.call, id: rallyId }, position),
    );

  const done = (): void => {
    setAsking(null);
    guard.leave(navigation.goBack);
  };
  const save = (): void =>
    void (entry && write.save({ ...ref, rallyId, entry, ...(inserting && { beforeId: anchor.id }) }, done));
  return (
    <Screen
      header={
        <TitleBar
          title={t(inserting ? 'edit.insertTitle' : 'edit.title')}
          subtitle={joined(
            t('match.game', { index: played.game.index }),
            t('rally.number', { seq: anchor.seq }),
            t('edit.at', { score: scoreLine(before) }),
          )}
          onBack={navigation.goBack}
        />
      }
    >
      <Page>
        <RallyForm
          match={match}
          before={before}
          stored={stored}
          value={input}
          judgement={judgement}
          onChange={setInput}
        />
        {!inserting && (
          <>
            <Button
              testID="insert-rally"
              look="tinted"
              icon="add"
              label={t('edit.insertBefore')}
              onPress={() => navigation.replace('RallyEdit', { ...ref, inserting: true })}
            />
            <Button
              testID="delete-rally"
              look="dangerLink"
              icon="delete"
              label={t('edit.delete')}
              onPress={() => setAsking('delete')}
            />
          </>
        )}
      </Page>
      <FormFooter
        testID="save"
        label={t('common.save')}
        problem={!entry ? t('edit.incomplete') : isWrongServer ? t('problem.notServer') : null}
        onPress={ifSaved ? () => setAsking('save') : save}
      />
      {asking && (
        <ConsequencesDialog
          isDeleting={asking === 'delete'}
          consequences={
            asking === 'save'
              ? ifSaved
              : consequencesOf(record, played.game, withoutRally(played.rallies, anchor.id))
          }
          locked={write.isSaving || remove.isSaving}
          onConfirm={asking === 'save' ? save : () => void remove.save(ref, done)}
          onDismiss={() => setAsking(null)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

export function RallyEditScreen(props: ScreenProps<'RallyEdit'>): ReactElement {
  const { t } = useText();
  return (
    <Loaded query={useRecord(props.route.params.matchId)} title={t('edit.title')}>
      {(record) => <RallyEdit {...props} record={record} />}
    </Loaded>
  );
}
