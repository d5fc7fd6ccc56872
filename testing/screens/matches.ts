import { scripted, storedValues } from '../samples';
import { CLUB, longDoubles, type Tour } from './tour';

const retired = {
  ...longDoubles('b-retired'),
  ending: { kind: 'retired', side: 'A' } as const,
  note: 'A note that runs to several lines. '.repeat(14),
  isGuessed: true,
};

export const matches: Tour[] = [
  {
    stored: () => storedValues({ ...CLUB, matches: [CLUB.matches[1]] }),
    stops: {
      matches: [],
      detail: ['match-done-1', 'rally-1'],
      'rally-edit': ['edit-rally'],
      'delete-rally': ['delete-rally'],
      'all-points': ['dialog-cancel', 'back', 'all-points'],
      'detail-menu': ['menu'],
      picker: ['sheet-close', 'back', 'new-match', 'format-doubles'],
      'new-match': ['pair-A1-A2', 'pair-B1-B2'],
      'result-only': ['result-only', { type: '25', into: 'result-1-A' }, { type: '15', into: 'result-1-B' }],
    },
  },
  {
    stored: () => storedValues({ ...CLUB, matches: [scripted(retired, '=11-7 A')] }),
    stops: {
      retired: ['match-b-retired'],
      note: ['note'],
      resume: ['dialog-cancel', 'resume'],
      'set-score-edit': ['dialog-cancel', 'rally-18', 'edit-rally'],
      'match-edit': ['back', 'edit-match'],
      'delete-match': ['delete-match'],
    },
  },
];
