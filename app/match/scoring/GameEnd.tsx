import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Navigation } from '@/app/routes';
import { GameEndDialog } from '@/components/match/scoring/GameEndDialog';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { startNextGame } from '@/services/games';
import type { GameRecord, MatchRecord, Side } from '@/services/rules/model';
import { useUndo } from './useUndo';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  winner: Side;
  onGoToGame: (gameId: string) => void;
}

export function GameEnd(props: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const undo = useUndo();
  const nextGame = useMatchWrite(startNextGame);
  const [nextId] = useState(() => newId());
  const { matchId, id: gameId } = props.played.game;
  return (
    <GameEndDialog
      {...props}
      locked={nextGame.isSaving}
      onNextGame={(opening) =>
        void nextGame.save({ matchId, gameId: nextId, ...opening }, () => props.onGoToGame(nextId))
      }
      onUndo={() => undo(props.played)}
      onGraph={() => navigation.navigate('MatchGraph', { matchId, gameId })}
      onPointList={() => navigation.navigate('MatchDetail', { matchId, gameId })}
      onLeave={navigation.goBack}
    />
  );
}
