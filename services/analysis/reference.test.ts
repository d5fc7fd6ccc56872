import { contentsOf, deviceWith, restoreFile } from '@/testing/device';
import { hasReference, referenceBytes, referenceJson } from '@/testing/reference';
import { CELLS } from './cells';
import { countsOf } from './counts';
import { figureOf } from './figures';
import { NO_FILTER } from './filter';
import { everyoneOf } from './others';
import { profileOf } from './profile';
import { summaryOf } from './summary';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const withoutZeros = (object) => Object.fromEntries(Object.entries(object).filter(([, value]) => value));

(hasReference ? describe : describe.skip)('all 23 ShuttleSet players', () => {
  let summaries;
  beforeAll(async () => {
    const { repository } = await deviceWith();
    await restoreFile(repository, referenceBytes('shuttleset-backup.json'));
    const { players, records } = await contentsOf(repository);
    const counts = records.map(countsOf);
    const everyone = everyoneOf(counts);
    summaries = Object.fromEntries(
      players.map(({ id, name }) => [name, summaryOf(profileOf(counts, id, NO_FILTER, everyone), players)]),
    );
  });

  test('have the expected counts', () => {
    const figures = mapValues(summaries, ({ profile, zones, shots, points }) => {
      const count = (cell) => figureOf(profile, cell).count;
      const { own, opponent, unrecorded } = CELLS.sources;
      const sources = {
        ownWinners: own.won,
        ownErrors: own.lost,
        opponentErrors: opponent.won,
        opponentWinners: opponent.lost,
        wonUnrecorded: unrecorded.won,
        lostUnrecorded: unrecorded.lost,
      };
      return {
        matches: profile.matches.length,
        points: withoutZeros({
          won: points.won.count,
          lost: points.lost.count,
          ...mapValues(sources, count),
        }),
        ownErrors: withoutZeros(mapValues(CELLS.shots.all.errors, count)),
        shots: Object.fromEntries(shots.map(({ shot, won, lost }) => [shot, [won.count, lost.count]])),
        serving: Object.values(CELLS.situations.serving).map(count),
        receiving: Object.values(CELLS.situations.receiving).map(count),
        attack: zones.attack.map((rate) => [rate.count, rate.of - rate.count]),
        defence: zones.defence.map((conceded) => conceded.count),
        strong: zones.strong.map(({ zone }) => zone).sort(),
        weak: zones.weak.map(({ zone }) => zone).sort(),
      };
    });
    expect(figures).toEqual(referenceJson('shuttleset-expected.json'));
  });

  test('have the expected findings', () => {
    const found = mapValues(summaries, ({ findings }) =>
      findings.map(({ id, figure, chance }) => ({
        id,
        own: [figure.count, figure.of],
        others: figure.others,
        p: Number(chance.toPrecision(3)),
      })),
    );
    expect(found).toEqual(
      mapValues(referenceJson('shuttleset-findings.json'), (findings) =>
        findings.map(({ others: [count, of], ...rest }) => ({
          ...rest,
          others: expect.closeTo(count / of, 10),
        })),
      ),
    );
  });
});
