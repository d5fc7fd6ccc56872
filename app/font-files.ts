import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import { JAPANESE_FONTS, LATIN_FONTS } from '@/constants/type';

export const SMALL_FILES = {
  [LATIN_FONTS.regular]: HankenGrotesk_400Regular,
  [LATIN_FONTS.bold]: HankenGrotesk_700Bold,
  ...MaterialIcons.font,
};

export const JAPANESE_FILES = {
  [JAPANESE_FONTS.regular]: BIZUDPGothic_400Regular,
  [JAPANESE_FONTS.bold]: BIZUDPGothic_700Bold,
};
