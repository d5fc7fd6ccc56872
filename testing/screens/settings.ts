import type { Tour } from './tour';

export const settings: Tour[] = [
  {
    stops: {
      settings: ['tab-settings'],
      erase: ['erase'],
    },
  },
];
