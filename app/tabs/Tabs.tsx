import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/shared/CrashBoundary';
import { Icon, type IconName } from '@/components/ui/Icon';
import { COLORS, FONTS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { lightTap } from '@/services/device/haptics';
import { MatchesTab } from './MatchesTab';
import { PlayersTab } from './PlayersTab';
import { SettingsTab } from './SettingsTab';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 56;

export function Tabs(): ReactElement {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const options = (tab: 'matches' | 'players' | 'settings', icon: IconName): BottomTabNavigationOptions => ({
    title: t(`tabs.${tab}`),
    tabBarAccessibilityLabel: t(`tabs.${tab}`),
    tabBarButtonTestID: `tab-${tab}`,
    tabBarIcon: ({ color }) => <Icon name={icon} size={26} color={color} />,
  });
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: lightTap }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.teal[600],
        tabBarInactiveTintColor: COLORS.muted,
        tabBarLabelStyle: { fontFamily: FONTS.bold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Matches" component={MatchesTab} options={options('matches', 'scoreboard')} />
      <Tab.Screen name="Players" component={PlayersTab} options={options('players', 'person')} />
      <Tab.Screen name="Settings" component={SettingsTab} options={options('settings', 'settings')} />
    </Tab.Navigator>
  );
}
