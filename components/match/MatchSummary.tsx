import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { SideBadge } from '@/components/shared/SideBadge';
import { joined, scoreLine } from '@/components/shared/wording';
import { Choices } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type GameRecord, type MatchRecord, SIDES } from '@/services/rules/model';
import { CAP_CHOICES } from '@/services/rules/play';
import { SideLine } from './SideLine';
import { StatusBadge } from './StatusBadge';

interface Props {
  record: MatchRecord;
  /** The games to switch between. */
  games: GameRecord[];
  gameId: string;
  onGame: (gameId: string) => void;
  onNote: () => void;
}

function GameScore({ game, isCounted }: Pick<GameRecord, 'game' | 'isCounted'>): ReactElement {
  const { t } = useText();
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <Text testID={`game-score-${game.index}`} kind="secondary" tight whole>
        {scoreLine(game)}
      </Text>
      {(!isCounted || !game.winnerSide) && (
        <Text kind="fine" tone="soft" tight whole>
          {t(isCounted ? 'match.unfinished' : 'rally.notCounted')}
        </Text>
      )}
    </View>
  );
}

/** The sides and the result, over the game switcher and the note. */
export function MatchSummary({ record, games, gameId, onGame, onNote }: Props): ReactElement {
  const { t } = useText();
  const { match } = record;
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text kind="caption" tone="muted" className="flex-1">
            {joined(
              t(`format.${match.format}`),
              t('setup.pointsOption', { points: match.pointsPerGame }),
              match.cap !== CAP_CHOICES[match.pointsPerGame][0] && t('match.cap', { cap: match.cap }),
              t(`setup.bestOf${match.bestOf}`),
            )}
          </Text>
          <StatusBadge match={match} />
        </View>
        {SIDES.map((side) => (
          <SideLine
            key={side}
            match={match}
            side={side}
            leading={<SideBadge side={side} />}
            winnerTestID="winner"
          >
            {games.length > 0 && (
              <Text kind="section" tight whole className="min-w-5 text-right">
                {record.gamesWon[side]}
              </Text>
            )}
          </SideLine>
        ))}
      </View>
      {games.length === 1 && (
        <View className="flex-row items-center justify-between gap-2 border-t border-line pt-2">
          <Text kind="label" tight whole>
            {t('match.game', { index: games[0].game.index })}
          </Text>
          <GameScore {...games[0]} />
        </View>
      )}
      {games.length > 1 && (
        <Choices
          label={t('match.games')}
          value={gameId}
          onChange={onGame}
          options={games.map(({ game, isCounted }) => ({
            value: game.id,
            label: t('match.game', { index: game.index }),
            testID: `game-${game.index}`,
            detail: <GameScore game={game} isCounted={isCounted} />,
          }))}
        />
      )}
      {match.note ? (
        <Tappable
          testID="note"
          aria-label={`${t('note.title')}: ${match.note}`}
          className="-my-1.5 min-h-11 flex-row items-center gap-2"
          onPress={onNote}
        >
          <Icon name="notes" size={18} tone="muted" />
          <Text kind="secondary" tone="soft" numberOfLines={2} className="flex-1">
            {match.note}
          </Text>
        </Tappable>
      ) : null}
    </Card>
  );
}
