import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { joined, scoreLine, sideNames } from '@/components/shared/wording';
import { Choices } from '@/components/ui/Choice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type MatchRecord, SIDES } from '@/services/rules/model';
import { StatusBadge } from './MatchRow';

interface Props {
  record: MatchRecord;
  gameId: string;
  onGame: (gameId: string) => void;
}

/** The sides and the result, over the game switcher. */
export function MatchSummary({ record, gameId, onGame }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { match } = record;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text kind="caption" tone="muted" className="flex-1">
          {joined(
            t(`format.${match.format}`),
            t('setup.pointsOption', { points: match.pointsPerGame }),
            t(`setup.bestOf${match.bestOf}`),
          )}
        </Text>
        <StatusBadge status={match.status} />
      </View>
      {SIDES.map((side) => (
        <View key={side} className="flex-row items-center gap-2">
          <SideBadge side={side} />
          <Text kind="row" className="flex-1">
            {sideNames(match, side, nameOf)}
          </Text>
          {match.winnerSide === side && <Pill look="won" label={t('match.winner')} />}
          <Text kind="dialog">{record.gamesWon[side]}</Text>
        </View>
      ))}
      <Choices
        label={t('match.games')}
        value={gameId}
        onChange={onGame}
        options={record.games.map(({ game, isCounted }) => ({
          value: game.id,
          label: t('match.game', { index: game.index }),
          testID: `game-${game.index}`,
          detail: (
            <>
              <Text testID={`game-score-${game.index}`} kind="secondary" tight className="text-center">
                {scoreLine(game)}
              </Text>
              {(!isCounted || !game.winnerSide) && (
                <Text kind="fine" tone="soft" tight className="text-center">
                  {t(isCounted ? 'match.unfinished' : 'rally.notCounted')}
                </Text>
              )}
            </>
          ),
        }))}
      />
    </Card>
  );
}
