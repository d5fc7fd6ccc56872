import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { RemoveStepDialog } from '@/components/match/RemoveStepDialog';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button, type ButtonProps } from '@/components/ui/Button';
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

  const action = (
    testID: string,
    label: string,
    look: ButtonProps['look'],
    onPress: () => void,
  ): ReactElement => (
    <Button tight testID={testID} label={label} look={look} className="grow" onPress={onPress} />
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      {status === 'abandoned' &&
        action('resume', t('match.resume'), 'solid', () => void resume(matchId, onResumed))}
      {ending && action('resume', t('match.resume'), 'tinted', askToTakeBack)}
      {(status === 'in_progress' || acceptsRallies(record, toScore)) &&
        action('continue', t('match.continue'), 'solid', () => score(toScore))}
      {step && action('undo-last', undoLabel, 'tinted', askToTakeBack)}
      {canRedo && action('redo', t('scoring.redo'), 'tinted', redo)}
      {action('edit-match', t('matches.edit'), 'tinted', () => navigation.navigate('MatchEdit', { matchId }))}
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
          title={t('match.resumeTitle')}
          message={t('match.resumeMessage', { ending: t(`endingKind.${ending.kind}`) })}
          confirmLabel={t('match.resume')}
        />
      )}
    </View>
  );
}
