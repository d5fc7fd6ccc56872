import { scripted, shotAt, storedValues } from '../samples';
import { CLUB, longDoubles, type Tour } from './tour';

const tied = (['smash', 'drop', 'drive'] as const).flatMap((shot) => [
  shotAt('A1', 0.5, 0.8, shot),
  shotAt('A2', 0.5, 1.05, shot),
]);

/** As much as the interval screen ever holds: long names, unrecorded points, and three shots tied twice. */
export const CROWDED_INTERVAL = scripted(longDoubles('crowded'), ['=8-4', ...tied.reverse()]);

const retired = scripted({ ...longDoubles('retired'), ending: { kind: 'retired', side: 'A' } }, 'B*21', [
  '=8-4',
  ...tied,
  'A*5',
]);

export const graph: Tour[] = [
  {
    stored: () => storedValues({ ...CLUB, matches: [CROWDED_INTERVAL, retired] }),
    stops: {
      graph: ['match-retired', 'graph', 'graph-match', 'progression-2'],
      interval: ['back', 'back', 'match-crowded', 'interval-stats'],
    },
  },
];
