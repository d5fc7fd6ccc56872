import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useNameOf } from '@/components/shared/names';
import { joined, versus } from '@/components/shared/wording';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/writes';
import { nameWithTeam } from '@/services/export/shown-names';
import { mergePlayers, previewMerge } from '@/services/merge-players';
import type { Player } from '@/services/rules/model';
import type { Navigation } from '../routes';

interface Props {
  player: Player;
  other: Player;
  onDismiss: () => void;
}

/** Says what a merge would do, or which match rules it out. After a merge it leaves the screen. */
export function MergeDialog({ player, other, onDismiss }: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const navigation = useNavigation<Navigation>();
  const { save, isSaving } = useWrite(mergePlayers);
  const [kept, setKept] = useState(player.team && !other.team ? player : other);
  const merged = kept === player ? other : player;
  const request = { keptId: kept.id, mergedId: merged.id };
  const { movedMatches, sharedMatch } = previewMerge(useLibrary().matches, request);

  function leave(one: Player): void {
    showToast(t('merge.done', { name: nameWithTeam(one) }));
    onDismiss();
    navigation.goBack();
  }

  function editMatch(matchId: string): void {
    onDismiss();
    navigation.navigate('MatchEdit', { matchId });
  }

  return sharedMatch ? (
    <Dialog
      title={t('merge.refused')}
      onDismiss={onDismiss}
      action={{
        testID: 'merge-edit-match',
        label: t('merge.editMatch'),
        onPress: () => editMatch(sharedMatch.id),
      }}
    >
      <Text>{t('merge.playedTogether', { one: nameOf(player.id), other: nameOf(other.id) })}</Text>
      <View testID="merge-shared-match" className="gap-0.5 rounded-[10px] bg-sunken px-3 py-2">
        <Text kind="label">{versus(t, sharedMatch, nameOf)}</Text>
        <Text kind="secondary" tone="soft">
          {joined(day(sharedMatch.date), sharedMatch.title)}
        </Text>
      </View>
    </Dialog>
  ) : (
    <Dialog
      title={t('merge.title')}
      locked={isSaving}
      onDismiss={onDismiss}
      action={{ label: t('merge.confirm'), onPress: () => void save(request, leave) }}
    >
      <Field label={t('merge.keep')}>
        <View role="radiogroup" aria-label={t('merge.keep')} className="gap-1.5">
          {[player, other].map((each) => (
            <Choice
              key={each.id}
              testID={`keep-${each.id}`}
              label={each.name}
              selected={each === kept}
              onPress={() => setKept(each)}
            >
              <Text kind="caption" tone="soft" tight whole className="text-center">
                {each.team || t('teams.none')}
              </Text>
            </Choice>
          ))}
        </View>
      </Field>
      <Text testID="merge-moves">
        {t('merge.moves', { count: movedMatches, kept: nameWithTeam(kept), merged: nameWithTeam(merged) })}
      </Text>
      <Text kind="secondary" tone="soft">
        {t('merge.final')}
      </Text>
    </Dialog>
  );
}
