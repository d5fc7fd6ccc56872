import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useUndo } from '@/app/match/scoring/useUndo';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { useMatchSave } from '@/hooks/writes';
import { resumeMatch } from '@/services/matches';
import type { GameRecord, MatchRecord } from '@/services/rules/model';
import { acceptsRallies, gameToScore, lastCountedGame, undoableRally } from '@/services/rules/progress';
import type { Navigation } from '../routes';

interface Props {
  record: MatchRecord;
  shown: GameRecord;
  /** Straight after match point, undo needs no confirmation. */
  justFinished: boolean;
}

/** The ways from Match Detail back into scoring, and to the match editor. */
export function MatchActions({ record, shown, justFinished }: Props): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const resume = useMatchSave(resumeMatch);
  const undo = useUndo();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: matchId, status } = record.match;
  const last = lastCountedGame(record);
  const toScore = acceptsRallies(record, shown) ? shown : gameToScore(record);

  const score = ({ game }: GameRecord): void => navigation.popTo('Scoring', { matchId, gameId: game.id });
  const undoLast = (): void => undo(last, () => score(last));
  const onResumed = (resumed: MatchRecord): void =>
    void (resumed.match.status === 'in_progress' && score(gameToScore(resumed)));
  return (
    <View className="flex-row flex-wrap gap-2">
      {status === 'abandoned' && (
        <Button
          testID="resume"
          className="grow"
          label={t('match.resume')}
          onPress={() => void resume(matchId, onResumed)}
        />
      )}
      {(status === 'in_progress' || acceptsRallies(record, toScore)) && (
        <Button
          testID="continue"
          className="grow"
          label={t('match.continue')}
          onPress={() => score(toScore)}
        />
      )}
      {status === 'completed' && undoableRally(last) && (
        <Button
          testID="undo-last"
          look="tinted"
          className="grow"
          label={t('scoring.undoLast')}
          onPress={justFinished ? undoLast : () => setIsConfirming(true)}
        />
      )}
      <Button
        testID="edit-match"
        look="tinted"
        className="grow"
        label={t('matches.edit')}
        onPress={() => navigation.navigate('MatchEdit', { matchId })}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('scoring.undoLast')}
          message={t('edit.matchReopens')}
          confirmLabel={t('scoring.undo')}
          onConfirm={undoLast}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
