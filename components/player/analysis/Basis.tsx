import type { ReactElement } from 'react';
import { OthersMark } from '@/components/charts/Meter';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Profile } from '@/services/analysis/profile';
import { basisText, othersText, recordText } from './wording';

/** What the figures rest on, and what their mark stands for. */
export function Basis({ profile, onMatches }: { profile: Profile; onMatches: () => void }): ReactElement {
  const { t } = useText();
  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text testID="results" kind="label">
            {recordText(t, profile.record)}
          </Text>
          <Text testID="basis" aria-live="polite" kind="caption" tone="soft">
            {basisText(t, profile)}
          </Text>
        </View>
        <Button
          tight
          testID="their-matches"
          look="link"
          icon="list"
          label={t('tabs.matches')}
          onPress={onMatches}
        />
      </View>
      {profile.hasEnoughData && (
        <View className="flex-row items-center gap-1.5">
          {profile.others?.players !== 0 && <OthersMark />}
          <Text testID="others" kind="caption" tone="soft" tight whole className="flex-1">
            {othersText(t, profile)}
          </Text>
        </View>
      )}
    </View>
  );
}
