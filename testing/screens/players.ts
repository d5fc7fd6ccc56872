import type { Tour } from './tour';

export const players: Tour[] = [
  {
    stops: {
      players: ['tab-players'],
      'player-edit': ['edit-player-A1'],
    },
  },
];
