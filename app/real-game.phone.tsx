import { screen } from '@testing-library/react-native';
import { COURT } from '@/services/rules/court';
import { deviceStore } from '@/services/storage/device-store';
import { createRepository } from '@/services/storage/repository';
import { contentsOf } from '@/testing/device';
import { expectScore, find, press, start, tapCourt } from '@/testing/phone/app';
import { resize } from '@/testing/phone/window';
import { hasReference, referenceJson } from '@/testing/reference';
import { matchOf, scripted } from '@/testing/samples';
import { LANDSCAPE, USUAL_SIZE } from '@/testing/screens';

function ralliesOfTheFinal(gameIndex: number) {
  const { matches, games, rallies } = referenceJson('shuttleset-backup.json');
  const match = matches.find(({ title }) => title === 'Fuzhou Open 2019 Finals');
  const game = games.find(({ matchId, index }) => matchId === match.id && index === gameIndex);
  return rallies.filter(({ gameId }) => gameId === game.id);
}

(hasReference ? test : test.skip).each([
  { index: 1, held: 'upright', size: USUAL_SIZE, earlier: [], score: [21, 15] },
  { index: 2, held: 'sideways, with the ends changed', size: LANDSCAPE, earlier: ['A*21'], score: [17, 21] },
])(
  'game $index of the Fuzhou Open 2019 final is tapped on the court, $held',
  async ({ index, size, earlier, score }) => {
    const source = ralliesOfTheFinal(index);
    await start(scripted(matchOf(), ...earlier, ''));
    await resize(size);
    await press('match-match');
    for (const rally of source) {
      if (rally.landing === 'net') await press('net');
      else await tapCourt(rally.landingX, rally.landingY);
      await press(`hitter-${rally.hitterSide}1`);
      if (rally.landing === 'out' && screen.queryByTestId('call-out')) await press('call-out');
      await press(`shot-${rally.shotType}`);
      await expectScore(rally.scoreAAfter, rally.scoreBAfter);
    }
    await expectScore(...score);
    await find('next-game');

    const { records } = await contentsOf(createRepository(deviceStore));
    const stored = records[0].games[index - 1].rallies;
    expect(stored).toMatchObject(
      source.map(({ hitterSide, shotType, landing }) => ({ hitterSide, shotType, landing })),
    );
    const metresOff = stored.map(({ landingX, landingY }, at) =>
      Math.hypot(
        (landingX - source[at].landingX) * COURT.width,
        (landingY - source[at].landingY) * COURT.length,
      ),
    );
    expect(Math.max(...metresOff)).toBeLessThan(0.03);
  },
);
