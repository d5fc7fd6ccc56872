import { player, storedValues } from '../samples';
import { CLUB, type Tour } from './tour';

const [first] = CLUB.players;

export const players: Tour[] = [
  {
    stored: () => storedValues({ ...CLUB, players: [...CLUB.players, player('twin', first.name)] }),
    stops: {
      players: ['tab-players'],
      'player-edit': ['edit-player-A1'],
      merge: ['merge-player'],
      'merge-confirm': ['merge-with-twin'],
      'merge-refused': ['dialog-cancel', 'merge-with-B2'],
      'player-delete': ['dialog-cancel', 'back', 'edit-player-twin', 'delete-player'],
      'player-in-use': ['dialog-cancel', 'dialog-cancel', 'edit-player-A1', 'delete-player'],
      'player-matches': ['dialog-confirm'],
      'team-table': ['back', 'team-table'],
      'team-period': ['team-period'],
      teams: ['period-all', 'team-filter'],
      'player-new': ['team-0', 'back', 'add-player'],
      'add-several': [
        'dialog-cancel',
        'add-several',
        {
          type: `${first.name}, North\n${first.name}\n山田 花子、北高校\nAnn, Bea, Cy`,
          into: 'several-input',
        },
      ],
    },
  },
];
