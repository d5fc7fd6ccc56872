import type { Tour } from './tour';

export const matches: Tour[] = [
  {
    stops: {
      matches: [],
      detail: ['match-done-1', 'all-points'],
      'match-edit': ['edit-match'],
      'rally-edit': ['back', 'rally-1', 'edit-rally'],
      'new-match': ['back', 'back', 'new-match', 'slot-A1', 'pick-A1', 'slot-B1', 'pick-B1'],
      picker: ['slot-A1'],
    },
  },
];
