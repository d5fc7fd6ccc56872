import type { Peers } from './store';

/** A phone runs one copy of the app. */
export const peers: Peers | undefined = undefined;
