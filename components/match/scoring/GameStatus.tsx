import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type GameRecord, type MatchRecord, SIDES } from '@/services/rules/model';
import { pauseBefore, presentState, stakesFor, unfinishedGames } from '@/services/rules/progress';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  onGraph: () => void;
  onGoToGame: (gameId: string) => void;
}

/** The game's number and what is going on in it. Its height is fixed, so the court never moves. */
export function GameStatus({ record, played, onGraph, onGoToGame }: Props): ReactElement {
  const { t } = useText();
  const pause = pauseBefore(played);
  const stakes = SIDES.flatMap((side) => {
    const kind = stakesFor(record, presentState(played), side);
    return kind ? [t(`scoring.${kind}`, { side })] : [];
  });
  const other = unfinishedGames(record).find((game) => game !== played);
  const news = pause ? t(`scoring.${pause}`) : stakes.join(' · ');
  const isInterval = presentState(played).atInterval;
  return (
    <View className={`h-12 flex-1 flex-row items-center rounded-lg pl-2 ${pause ? 'bg-notice' : ''}`}>
      <View className="flex-1">
        <Text role="heading" kind={news ? 'tag' : 'section'} tight numberOfLines={1}>
          {t('match.game', { index: played.game.index })}
        </Text>
        {news ? (
          <Text
            testID="notice"
            role="alert"
            kind={news.length > 20 ? 'tag' : 'label'}
            tone={pause ? 'ink' : 'danger'}
            maxFontSizeMultiplier={1}
            numberOfLines={2}
          >
            {news}
          </Text>
        ) : null}
      </View>
      {isInterval && (
        <Button tight testID="interval-graph" look="link" label={t('graph.short')} onPress={onGraph} />
      )}
      {!isInterval && other && (
        <Button
          tight
          testID="other-game"
          look="link"
          label={t('scoring.goToGame', { index: other.game.index })}
          onPress={() => onGoToGame(other.game.id)}
        />
      )}
    </View>
  );
}
