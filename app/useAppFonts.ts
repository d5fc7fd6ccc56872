import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { JAPANESE_FONTS, LATIN_FONTS } from '@/constants/type';

const SMALL_FILES = {
  [LATIN_FONTS.regular]: HankenGrotesk_400Regular,
  [LATIN_FONTS.bold]: HankenGrotesk_700Bold,
  ...MaterialIcons.font,
};

const JAPANESE_FILES = {
  [JAPANESE_FONTS.regular]: BIZUDPGothic_400Regular,
  [JAPANESE_FONTS.bold]: BIZUDPGothic_700Bold,
};

// These are megabytes. Only declared, they are fetched when a character needs them, and swapped in.
// On the web an imported file is its address.
if (Platform.OS === 'web')
  for (const [family, address] of Object.entries(JAPANESE_FILES))
    document.fonts.add(
      new FontFace(family, `url("${address}")`, {
        display: 'swap',
        unicodeRange: 'U+2460-25FF, U+2E80-FFEF, U+20000-3FFFF',
      }),
    );

// A phone has its fonts at hand, and would not redraw text when one arrived late.
const AWAITED_FILES = Platform.OS === 'web' ? SMALL_FILES : { ...SMALL_FILES, ...JAPANESE_FILES };

/** Whether the first screen can be drawn. If a font fails, the system's stands in. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(AWAITED_FILES);
  return isLoaded || error !== null;
}
