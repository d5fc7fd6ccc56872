import type { Tour } from './tour';

export const scoring: Tour[] = [
  {
    stops: {
      scoring: ['match-a-live'],
      interval: ['point-A'],
      sheet: ['net', 'hitter-A1'],
      menu: ['sheet-cancel', 'menu'],
      abandon: ['menu-abandon'],
      'match-end': ['dialog-cancel', 'sheet-close', ...Array(10).fill('point-A')],
    },
  },
];
