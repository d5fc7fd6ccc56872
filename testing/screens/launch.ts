import type { Tour } from './tour';

export const launch: Tour[] = [
  { stored: async () => new Map(), stops: { 'no-matches': [], 'no-players': ['tab-players'] } },
];
