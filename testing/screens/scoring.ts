import { matchOf, player, scripted, shotAt, storedValues } from '../samples';
import type { Tour } from './tour';

const RELATIVES = {
  players: [
    player('A1', '佐々木 翔太'),
    player('A2', '佐々木 健太'),
    player('B1', 'Ann Lee', 'North'),
    player('B2', 'Ann Lee', 'South'),
  ],
  matches: [
    scripted(matchOf('doubles'), 'A*21', 'B*21', [
      '=8-7',
      shotAt('B2', 1.1, 0.2, 'drop'),
      shotAt('A1', 0.3, 0.8),
    ]),
    scripted(matchOf('doubles', { id: 'unplayed' }), ''),
  ],
};

export const scoring: Tour[] = [
  {
    stops: {
      scoring: ['match-a-live'],
      sheet: ['net', 'hitter-A1'],
      menu: ['sheet-cancel', 'menu'],
      'set-score': [
        'menu-set-score',
        { type: '20', into: 'set-score-A' },
        { type: '14', into: 'set-score-B' },
      ],
      service: ['dialog-confirm', 'menu', 'menu-service'],
      'game-end': ['dialog-cancel', 'point-A'],
      abandon: ['menu', 'menu-abandon'],
    },
  },
  {
    stored: () => storedValues(RELATIVES),
    stops: {
      ending: ['match-unplayed', 'menu', 'menu-ending', 'ending-side-B'],
      interval: ['dialog-cancel', 'back', 'match-match', 'point-A'],
      'at-the-net': [{ court: [0.46, 0.46] }],
      zones: ['sheet-cancel', { court: [0.5, 0.5] }],
    },
  },
];
