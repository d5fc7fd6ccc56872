import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

/** In characters. A built app raises Android's limit beyond what the match list can name; Expo Go cannot. */
export const QUOTA = Platform.OS === 'android' && isRunningInExpoGo() ? 5_000_000 : Infinity;
