import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { SaveFooter } from '@/components/match/SaveFooter';
import { ScoreField } from '@/components/match/ScoreField';
import { readScore } from '@/components/match/scoring/typed-score';
import { useNameOf } from '@/components/shared/names';
import { joined, scoreLine } from '@/components/shared/wording';
import { MenuItem } from '@/components/ui/MenuItem';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { consequencesOfRallies } from '@/services/rules/consequences';
import { withScoreReached } from '@/services/rules/corrections';
import { stateBefore } from '@/services/rules/progress';
import { scoreProblem } from '@/services/rules/scores';
import { bySide, scoreOf } from '@/services/rules/sides';
import { correctScore } from '@/services/score-correction';
import { useLeaveGuard } from '../useLeaveGuard';
import { ServiceDialog } from './scoring/ServiceDialog';
import { StepActions, type StepProps } from './StepActions';

/** A Set score has no rallies to edit one by one: it has the score reached, and the service after it. */
export function SetScoreEdit(props: StepProps): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const navigation = useNavigation();
  const write = useMatchWrite(correctScore);
  const { record, played, step } = props;
  const { match } = record;
  const { id: rallyId, gameId } = step.last;
  const from = stateBefore(played, step.rallies[0].seq - 1);
  const reached = stateBefore(played, step.last.seq);
  const [typed, setTyped] = useState(() => bySide((side) => String(scoreOf(reached, side))));
  const [isServiceOpen, setIsServiceOpen] = useState(false);

  const score = readScore(typed);
  const isChanged = scoreLine(score) !== scoreLine(reached);
  const problem = isChanged ? scoreProblem(match, from, score) : null;
  const guard = useLeaveGuard(isChanged);
  const leave = (): void => guard.leave(navigation.goBack);
  return (
    <Screen
      header={
        <TitleBar
          title={t('setScore.title')}
          subtitle={joined(
            t('match.game', { index: played.game.index }),
            t('edit.at', { score: scoreLine(from) }),
          )}
          onBack={navigation.goBack}
        />
      }
    >
      <Page>
        <Card>
          <ScoreField
            testID="reached"
            label={t('edit.reached')}
            value={typed}
            problem={problem}
            onChange={setTyped}
          />
        </Card>
        <Card>
          {!reached.winner && (
            <MenuItem
              testID="edit-service"
              icon="sports-tennis"
              label={t('service.title')}
              hint={t('service.now', {
                score: scoreLine(reached),
                server: nameOf(reached.serverId),
                receiver: nameOf(reached.receiverId),
              })}
              onPress={() => setIsServiceOpen(true)}
            />
          )}
          <StepActions {...props} onDeleted={leave} />
        </Card>
      </Page>
      <SaveFooter
        problem={problem && t('edit.needScore')}
        isSaving={write.isSaving}
        foresee={() =>
          isChanged
            ? consequencesOfRallies(record, gameId, withScoreReached(match, played, step, score, newId))
            : null
        }
        onSave={
          isChanged
            ? () => void write.save({ matchId: match.id, gameId, rallyId, score, newId }, leave)
            : leave
        }
      />
      {isServiceOpen && (
        <ServiceDialog
          record={record}
          played={played}
          rallyId={rallyId}
          onDismiss={() => setIsServiceOpen(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
