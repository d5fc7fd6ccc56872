import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { RallyForm } from '@/components/match/RallyForm';
import { SaveFooter } from '@/components/match/SaveFooter';
import { entryOfInput, inputOf } from '@/components/match/scoring/draft';
import { joined, scoreLine } from '@/components/shared/wording';
import { useLibrary, useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { addRally, editRally } from '@/services/rallies';
import { consequencesOfRallies } from '@/services/rules/consequences';
import { withRally } from '@/services/rules/corrections';
import { judgeEdit, mayServe } from '@/services/rules/judge';
import type { MatchRecord } from '@/services/rules/model';
import { findGame, stateBefore } from '@/services/rules/progress';
import { stepWith } from '@/services/rules/steps';
import { Loaded } from '../Loaded';
import type { Navigation, Routes, ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { Gone } from './Gone';
import { SetScoreEdit } from './SetScoreEdit';
import { StepActions, type StepProps } from './StepActions';

function RallyEdit({ inserting, ...props }: StepProps & { inserting?: boolean }): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const { settings } = useLibrary();
  const { record, played, step } = props;
  const { match } = record;
  const [anchor] = step.rallies;
  const stored = inserting ? undefined : anchor;
  const [rallyId] = useState(() => stored?.id ?? newId());
  const [initial] = useState(() => inputOf(stored));
  const [input, setInput] = useState(initial);
  const write = useMatchWrite(inserting ? addRally : editRally);
  const guard = useLeaveGuard(input !== initial);

  const target = { matchId: match.id, gameId: played.game.id, rallyId };
  const position = anchor.seq - 1;
  const before = stateBefore(played, position);
  const entry = entryOfInput(match, input);
  const judgement = entry && judgeEdit(match, before, stored, entry);
  const isWrongServer =
    judgement?.call.shotType === 'serve' && !mayServe(before, judgement.call.hitterId, stored);

  /** Back to the court, or to the point list with the saved rally selected. */
  function showSaved(): void {
    if (navigation.getState().routes.at(-2)?.name === 'MatchDetail') navigation.popTo('MatchDetail', target);
    else navigation.goBack();
  }
  function save(): void {
    if (entry)
      void write.save({ ...target, entry, ...(inserting && { beforeId: anchor.id }) }, () =>
        guard.leave(showSaved),
      );
  }
  const rally = judgement && { ...judgement.call, id: rallyId, createdAt: anchor.createdAt };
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
          sideView={settings.sideView}
          value={input}
          judgement={judgement}
          onChange={setInput}
        />
        {!inserting && (
          <Card>
            <StepActions {...props} onDeleted={() => guard.leave(navigation.goBack)} />
          </Card>
        )}
      </Page>
      <SaveFooter
        problem={!entry ? t('edit.incomplete') : isWrongServer ? t('problem.notServer') : null}
        isSaving={write.isSaving}
        foresee={() =>
          rally && consequencesOfRallies(record, target.gameId, withRally(played.rallies, rally, position))
        }
        onSave={save}
      />
      {guard.dialog}
    </Screen>
  );
}

function StepEdit({
  record,
  gameId,
  rallyId,
  inserting,
}: Routes['RallyEdit'] & { record: MatchRecord }): ReactElement {
  const { t } = useText();
  const played = findGame(record, gameId);
  // Held from the start, so that the form stands still while the screen closes after a delete.
  const [step] = useState(() => played && stepWith(played, rallyId));
  if (!played || !step) return <Gone title={t('edit.title')} />;
  const props = { record, played, step };
  return step.last.filled && !inserting ? (
    <SetScoreEdit {...props} />
  ) : (
    <RallyEdit {...props} inserting={inserting} />
  );
}

export function RallyEditScreen({ route: { params } }: ScreenProps<'RallyEdit'>): ReactElement {
  const { t } = useText();
  return (
    <Loaded query={useRecord(params.matchId)} title={t('edit.title')}>
      {(record) => <StepEdit {...params} record={record} />}
    </Loaded>
  );
}
