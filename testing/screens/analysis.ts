import type { Tour } from './tour';

export const analysis: Tour[] = [
  {
    stops: {
      analysis: ['tab-players', 'player-A1'],
      filters: ['filters'],
      zone: ['sheet-close', 'attack-zone-6'],
      compare: ['sheet-close', 'compare'],
    },
  },
];
