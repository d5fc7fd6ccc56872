import { profilesIn } from '@/testing/analysis';
import { replayed, sampleClub } from '@/testing/samples';
import { summaryOf } from './summary';

const { players, matches } = sampleClub(5, 24, 8);
const records = matches.map(replayed);
const profile = profilesIn(...matches);

/** Every last shot, read straight from the rallies, with those whom it was hit against. */
const shots = records.flatMap(({ match, games }) =>
  games
    .flatMap(({ rallies }) => rallies.filter(({ hitterId }) => hitterId))
    .map((rally) => ({
      ...rally,
      format: match.format,
      against: rally.hitterSide === 'A' ? match.sideB : match.sideA,
    })),
);

function recount(family, isOwn, isHit) {
  const own = family.filter(isOwn);
  const othersShare = (format) => {
    const others = family.filter((shot) => shot.format === format && !isOwn(shot));
    return others.filter(isHit).length / others.length;
  };
  const others = own.reduce((sum, { format }) => sum + othersShare(format), 0) / own.length;
  return { count: own.filter(isHit).length, of: own.length, others: expect.closeTo(others, 9) };
}

function isRearLeft({ hitterSide, landingX, landingY, format }) {
  const [x, y] = hitterSide === 'B' ? [landingX, landingY] : [1 - landingX, 1 - landingY];
  return y < 1 / 6 && (0.5 - x) * 6.1 > (format === 'singles' ? 5.18 : 6.1) / 6;
}

test("with singles and doubles together, a player's and the others' figures equal a plain recount", () => {
  const isWinner = ({ landing }) => landing === 'in';
  const fromRear = shots.filter(({ shotType }) => /smash|clear|drop/.test(shotType ?? ''));
  const namedErrors = shots.filter((shot) => shot.shotType && !isWinner(shot));
  for (const { id } of players) {
    const summary = summaryOf(profile(id), players);
    const isOwn = ({ hitterId }) => hitterId === id;
    expect(summary.hitFrom.rear).toMatchObject(recount(fromRear, isOwn, isWinner));
    expect(summary.shots.find(({ shot }) => shot === 'lob')!.lost).toMatchObject(
      recount(namedErrors, isOwn, ({ shotType }) => shotType === 'lob'),
    );
    expect(summary.zones.defence[6]).toMatchObject(
      recount(shots.filter(isWinner), ({ against }) => against.includes(id), isRearLeft),
    );
  }
});
