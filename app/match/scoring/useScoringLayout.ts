import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Library, useLibraryQuery } from '@/hooks/reads';

interface ScoringLayout {
  /** Of the window, clear of the system's bars. */
  width: number;
  height: number;
  /** The keys stand beside the court. */
  isWide: boolean;
  /** The court lies on its side. */
  sideways: boolean;
  /** There is room for it to stand upright, so the scorer may choose. */
  canStand: boolean;
}

// The status, the scores, the last rallies and the keys, above and below the court.
const AROUND_COURT = 218;

const sideViewIn = ({ settings }: Library): boolean => settings.sideView;

/** The one answer to how the court lies, for the court, the scores above it and the sheet. */
export function useScoringLayout(): ScoringLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const wantsSideView = useLibraryQuery(sideViewIn).data ?? false;
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const canStand = height - AROUND_COURT >= width;
  return {
    width,
    height,
    isWide: window.width > window.height,
    sideways: wantsSideView || !canStand,
    canStand,
  };
}
