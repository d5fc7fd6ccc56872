import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { nameWithTeam } from '@/services/export/shown-names';
import type { PastedLine } from '@/services/roster/pasted-list';

const LOOKS = { new: 'accent', exists: 'grey', repeated: 'grey', refused: 'lost' } as const;

/** One line of a pasted list, with what adding it would do. */
export function PastedRow({ line: { name, team, verdict, namesake } }: { line: PastedLine }): ReactElement {
  const { t } = useText();
  return (
    <View
      testID={`pasted-${verdict}`}
      accessible
      className="flex-row items-center gap-3 rounded-xl border border-line bg-surface px-4 py-2"
    >
      <View className="flex-1">
        <Text kind="label" tone={verdict === 'new' ? 'ink' : 'muted'} whole numberOfLines={2}>
          {name}
        </Text>
        <Text kind="caption" tone="muted" whole>
          {team || t('teams.none')}
        </Text>
        {namesake && (
          <Text kind="caption" tone="soft" whole numberOfLines={2}>
            {t('several.namesake', { name: nameWithTeam(namesake) })}
          </Text>
        )}
      </View>
      <Pill look={LOOKS[verdict]} label={t(`several.verdict.${verdict}`)} />
    </View>
  );
}
