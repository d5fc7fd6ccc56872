import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDay } from '@/services/rules/days';

const CHECK_EVERY_MS = 10_000;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The local day. It turns at midnight, also on a screen that was left open. */
export const useToday = (): string => useSyncExternalStore(watchClock, () => localDay(new Date()));
