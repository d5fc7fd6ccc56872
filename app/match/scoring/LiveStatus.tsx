import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '@/app/routes';
import { GameStatus } from '@/components/match/scoring/GameStatus';
import { PauseButton } from '@/components/match/scoring/PauseButton';
import { joined } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { useText } from '@/hooks/useText';
import { useInlineToast } from '@/hooks/useToast';
import { type GameRecord, type Side, SIDES } from '@/services/rules/model';
import { pauseBefore, pauseIn } from '@/services/rules/pauses';
import { presentState, stakesFor, unfinishedGames } from '@/services/rules/progress';
import { useLiveGame } from './live-game';
import type { RallyEntry } from './useRallyEntry';

interface Props {
  entry: RallyEntry;
  nearSide: Side;
}

/** Whether the last change turned the court, be it a rally, an Undo, an edit or a move to another game. */
function useHasTurned(nearSide: Side, played: GameRecord): boolean {
  const moment = `${played.game.id} ${played.rallies.length}`;
  const [turn, setTurn] = useState({ nearSide, moment: '' });
  if (turn.nearSide !== nearSide) setTurn({ nearSide, moment });
  else if (turn.moment && turn.moment !== moment) setTurn({ nearSide, moment: '' });
  return turn.moment === moment;
}

export function LiveStatus({ entry, nearSide }: Props): ReactElement {
  const { t } = useText();
  const { record, played } = useLiveGame();
  const message = useInlineToast();
  // An open sheet shows it itself.
  const toast = useStore(entry.sheet, ({ rallyId }) => (rallyId ? null : message));
  const pause = pauseBefore(played);
  const saysTurned = useHasTurned(nearSide, played) && (pause === null || pause === 'interval');
  const stakes = SIDES.map((side) => {
    const kind = stakesFor(record, presentState(played), side);
    return kind && t(`scoring.${kind}`, { side });
  });
  const lines = [saysTurned && t('scoring.turned'), pause ? t(`scoring.${pause}`) : joined(...stakes)];
  return (
    <GameStatus
      index={played.game.index}
      notice={lines.filter(Boolean).join('\n')}
      isMarked={saysTurned || pause !== null}
      toast={toast}
    />
  );
}

/** The clock of a pause, or else the way to another game that an edit has left unfinished. */
export function StatusLink(): ReactElement | null {
  const { t } = useText();
  const navigation = useNavigation<ScreenProps<'Scoring'>['navigation']>();
  const { record, played } = useLiveGame();
  const pause = pauseIn(record, played);
  const other = unfinishedGames(record).find((game) => game !== played)?.game;
  if (played.game.winnerSide) return null;
  if (pause && !(other && pause.kind === 'break')) {
    const open = (): void =>
      navigation.navigate('Interval', { matchId: record.match.id, gameId: pause.gameId });
    return <PauseButton endsAt={pause.endsAt} onPress={open} />;
  }
  return other ? (
    <Button
      tight
      testID="other-game"
      look="link"
      label={t('scoring.goToGame', { index: other.index })}
      onPress={() => navigation.setParams({ gameId: other.id })}
    />
  ) : null;
}
