import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { Loaded } from '@/app/Loaded';
import type { ScreenProps } from '@/app/routes';
import { guardLastTap } from '@/components/ui/TapShield';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useInlineToasts } from '@/hooks/useToast';
import type { MatchRecord } from '@/services/rules/model';
import { acceptsRallies, findGame, gameToScore, nearSide, presentState } from '@/services/rules/progress';
import { THIS_LAUNCH } from '../launch';
import { GameEnd } from './GameEnd';
import { LiveGame } from './live-game';
import { ScoringMenu } from './ScoringMenu';
import { ScoringPage } from './ScoringPage';
import { useRallyEntry } from './useRallyEntry';

function Scoring({
  record,
  navigation,
  route,
}: ScreenProps<'Scoring'> & { record: MatchRecord }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isFocused = useIsFocused();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // The screen stays on its game until told to move, so that no tap goes to another game unseen.
  const [openedGameId] = useState(() => gameToScore(record).game.id);
  const wanted = findGame(record, route.params.gameId ?? openedGameId);
  const played = wanted?.isCounted ? wanted : gameToScore(record);
  const { match } = record;
  const { matchId, id: gameId } = played.game;
  const state = presentState(played);
  const entry = useRallyEntry(match, gameId, state);

  const isOver = match.status !== 'in_progress' && !acceptsRallies(record, played);
  const [finishedIn] = useState(isOver ? undefined : THIS_LAUNCH);
  useEffect(() => {
    if (isOver && isFocused) navigation.popTo('MatchDetail', { matchId, gameId, finishedIn });
  }, [isOver, isFocused, navigation, matchId, gameId, finishedIn]);

  // Whichever tap leads here, or on to Match Detail, may have an Undo beneath it.
  useLayoutEffect(() => {
    if (isFocused) guardLastTap('undo');
  }, [isFocused, isOver]);

  const winner = isOver ? null : state.winner;
  useInlineToasts(isFocused && !isMenuOpen && !winner);

  const openMenu = (): void => setIsMenuOpen(true);
  return (
    <LiveGame value={{ record, played }}>
      <ScoringPage
        entry={entry}
        nearSide={nearSide(match, state)}
        menu={isMenuOpen && <ScoringMenu onDismiss={() => setIsMenuOpen(false)} />}
        onMenu={winner ? undefined : openMenu}
      />
      {winner && (
        <GameEnd key={gameId} winner={winner} isShown={isFocused && !isMenuOpen} onMenu={openMenu} />
      )}
    </LiveGame>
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
