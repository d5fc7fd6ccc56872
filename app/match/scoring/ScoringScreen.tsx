import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Loaded } from '@/app/Loaded';
import type { ScreenProps } from '@/app/routes';
import { PlayCourt } from '@/components/court/PlayCourt';
import type { Projection } from '@/components/court/projection';
import { Screen } from '@/components/layout/Screen';
import { BackButton } from '@/components/layout/TitleBar';
import { GameStatus } from '@/components/match/scoring/GameStatus';
import { Scoreboard } from '@/components/match/scoring/Scoreboard';
import { ScoringBar } from '@/components/match/scoring/ScoringBar';
import { IconButton } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { MatchRecord } from '@/services/rules/model';
import {
  acceptsRallies,
  findGame,
  gameToScore,
  presentState,
  undoableRally,
} from '@/services/rules/progress';
import { EntryCover, EntryMarker, EntrySheet } from './EntryViews';
import { GameEnd } from './GameEnd';
import { ScoringMenu } from './ScoringMenu';
import { useRallyEntry } from './useRallyEntry';
import { useUndo } from './useUndo';

function Scoring({
  record,
  navigation,
  route,
}: ScreenProps<'Scoring'> & { record: MatchRecord }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useText();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // The screen stays on its game until told to move, so that no tap goes to another game unseen.
  const [openedGameId] = useState(() => gameToScore(record).game.id);
  const played = findGame(record, route.params.gameId ?? openedGameId) ?? gameToScore(record);
  const { match } = record;
  const gameId = played.game.id;
  const state = presentState(played);
  const entry = useRallyEntry(match, gameId, state);
  const undo = useUndo();

  const isOver = match.status !== 'in_progress' && !acceptsRallies(record, played);
  useEffect(() => {
    if (isOver && isFocused) navigation.replace('MatchDetail', { matchId: match.id, justFinished: true });
  }, [isOver, isFocused, navigation, match.id]);

  const goToGame = (id: string): void => navigation.setParams({ gameId: id });
  const renderMarker = (projection: Projection): ReactElement => (
    <EntryMarker entry={entry} projection={projection} />
  );
  const sideways = width > height;
  const scoreboard = <Scoreboard record={record} state={state} />;
  return (
    <>
      <EntryCover entry={entry}>
        <Screen
          header={
            <>
              <View className="flex-row items-center px-1">
                <BackButton onPress={navigation.goBack} />
                <GameStatus
                  record={record}
                  played={played}
                  onGraph={() => navigation.navigate('MatchGraph', { matchId: match.id, gameId })}
                  onGoToGame={goToGame}
                />
                {sideways && <View className="flex-[2]">{scoreboard}</View>}
                <IconButton
                  testID="menu"
                  icon="more-vert"
                  label={t('scoring.menu')}
                  onPress={() => setIsMenuOpen(true)}
                />
              </View>
              {!sideways && scoreboard}
            </>
          }
          sheet={
            isMenuOpen && <ScoringMenu match={match} gameId={gameId} onDismiss={() => setIsMenuOpen(false)} />
          }
        >
          <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
            <PlayCourt match={match} played={played} marker={renderMarker} onTap={entry.begin} />
            <ScoringBar
              beside={sideways}
              canUndo={undoableRally(played) !== undefined}
              onUndo={() => undo(played)}
              onNet={entry.beginNet}
              onPoint={entry.savePoint}
            />
          </View>
          {state.winner && !isOver && isFocused && (
            <GameEnd record={record} played={played} winner={state.winner} onGoToGame={goToGame} />
          )}
        </Screen>
      </EntryCover>
      <EntrySheet entry={entry} />
    </>
  );
}

export function ScoringScreen(props: ScreenProps<'Scoring'>): ReactElement {
  const { t } = useText();
  return (
    <Loaded query={useRecord(props.route.params.matchId)} title={t('scoring.title')}>
      {(record) => <Scoring key={record.match.id} {...props} record={record} />}
    </Loaded>
  );
}
