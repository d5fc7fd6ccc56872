import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { GameEndDialog } from '@/components/match/GameEndDialog';
import { useNameOf } from '@/hooks/names';
import { useMatchWrite } from '@/hooks/writes';
import { startNextGame } from '@/services/games';
import type { GameRecord, MatchRecord, Side } from '@/services/rules/model';
import type { Navigation } from '../routes';
import { useUndo } from './useUndo';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  winner: Side;
  onGoToGame: (gameId: string) => void;
}

export function GameEnd(props: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const nameOf = useNameOf();
  const undo = useUndo();
  const nextGame = useMatchWrite(startNextGame);
  const [nextId] = useState(() => randomUUID());
  const { matchId, id: gameId } = props.played.game;
  return (
    <GameEndDialog
      {...props}
      nameOf={nameOf}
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
