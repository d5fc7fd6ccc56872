import { type NavigationProp, useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Notice } from '@/components/shared/Notice';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { needsHomeScreen } from '@/services/device/install';
import { matchesDueForBackup } from '@/services/reminder';

/** What keeps the matches from being lost: installing before the first, and a backup after a week. */
export function SafekeepingNotice(): ReactElement | null {
  const { t } = useText();
  const navigation = useNavigation<NavigationProp<{ Settings: undefined }>>();
  const { matches, settings } = useLibrary();
  const [now, setNow] = useState(Date.now);
  useFocusEffect(useCallback(() => setNow(Date.now()), []));
  if (matches.length === 0 && needsHomeScreen())
    return <Notice testID="home-screen-hint" icon="ios-share" text={t('safekeeping.homeScreen')} />;
  const count = matchesDueForBackup(matches, settings.lastBackupAt, now);
  if (count === 0) return null;
  return (
    <View className="pb-2">
      <Notice
        testID="backup-reminder"
        icon="save-alt"
        text={t('safekeeping.due', { count })}
        action={{
          testID: 'to-backup',
          label: t('safekeeping.backUp'),
          onPress: () => navigation.navigate('Settings'),
        }}
      />
    </View>
  );
}
