import { readFileSync } from 'node:fs';
import { deviceWith, restoreFile } from '../device';
import { storedValues } from '../samples';
import { CLUB, type Tour } from './tour';

const SAMPLE = JSON.parse(readFileSync('testing/frozen/backup-v2.json', 'utf8'));
const [walkover, ...otherMatches] = [2, 0, 1, 3].map((at) => SAMPLE.matches[at]);

// Against the sample, it has a namesake, a match that differs and other settings.
const DIFFERING = JSON.stringify({
  ...SAMPLE,
  players: [...CLUB.players, { ...CLUB.players[0], id: 'namesake', team: '' }],
  matches: [{ ...walkover, title: CLUB.matches[0].match.title, date: '2026-04-02' }, ...otherMatches],
});
const WITH_A_HOLE = JSON.stringify({ ...SAMPLE, rallies: SAMPLE.rallies.slice(1) });

export const backup: Tour[] = [
  {
    async stored() {
      const { repository, values } = await deviceWith({ players: CLUB.players, matches: [] });
      await restoreFile(repository, JSON.stringify(SAMPLE));
      return values;
    },
    stops: {
      plan: ['tab-settings', { file: DIFFERING, via: 'restore-backup' }],
      refused: ['dialog-cancel', { file: WITH_A_HOLE, via: 'restore-backup' }],
    },
  },
  {
    stored: async () => (await storedValues(CLUB)).set('matches', '?'),
    stops: { damaged: [], repair: ['repair'] },
  },
];
