import { scripted, storedValues } from '../samples';
import { CLUB, longDoubles, type Tour } from './tour';

const disqualified = { ...longDoubles('sheet'), ending: { kind: 'disqualified', side: 'B' } } as const;

export const sharing: Tour[] = [
  {
    // One game with every mark.
    stored: () => storedValues({ ...CLUB, matches: [scripted(disqualified, '=9-9 AB*20 A')] }),
    stops: { 'score-sheet': ['match-sheet', 'score-sheet', 'sheet-band-1'] },
  },
];
