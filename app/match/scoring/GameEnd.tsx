import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/routes';
import { GameEndDialog } from '@/components/match/scoring/GameEndDialog';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { startNextGame } from '@/services/games';
import type { Opening, Side } from '@/services/rules/model';
import { useLiveGame } from './live-game';
import { useUndoRedo } from './useUndoRedo';

interface Props {
  winner: Side;
  /** The dialog makes way for the menu and for other screens. What was chosen in it stays. */
  isShown: boolean;
  onMenu: () => void;
}

export function GameEnd({ winner, isShown, onMenu }: Props): ReactElement | null {
  const navigation = useNavigation<ScreenProps<'Scoring'>['navigation']>();
  const { record, played } = useLiveGame();
  const { canUndo, undo } = useUndoRedo(record, played);
  const nextGame = useMatchWrite(startNextGame);
  const [nextId] = useState(() => newId());
  const [wish, setWish] = useState<Partial<Opening>>({});
  if (!isShown) return null;

  const { matchId, id: gameId } = played.game;
  const goToGame = (id: string): void => navigation.setParams({ gameId: id });
  return (
    <GameEndDialog
      record={record}
      played={played}
      winner={winner}
      wish={wish}
      locked={nextGame.isSaving}
      canUndo={canUndo}
      onWish={setWish}
      onNextGame={(opening) =>
        void nextGame.save({ matchId, gameId: nextId, ...opening }, () => goToGame(nextId))
      }
      onGoToGame={goToGame}
      onUndo={() => undo()}
      onStats={() => navigation.navigate('Interval', { matchId, gameId })}
      onGraph={() => navigation.navigate('MatchGraph', { matchId, gameId })}
      onMenu={onMenu}
      onLeave={navigation.goBack}
    />
  );
}
