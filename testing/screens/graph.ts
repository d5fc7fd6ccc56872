import type { Tour } from './tour';

export const graph: Tour[] = [
  {
    stops: {
      graph: ['match-done-1', 'graph', 'progression-1'],
    },
  },
];
