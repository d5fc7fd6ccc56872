import { netted, times } from '@/testing/analysis';
import { hasReference, referenceJson, WHY_SKIPPED } from '@/testing/reference';
import { clubOf, matchOf, sampleClub, scripted, shotAt } from '@/testing/samples';
import { expect, test } from './app';

const SIX_WINNERS = [
  ...Array(6).fill(shotAt('A1', 0.15, 0.95)),
  ...Array(4).fill(shotAt('B1', 0.8, 0.3, 'drop')),
];

test('check 10: six winners make a strong zone, and every figure leads to its rallies', async ({
  app,
  page,
}) => {
  await app.open(clubOf(scripted(matchOf(), SIX_WINNERS)));
  await app.analyse('Player A1');
  await expect(app.id('basis')).toHaveText('1 match · 10 rallies');
  await expect(app.id('strong-zone-6')).toContainText(
    'Opponent half, rear left100% (6/6)Smashes: 6 of 6 winners',
  );
  await expect(app.id('shots-smash-0')).toHaveText('6');
  await app.tap('view-points', 'beaten-by-drop-0', 'listed-rally-2');
  await expect(app.id('rally-9')).toBeChecked();
  await expect(app.id('rally-9')).toBeInViewport();
  await app.tap('back', 'sheet-close', 'view-zones', 'attack-zone-6');
  await expect(app.id('zone-detail')).toContainText('Smash 6/6');
  await app.tap('sheet-close', 'zone-shot-drop');
  await expect(app.id('attack-zone-6')).toContainText('0/0');
  await expect(app.id('defence-zone-5')).toHaveText('4');
  await app.tap('filter-doubles');
  await expect(app.text('Not enough data')).toBeVisible();
  await app.tap('filter-both');
  await expect(app.text('Strong zones · Drops')).toBeVisible();
  await expect(page.getByTestId('spots')).toHaveCount(0);
  await app.tap('show-spots');
  await expect(page.getByTestId('spots').locator('path')).toHaveCount(1);
  await app.tap('clear-shot');
  await expect(page.getByTestId('spots').locator('path')).toHaveCount(2);
});

test("a ShuttleSet player's figures, from both sides of the draw, are on the screen", async ({ app }) => {
  test.skip(!hasReference, WHY_SKIPPED);
  const name = 'CHOU Tien Chen';
  const { players, matches } = referenceJson('shuttleset-backup.json');
  const { id } = players.find((player) => player.name === name);
  expect(['sideA', 'sideB'].every((side) => matches.some((match) => match[side].includes(id)))).toBe(true);
  const expected = referenceJson('shuttleset-expected.json')[name];
  const { points } = expected;

  await app.openWithShuttleSet();
  await app.analyse(name);
  await expect(app.id(/^points-(won|lost)$/)).toHaveText([points.won, points.lost].map(String));
  for (const [shot, pair] of Object.entries<number[]>(expected.shots))
    await expect(app.id(new RegExp(`^shots-${shot}-`))).toHaveText(pair.map(String));
  await expect(app.id(/^attack-zone-/)).toHaveText(
    expected.attack.map(([won, lost]) => new RegExp(`^${won}/${won + lost}\\b`)),
  );
  await expect(app.id(/^defence-zone-/)).toHaveText(expected.defence.map(String));
  for (const kind of ['strong', 'weak']) {
    const listed = await app
      .id(new RegExp(`^${kind}-zone-`))
      .evaluateAll((rows) => rows.map((row) => Number(row.dataset.testid!.slice(-1))));
    expect(listed.sort()).toEqual(expected[kind]);
  }
  await expect(app.id(/^finding-/)).toHaveText([/^Strength.*63%.*\(86 of 136\)\. For the others, 47%/]);
  await expect(app.id('others')).toHaveText('The others: 22 players, 2578 rallies');
  await expect(app.id('strong-zone-0')).toContainText('58 net errors in allThe others do about the same');

  await app.tap('view-points');
  const sources = [
    points.ownWinners,
    points.ownErrors,
    points.opponentErrors,
    points.opponentWinners,
    points.wonUnrecorded,
    points.lostUnrecorded,
  ];
  await expect(app.id(/^sources-/)).toHaveText(sources.map((count) => new RegExp(`^${count}\\D`)));
  for (const [kind, count] of Object.entries(expected.ownErrors))
    await expect(app.id(`error-kinds-${kind}-0`)).toHaveText(String(count));
  for (const key of ['serving', 'receiving']) {
    const [won, lost] = expected[key];
    await expect(app.id(`situations-${key}-0`)).toContainText(`(${won}/${won + lost})`);
  }

  const momota = players.find((player) => player.name === 'Kento MOMOTA').id;
  await app.tap('view-summary', 'filters', 'filter-opponent', `pick-${momota}`);
  await expect(app.id('head-to-head')).toContainText('0 won, 4 lost15–21, 21–17, 18–21Lost');
  await app.tap('attack-zone-6');
  await expect(app.id('listed-rally-0')).toContainText(/against Kento MOMOTA.*0–1/);
  await app.tap('sheet-close', 'view-zones', 'compare', 'compare-players', 'compare-with', `pick-${momota}`);
  await expect(app.id(/^compared-/)).toContainText([/4 matches.*against Kento/, /4 matches.*against CHOU/]);
  await app.tap('clear-opponent');
  await expect(app.id(/^compared-/)).toContainText(['8 matches', '5 matches']);
});

for (const locale of ['en', 'ja']) {
  test.describe(locale, () => {
    test.use({ locale });
    test("the longest of ShuttleSet's Summaries take three screenfuls, with every finding on the first", async ({
      app,
    }) => {
      test.skip(!hasReference, WHY_SKIPPED);
      await app.openWithShuttleSet();
      for (const name of ['Viktor AXELSEN', 'CHOU Tien Chen']) {
        await app.analyse(name);
        for (const { id } of referenceJson('shuttleset-findings.json')[name])
          await expect(app.id(`finding-${id}`)).toBeInViewport({ ratio: 1 });
        const screenfuls = await app.id('findings').evaluate((card) => {
          const { scrollHeight, clientHeight } = card.parentElement!.parentElement!;
          return scrollHeight / clientHeight;
        });
        expect(Math.ceil(screenfuls)).toBe(3);
        await app.tap('back');
      }
    });
  });
}

test('the same corner, from either side and either end, is one zone, drawn at the far left', async ({
  app,
  page,
}) => {
  const asA = scripted(matchOf('singles', { id: 'as-a' }), 'A*20');
  const asB = scripted(matchOf('singles', { id: 'as-b', sideA: ['B1'], sideB: ['A1'] }), 'B*20');
  await app.open(clubOf(asA, asB));
  for (const [matchId, side] of [
    ['as-a', 'A'],
    ['as-b', 'B'],
  ]) {
    await app.tap(`match-${matchId}`);
    for (const game of [1, 2]) {
      await app.pause();
      const court = (await app.id('court').boundingBox())!;
      const isAtBottom = (await app.id(`end-${side}`).boundingBox())!.y > court.y + court.height / 2;
      expect(isAtBottom).toBe((side === 'A') === (game === 1));
      // From the bottom a player's far left is the screen's top left; from the top, its bottom right.
      const [across, down] = isAtBottom ? [0.15, 0.05] : [0.85, 0.95];
      await page.touchscreen.tap(court.x + across * court.width, court.y + down * court.height);
      await app.tap('shot-smash', game === 1 ? 'next-game' : 'back');
      await expect(app.id('next-game')).toBeHidden();
    }
  }
  await app.analyse('Player A1');
  await expect(app.id('attack-zone-6')).toContainText('4/4');
  const boxes = await app
    .id(/^(attack|defence)-zone-/)
    .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().toJSON()));
  expect([boxes[6].x, boxes[6].y]).toEqual([
    Math.min(...boxes.map(({ x }) => x)),
    Math.min(...boxes.map(({ y }) => y)),
  ]);
});

test('an edit of a listed rally keeps the filter, view, list and scroll position, with new figures', async ({
  app,
}) => {
  await app.open(clubOf(scripted(matchOf('singles', { note: 'Tired in the end' }), SIX_WINNERS)));
  await app.analyse('Player A1');
  await app.tap('filters', 'filter-opponent', 'pick-B1');
  await expect(app.id('meeting-match')).toContainText('Tired in the end');
  await app.tap('view-zones', 'zone-shot-smash', 'compare', 'back');
  await app.id('zone-court').evaluate((court) => court.scrollIntoView());
  const before = await app.id('zone-court').boundingBox();
  await app.tap('attack-zone-6', 'listed-rally-0', 'edit-rally', 'shot-drop', 'save', 'back');
  await expect(app.id(/^listed-rally-/)).toHaveCount(5);
  await expect(app.id('zone-detail')).toContainText('100% (5/5)');
  await app.tap('sheet-close');
  expect(await app.id('zone-court').boundingBox()).toEqual(before);
  await expect(app.id('clear-opponent')).toBeVisible();
});

test("the others' figures and the findings come without moving anything", async ({ app, page }) => {
  const club = sampleClub(1, 40);
  const [first, second] = club.players.map(({ id }) => id);
  const lobs = scripted(
    matchOf(),
    times(21, netted('A1', 'lob')),
    times(21, shotAt('B1', 0.5, 0.45, 'drop')),
  );
  club.matches.push(JSON.parse(JSON.stringify(lobs).replaceAll('A1', first).replaceAll('B1', second)));
  await page.clock.install();
  await app.open(club);
  await app.tap('tab-players');
  await expect(app.id(`player-${first}`)).toBeVisible();
  // The others are counted in steps, with a timer between them.
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tap(`player-${first}`);
  await expect(app.id('others')).toHaveText('Comparing with the others…');
  const places = () => Promise.all(['points-won', 'shots'].map((id) => app.id(id).boundingBox()));
  const before = await places();
  await page.clock.resume();
  await expect(app.id('finding-errors-shot-lob')).toContainText('Work on');
  await expect(app.id(/^finding-/).nth(2)).toBeInViewport({ ratio: 1 });
  expect(await places()).toEqual(before);
  await app.tap('finding-errors-shot-lob');
  await expect(app.id('listed-rally-0')).toContainText('Lob');
});

test('filters narrow the analysis, refuse a backwards period, and carry over to Compare', async ({ app }) => {
  const club = sampleClub(1, 60);
  await app.open(club);
  await app.analyse('Player 1');
  await expect(app.id('basis')).toContainText('12 matches');
  await app.tap('filter-doubles');
  await expect(app.id('basis')).toContainText('4 matches');
  await expect(app.id('zone-court')).toContainText('as a pair');
  await app.tap('filter-both', 'filters');
  await app.id('period-from').fill('2026-03-22');
  await app.id('period-to').fill('2026-03-01');
  await expect(app.text(/^From is after To/)).toBeVisible();
  await app.tap('filter-done');
  await expect(app.id('basis')).toContainText('3 matches');
  await app.tap('view-zones', 'compare');
  await expect(app.id('clear-period')).toContainText('Since 22 Mar 2026');
  await app.tap('clear-period');
  await expect(app.id(/^compared-/)).toContainText(['6 matches', '6 matches']);
  await app.tap('back', 'filters', 'filter-match', `pick-${club.matches[5].match.id}`, 'view-points');
  await expect(app.id('clear-match')).toContainText('round 55');
  await app.id(/^partner-/).tap();
  await expect(app.id('pair')).toBeInViewport();
  await expect(app.id(/^pair-(won|serving)-/)).toHaveText([/^\d+$/, /^\d+$/, /%/, /%/]);
});

test('today turns at midnight, and the matches of one day compare by halves', async ({ app, page }) => {
  const onDay = (id) => scripted(matchOf('singles', { id, date: '2026-04-02' }), SIX_WINNERS);
  await page.clock.install({ time: '2026-04-01T12:00Z' });
  await app.open(clubOf(...['a', 'b', 'c'].map(onDay)));
  await app.analyse('Player A1');
  await expect(app.id('basis')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await app.tap('filters', 'period-today', 'filter-done', 'view-zones', 'compare');
  await expect(app.id(/^compared-/)).toContainText(['Earlier matches1 match', 'Later matches2 matches']);
});
