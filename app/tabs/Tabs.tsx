import {
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/shared/CrashBoundary';
import { fontFor } from '@/components/ui/fonts';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { lightTap } from '@/services/device/haptics';
import { MatchesTab } from './MatchesTab';
import { PlayersTab } from './PlayersTab';
import { SettingsTab } from './SettingsTab';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 56;

/** The navigator's own button redraws and animates on each press. */
const tabButton = ({ onPress, children, ...props }: BottomTabBarButtonProps): ReactElement => (
  <Tappable
    repeats
    testID={props.testID}
    role={props.role}
    aria-label={props['aria-label']}
    aria-selected={props['aria-selected']}
    className="flex-1 items-center justify-center"
    onPress={onPress as () => void}
  >
    {children}
  </Tappable>
);

export function Tabs(): ReactElement {
  const { t } = useText();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const options = (tab: 'matches' | 'players' | 'settings', icon: IconName): BottomTabNavigationOptions => ({
    title: t(`tabs.${tab}`),
    tabBarAccessibilityLabel: t(`tabs.${tab}`),
    tabBarButtonTestID: `tab-${tab}`,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={26} tone={focused ? 'accent' : 'muted'} />,
  });
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: lightTap }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarButton: tabButton,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.accentInk,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: fontFor(t('tabs.matches'), 'bold'),
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Matches" component={MatchesTab} options={options('matches', 'scoreboard')} />
      <Tab.Screen name="Players" getComponent={() => PlayersTab} options={options('players', 'person')} />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsTab}
        options={options('settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
