import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { ScoringScreen } from '@/app/match/scoring/ScoringScreen';
import { CrashBoundary } from '@/components/shared/CrashBoundary';
import { guardLastTap } from '@/components/ui/TapShield';
import { useColors } from '@/components/ui/theme';
import { keepOffline } from '@/services/device/install';
import { followInBrowser, stateBeforeReload } from './browser-history';
import { GRAPH_SCREENS } from './match/graph/screens';
import { MATCH_SCREENS } from './match/screens';
import { ANALYSIS_SCREENS } from './player/analysis/screens';
import { PLAYER_SCREENS } from './player/screens';
import type { Routes } from './routes';
import { Tabs } from './tabs/Tabs';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS = { ...MATCH_SCREENS, ...GRAPH_SCREENS, ...PLAYER_SCREENS, ...ANALYSIS_SCREENS };

function useNavigationTheme(): Theme {
  const { accentInk, page, surface, line, ink } = useColors();
  return {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      primary: accentInk,
      background: page,
      card: surface,
      border: line,
      text: ink,
    },
  };
}

export function Navigator(): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const theme = useNavigationTheme();
  const [initialState] = useState(stateBeforeReload);
  useEffect(() => followInBrowser(navigation), [navigation]);
  useEffect(keepOffline, []);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ beforeRemove: () => guardLastTap('uncovered') }}
        screenLayout={({ navigation, children }) => (
          <CrashBoundary onBack={navigation.goBack}>{children}</CrashBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* A thumb that slips on the court must not swipe the screen away. */}
        <Stack.Screen name="Scoring" getComponent={() => ScoringScreen} options={{ gestureEnabled: false }} />
        {Object.entries(SCREENS).map(([name, load]) => (
          <Stack.Screen key={name} name={name as keyof Routes} getComponent={load as () => ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
