import { type App, test } from '@/e2e/app';
import { seeded } from '@/testing/random';
import { matchOf, playOut, sampleClub } from '@/testing/samples';

const club = sampleClub(3, 40, 12);
const [first, second] = club.players.map(({ id }) => id);
const live = matchOf('singles', {
  id: 'live',
  date: '2026-04-02',
  sideA: [first],
  sideB: [second],
  firstServerId: first,
});
// The sample players are all alike, so the first is given a weakness: many of their errors become lobs.
for (const rally of club.matches.flatMap(({ games }) => games.flatMap(({ rallies }) => rallies)))
  if (rally.hitterId === first && rally.landing !== 'in' && ['clear', 'other'].includes(rally.shotType!))
    rally.shotType = 'lob';
club.matches.push(playOut(seeded(4), live, 28));

async function picture(app: App, name: string): Promise<void> {
  await app.page.waitForTimeout(800);
  await app.page.screenshot({ path: `docs/pictures/${name}.png` });
}

const scrollTo = (app: App, text: string): Promise<void> =>
  app
    .text(text)
    .first()
    .evaluate((heading) => heading.scrollIntoView());

test('English', async ({ app }) => {
  await app.open(club);
  await app.tap('match-live');
  await picture(app, 'scoring');
  await app.tapCourt(0.25, 1.008);
  await picture(app, 'sheet');
  await app.tap('sheet-cancel', 'back', `match-${club.matches[0].match.id}`, 'score-sheet');
  await picture(app, 'score-sheet');
  await app.tap('graph');
  await picture(app, 'graph');
  await app.tap('back', 'back');
  await app.analyse('Player 1');
  await picture(app, 'points');
  await scrollTo(app, 'Points won and lost per shot');
  await picture(app, 'shots');
  await scrollTo(app, 'Strong zones');
  await picture(app, 'zone-lists');
  await scrollTo(app, 'Court zones');
  await picture(app, 'zones');
  await app.tap('view-zones', 'show-spots');
  await scrollTo(app, 'Court zones');
  await picture(app, 'spots');
  await app.tap('compare');
  await picture(app, 'compare');
});

test.describe(() => {
  test.use({ locale: 'ja-JP', colorScheme: 'dark' });

  test('Japanese', async ({ app }) => {
    await app.open(club);
    await app.tap('match-live');
    await app.tapCourt(0.25, 1.008);
    await picture(app, 'sheet-ja');
  });
});
