import { useFonts } from 'expo-font';
import { JAPANESE_FILES, SMALL_FILES } from './font-files';

// A phone has its fonts at hand, and would not redraw text when one arrived late.
const AWAITED_FILES = { ...SMALL_FILES, ...JAPANESE_FILES };

/** Whether the first screen can be drawn. If a font fails, the system's stands in. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(AWAITED_FILES);
  return isLoaded || error !== null;
}
