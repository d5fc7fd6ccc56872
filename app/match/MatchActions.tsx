import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { RemoveStepDialog } from '@/components/match/RemoveStepDialog';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { useMatchSave } from '@/hooks/writes';
import { resumeMatch } from '@/services/matches';
import type { GameRecord, MatchRecord } from '@/services/rules/model';
import { acceptsRallies, gameToScore } from '@/services/rules/progress';
import { undoableStep } from '@/services/rules/steps';
import type { Navigation } from '../routes';
import { useUndoRedo } from './scoring/useUndoRedo';

interface Props {
  record: MatchRecord;
  shown: GameRecord;
  /** Straight after the match's end, taking it back needs no confirmation. */
  justFinished: boolean;
}

/** The ways from Match Detail back into scoring, and to the match editor. */
export function MatchActions({ record, shown, justFinished }: Props): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const resume = useMatchSave(resumeMatch);
  const { undo, canRedo, redo } = useUndoRedo(record, shown);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: matchId, status, ending } = record.match;
  const toScore = acceptsRallies(record, shown) ? shown : gameToScore(record);
  const step = status === 'completed' && !ending ? undoableStep(shown) : undefined;
  const undoLabel = t(step?.last.filled ? 'match.undoSetScore' : 'scoring.undoLast');

  const score = ({ game }: GameRecord): void => navigation.popTo('Scoring', { matchId, gameId: game.id });
  function onResumed(resumed: MatchRecord): void {
    if (resumed.match.status === 'in_progress') score(gameToScore(resumed));
  }
  function takeBack(): void {
    setIsConfirming(false);
    undo(ending ? onResumed : () => score(shown));
  }
  const askToTakeBack = justFinished ? takeBack : () => setIsConfirming(true);
  const confirmation = { onConfirm: takeBack, onDismiss: () => setIsConfirming(false) };

  const main = (testID: string, label: string, onPress: () => void): ReactElement => (
    <Button tight testID={testID} label={label} className="my-1.5 grow" onPress={onPress} />
  );
  const quiet = (testID: string, label: string, icon: IconName, onPress: () => void): ReactElement => (
    <Button tight testID={testID} label={label} look="link" icon={icon} onPress={onPress} />
  );
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
      {status === 'abandoned' && main('resume', t('match.resume'), () => void resume(matchId, onResumed))}
      {ending && quiet('resume', t('match.resume'), 'play-arrow', askToTakeBack)}
      {(status === 'in_progress' || acceptsRallies(record, toScore)) &&
        main('continue', t('match.continue'), () => score(toScore))}
      {step && quiet('undo-last', undoLabel, 'undo', askToTakeBack)}
      {canRedo && quiet('redo', t('scoring.redo'), 'redo', redo)}
      {quiet('edit-match', t('matches.edit'), 'edit', () => navigation.navigate('MatchEdit', { matchId }))}
      {isConfirming && step && (
        <RemoveStepDialog
          {...confirmation}
          record={record}
          played={shown}
          step={step}
          title={undoLabel}
          label={t('scoring.undo')}
        />
      )}
      {isConfirming && ending && (
        <ConfirmDialog
          {...confirmation}
          look="solid"
          title={t('match.resumeTitle')}
          message={t('match.resumeMessage', { ending: t(`endingKind.${ending.kind}`) })}
          confirmLabel={t('match.resume')}
        />
      )}
    </View>
  );
}
