import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, Failure } from '@/components/shared/CrashBoundary';
import { DialogHost } from '@/components/ui/Dialog';
import { DoubleTapShield } from '@/components/ui/TapShield';
import { useColors, useTheme } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/Toast';
import { DataProvider } from '@/hooks/DataProvider';
import { type Library, useLibraryQuery } from '@/hooks/reads';
import { applyLanguage } from '@/hooks/useText';
import { useToast } from '@/hooks/useToast';
import { ignoredBuzz } from '@/services/device/haptics';
import type { Settings } from '@/services/rules/model';
import { deviceStore } from '@/services/storage/device-store';
import { NamesProvider } from './NamesProvider';
import { Navigator } from './Navigator';
import { useAppFonts } from './useAppFonts';

// Left alone, the splash goes as soon as the still empty root is drawn.
void preventAutoHideAsync();

function Toasts({ children }: { children: ReactNode }): ReactElement {
  return <ToastHost message={useToast()}>{children}</ToastHost>;
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useColors().scheme === 'dark' ? 'light' : 'dark'} />;
}

const lookOf = ({ settings: { language, theme } }: Library): Pick<Settings, 'language' | 'theme'> => ({
  language,
  theme,
});

/** Holds back the first screen until the fonts and the stored lists are there. */
function Launch(): ReactElement | null {
  const hasFonts = useAppFonts();
  const { data: look, error, refetch } = useLibraryQuery(lookOf);
  const language = look?.language ?? null;
  useLayoutEffect(() => applyLanguage(language), [language]);
  useTheme(look?.theme ?? 'system');

  const isReady = hasFonts && Boolean(look ?? error);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (!look) return <Failure error={error} onRetry={() => void refetch()} />;
  return <Navigator />;
}

export function Root(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemedStatusBar />
        <DataProvider store={deviceStore}>
          <Toasts>
            <CrashBoundary onCrash={hideSplash}>
              <NamesProvider>
                <DialogHost>
                  <Launch />
                </DialogHost>
              </NamesProvider>
            </CrashBoundary>
          </Toasts>
          <DoubleTapShield onIgnored={ignoredBuzz} />
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
