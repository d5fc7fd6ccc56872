import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { CardRow } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { joined } from '@/components/shared/wording';
import { IconButton } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Player } from '@/services/rules/model';
import type { Navigation } from '../routes';

interface Props {
  player: Player;
  matchCount: number;
  isNew: boolean;
  onEdit: (playerId: string) => void;
}

export const ListedPlayer = memo(function ListedPlayer({
  player,
  matchCount,
  isNew,
  onEdit,
}: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const navigation = useNavigation<Navigation>();
  return (
    <View className="relative justify-center">
      <CardRow
        isName
        testID={`player-${player.id}`}
        title={player.name}
        subtitle={joined(
          player.team,
          matchCount ? t('count.matches', { count: matchCount }) : t('players.notPlayed'),
        )}
        trailing={
          <View className="pr-7">{isNew && <Pill look="accent" label={t('players.justAdded')} />}</View>
        }
        onPress={() => navigation.navigate('PlayerAnalysis', { playerId: player.id })}
      />
      {/* Beside the row, not in it: a button inside a button is out of a screen reader's reach. */}
      <View className="absolute right-1">
        <IconButton
          testID={`edit-player-${player.id}`}
          icon="edit"
          tone="muted"
          label={t('players.editNamed', { name: nameOf(player.id) })}
          onPress={() => onEdit(player.id)}
        />
      </View>
    </View>
  );
});
