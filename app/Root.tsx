import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary, Failure } from '@/components/shared/CrashBoundary';
import { DialogHost } from '@/components/ui/Dialog';
import { TapShield } from '@/components/ui/TapShield';
import { Toast } from '@/components/ui/Toast';
import { COLORS, FONTS } from '@/constants/tokens';
import { DataProvider } from '@/hooks/DataProvider';
import { type Library, useLibraryQuery } from '@/hooks/reads';
import { applyLanguage } from '@/hooks/useText';
import { useToast } from '@/hooks/useToast';
import type { Language } from '@/services/rules/model';
import { deviceStore } from '@/services/storage/device-store';
import { NamesProvider } from './NamesProvider';
import { Navigator } from './Navigator';

const FONT_FILES = {
  [FONTS.regular]: BIZUDPGothic_400Regular,
  [FONTS.bold]: BIZUDPGothic_700Bold,
  ...MaterialIcons.font,
};

function CurrentToast(): ReactElement {
  const message = useToast();
  return <Toast text={message?.text ?? null} isError={message?.isError ?? false} />;
}

const languageIn = ({ settings }: Library): Language | null => settings.language;

/** Holds back the first screen until the fonts and the stored lists are there. */
function Launch(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { data: language, error, refetch } = useLibraryQuery(languageIn);
  useLayoutEffect(() => applyLanguage(language ?? null), [language]);

  if (!hasFonts && !fontError) return null;
  if (language !== undefined)
    return (
      <NamesProvider>
        <Navigator />
      </NamesProvider>
    );
  return error && <Failure error={error} onRetry={() => void refetch()} />;
}

export function Root(): ReactElement {
  useEffect(() => void setBackgroundColorAsync(COLORS.page), []);
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <DataProvider store={deviceStore}>
          <TapShield>
            <CrashBoundary>
              <DialogHost>
                <Launch />
              </DialogHost>
            </CrashBoundary>
            <CurrentToast />
          </TapShield>
        </DataProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
