import { contentsOf, deviceWith, restoreFile } from '@/testing/device';
import { hasReference, referenceBytes, referenceJson } from '@/testing/reference';
import { NO_FILTER } from './filter';
import { analysePlayer } from './player';
import { analyseZones } from './zones';

const pair = ({ won, lost }) => [won.length, lost.length];
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const withoutZeros = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => [value].flat().some(Boolean)));

(hasReference ? test : test.skip)('all 23 ShuttleSet players have the expected figures', async () => {
  const { repository } = await deviceWith();
  await restoreFile(repository, referenceBytes('shuttleset-backup.json'));
  const { players, records } = await contentsOf(repository);
  const figures = players.map(({ id, name }) => {
    const analysis = analysePlayer(records, id, NO_FILTER);
    const { total, sources, errors, shots, situations } = analysis.points;
    const zones = analyseZones(analysis.records, id, null);
    const [won, lost] = pair(total);
    const [ownWinners, ownErrors] = pair(sources.own);
    const [opponentErrors, opponentWinners] = pair(sources.opponent);
    const [wonUnrecorded, lostUnrecorded] = pair(sources.unrecorded);
    return [
      name,
      {
        matches: analysis.records.length,
        points: withoutZeros({
          won,
          lost,
          ownWinners,
          ownErrors,
          opponentErrors,
          opponentWinners,
          wonUnrecorded,
          lostUnrecorded,
        }),
        ownErrors: withoutZeros(mapValues(errors, (views) => views.length)),
        shots: withoutZeros(mapValues(shots, pair)),
        serving: pair(situations.serving),
        receiving: pair(situations.receiving),
        attack: zones.attack.map(pair),
        defence: zones.defence.map((views) => views.length),
        strong: [...zones.strong].sort(),
        weak: [...zones.weak].sort(),
      },
    ];
  });
  expect(figures).toHaveLength(23);
  expect(Object.fromEntries(figures)).toEqual(referenceJson('shuttleset-expected.json'));
});
