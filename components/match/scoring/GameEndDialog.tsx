import { type ReactElement, useState } from 'react';
import { useNameOf } from '@/components/shared/names';
import { scoreLine, sideNames } from '@/components/shared/wording';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { GameRecord, MatchRecord, Opening, Side } from '@/services/rules/model';
import { openingAmong } from '@/services/rules/play';
import { nextGameServer, undoableRally, unfinishedGames } from '@/services/rules/progress';
import { playersOn } from '@/services/rules/sides';
import { OpeningPicker } from './OpeningPicker';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  winner: Side;
  locked: boolean;
  onNextGame: (opening: Opening) => void;
  onGoToGame: (gameId: string) => void;
  onUndo: () => void;
  onGraph: () => void;
  onPointList: () => void;
  onLeave: () => void;
}

export function GameEndDialog({ record, played, winner, locked, ...on }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { match } = record;
  const [wish, setWish] = useState<Partial<Opening>>({});
  const servingSide = nextGameServer(record);
  const servers = servingSide ? playersOn(match, servingSide) : [];
  const opening = openingAmong(match, servers, wish);
  const unfinished = unfinishedGames(record).at(-1)?.game;
  const goOn: ButtonProps | undefined = unfinished && {
    label: t('scoring.goToGame', { index: unfinished.index }),
    onPress: () => on.onGoToGame(unfinished.id),
  };
  return (
    <Dialog
      insists
      locked={locked}
      title={t('scoring.gameWon', { index: played.game.index, side: winner })}
      onDismiss={on.onLeave}
      secondary={{
        testID: 'undo-last',
        label: t('scoring.undoLast'),
        disabled: !undoableRally(played),
        onPress: on.onUndo,
      }}
      action={
        servingSide
          ? { testID: 'next-game', label: t('scoring.nextGame'), onPress: () => on.onNextGame(opening) }
          : goOn
      }
    >
      <Text testID="game-result" kind="score" tone={winner} className="text-center">
        {scoreLine(played.game)}
      </Text>
      <Text kind="label" tone={winner} numberOfLines={2} className="-mt-3 text-center">
        {sideNames(match, winner, nameOf)}
      </Text>
      {servingSide && (
        <OpeningPicker
          lineup={match}
          servers={servers}
          opening={opening}
          onChange={(change) => setWish({ ...wish, ...change })}
        />
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button testID="game-end-graph" look="link" label={t('graph.short')} onPress={on.onGraph} />
        <Button look="link" label={t('scoring.pointList')} onPress={on.onPointList} />
        {servingSide && goOn && <Button look="link" {...goOn} />}
        <Button testID="leave" look="link" label={t('scoring.leave')} onPress={on.onLeave} />
      </View>
    </Dialog>
  );
}
