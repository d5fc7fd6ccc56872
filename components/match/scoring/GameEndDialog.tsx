import { type ReactElement, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { scoreLine } from '@/components/shared/wording';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { guardLastTap } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { GameRecord, MatchRecord, Opening, Side } from '@/services/rules/model';
import { pauseIn } from '@/services/rules/pauses';
import { openingAmong } from '@/services/rules/play';
import { nextGameServer, unfinishedGames } from '@/services/rules/progress';
import { playersOn } from '@/services/rules/sides';
import { OpeningPicker } from './OpeningPicker';
import { PauseButton } from './PauseButton';
import { SidePlayers } from './SidePlayers';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  winner: Side;
  /** What the scorer has chosen of the next game's opening. */
  wish: Partial<Opening>;
  locked: boolean;
  canUndo: boolean;
  onWish: (wish: Partial<Opening>) => void;
  onNextGame: (opening: Opening) => void;
  onGoToGame: (gameId: string) => void;
  onUndo: () => void;
  onStats: () => void;
  onGraph: () => void;
  onMenu: () => void;
  onLeave: () => void;
}

export function GameEndDialog({ record, played, winner, wish, locked, canUndo, ...on }: Props): ReactElement {
  const { t } = useText();
  const { width, height } = useWindowDimensions();
  useLayoutEffect(() => guardLastTap('undo'), []);

  const { match } = record;
  const servingSide = nextGameServer(record);
  const servers = servingSide ? playersOn(match, servingSide) : [];
  const opening = openingAmong(match, servers, wish);
  const pause = pauseIn(record, played);
  const unfinished = unfinishedGames(record).at(-1)?.game;
  const goOn: ButtonProps | undefined = unfinished && {
    label: t('scoring.goToGame', { index: unfinished.index }),
    onPress: () => on.onGoToGame(unfinished.id),
  };
  const links = (
    <View className="shrink flex-row flex-wrap justify-center">
      <Button tight testID="game-end-graph" look="link" label={t('graph.short')} onPress={on.onGraph} />
      <Button tight testID="menu" look="link" label={t('common.menu')} onPress={on.onMenu} />
      {servingSide && goOn && <Button tight look="link" {...goOn} />}
      <Button tight testID="leave" look="link" label={t('scoring.leave')} onPress={on.onLeave} />
    </View>
  );
  // A phone on its side has room for two rows, and the choices need one.
  const isWide = width > height;
  return (
    <Dialog
      insists
      locked={locked}
      title={t('scoring.gameWon', { index: played.game.index, side: winner })}
      onDismiss={on.onLeave}
      secondary={{
        testID: 'undo-last',
        guard: 'undo',
        label: t(played.rallies.at(-1)?.filled ? 'match.undoSetScore' : 'scoring.undoLast'),
        disabled: !canUndo,
        onPress: on.onUndo,
      }}
      action={
        servingSide
          ? { testID: 'next-game', label: t('scoring.nextGame'), onPress: () => on.onNextGame(opening) }
          : goOn
      }
    >
      <View className="flex-row items-center justify-between gap-2">
        <View className={isWide ? '' : 'flex-1'}>
          <Text testID="game-result" kind="score" tone={winner} maxFontSizeMultiplier={1} whole>
            {scoreLine(played.game)}
          </Text>
          {!isWide && <SidePlayers lineup={match} side={winner} />}
        </View>
        {pause && <PauseButton endsAt={pause.endsAt} onPress={on.onStats} />}
        {isWide && links}
      </View>
      {servingSide && (
        <OpeningPicker
          lineup={match}
          servers={servers}
          opening={opening}
          onChange={(change) => on.onWish({ ...wish, ...change })}
        />
      )}
      {!isWide && links}
    </Dialog>
  );
}
