import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

/** A phone starts at the match list, and its navigator hears the back button itself. */
export const stateBeforeReload = (): InitialState | undefined => undefined;

export const followInBrowser = (_navigation: NavigationContainerRef<Routes>): (() => void) | undefined =>
  undefined;
