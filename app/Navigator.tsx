import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CrashBoundary } from '@/components/shared/CrashBoundary';
import { COLORS } from '@/constants/tokens';
import { MatchDetailScreen } from './match/MatchDetailScreen';
import { MatchEditScreen } from './match/MatchEditScreen';
import { MatchGraphScreen } from './match/MatchGraphScreen';
import { NewMatchScreen } from './match/NewMatchScreen';
import { RallyEditScreen } from './match/RallyEditScreen';
import { ScoringScreen } from './match/ScoringScreen';
import { CompareZonesScreen } from './player/CompareZonesScreen';
import { PlayerAnalysisScreen } from './player/PlayerAnalysisScreen';
import { PlayerMatchesScreen } from './player/PlayerMatchesScreen';
import type { Routes } from './routes';
import { Tabs } from './tabs/Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.teal[600],
    background: COLORS.page,
    border: COLORS.line,
    text: COLORS.ink,
  },
};

export function Navigator(): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => (
          <CrashBoundary onBack={navigation.goBack}>{children}</CrashBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NewMatch" component={NewMatchScreen} />
        {/* A thumb that slips on the court must not swipe the screen away. */}
        <Stack.Screen name="Scoring" component={ScoringScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
        <Stack.Screen name="MatchEdit" component={MatchEditScreen} />
        <Stack.Screen name="MatchGraph" component={MatchGraphScreen} />
        <Stack.Screen name="RallyEdit" component={RallyEditScreen} />
        <Stack.Screen name="PlayerAnalysis" component={PlayerAnalysisScreen} />
        <Stack.Screen name="PlayerMatches" component={PlayerMatchesScreen} />
        <Stack.Screen name="CompareZones" component={CompareZonesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
