import { netted, times } from '../analysis';
import { sampleClub, scripted, storedValues } from '../samples';
import { CLUB, longDoubles, type Tour } from './tour';

/** Enough others for findings, and a match that gives A1 several. */
function withFindings(): Promise<Map<string, string>> {
  const others = sampleClub(1, 9, 8);
  const lobs = scripted(
    { ...longDoubles('b-lobs'), note: 'Lifted too short all game' },
    times(21, netted('A1', 'lob')),
  );
  return storedValues({
    players: [...CLUB.players, ...others.players],
    matches: [...CLUB.matches, lobs, ...others.matches],
  });
}

export const analysis: Tour[] = [
  {
    stored: withFindings,
    stops: {
      summary: ['tab-players', 'player-A1'],
      zone: ['attack-zone-6'],
      filters: ['sheet-close', 'filters'],
      'pick-match': ['filter-match'],
      'head-to-head': ['sheet-close', 'filter-opponent', 'pick-B1'],
      points: ['filters', 'filter-partner', 'pick-A2'],
      zones: ['view-zones', 'show-spots'],
      compare: ['compare'],
    },
  },
];
