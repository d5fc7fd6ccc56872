import { hasReference, referenceJson, WHY_SKIPPED } from '@/testing/reference';
import { clubOf, matchOf, sampleClub, scripted, shotAt } from '@/testing/samples';
import { expect, test } from './app';

const SIX_WINNERS = [
  ...Array(6).fill(shotAt('A1', 0.15, 0.95)),
  ...Array(4).fill(shotAt('B1', 0.8, 0.3, 'drop')),
];

test('check 10: six winners make a strong zone, and every figure leads to its rallies', async ({ app }) => {
  await app.open(clubOf(scripted(matchOf(), SIX_WINNERS)));
  await app.analyse('Player A1');
  await expect(app.id('basis')).toHaveText('1 match · 10 rallies');
  await expect(app.id('strong-zone-6')).toContainText('Rear left100% (6/6)Smash: 6 of 6 winners');
  await expect(app.id('shots-smash-0')).toHaveText('6');
  await app.tap('beaten-by-drop-0', 'listed-rally-2');
  await expect(app.id('rally-9')).toBeChecked();
  await expect(app.id('rally-9')).toBeInViewport();
  await app.tap('back', 'sheet-close', 'attack-zone-6');
  await expect(app.id('zone-detail')).toContainText('Smash 6/6');
  await app.tap('sheet-close', 'zone-shot-drop');
  await expect(app.id('attack-zone-6')).toContainText('0/0');
  await expect(app.id('defence-zone-5')).toHaveText('4');
  await app.tap('filter-doubles');
  await expect(app.text('Not enough data')).toBeVisible();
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
  const sources = [
    points.ownWinners,
    points.ownErrors,
    points.opponentErrors,
    points.opponentWinners,
    points.wonUnrecorded,
    points.lostUnrecorded,
  ];
  await expect(app.id(/^sources-/)).toHaveText(sources.map((count) => new RegExp(`^${count} `)));
  for (const [kind, count] of Object.entries(expected.ownErrors))
    await expect(app.id(`error-kinds-${kind}-0`)).toHaveText(String(count));
  for (const [shot, pair] of Object.entries<number[]>(expected.shots))
    await expect(app.id(new RegExp(`^shots-${shot}-`))).toHaveText(pair.map(String));
  for (const key of ['serving', 'receiving']) {
    const [won, lost] = expected[key];
    await expect(app.id(`situations-${key}-0`)).toContainText(`(${won}/${won + lost})`);
  }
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
});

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

test('the graph opens from the interval, and a new rally, an undo or an edit shows at once', async ({
  app,
}) => {
  await app.open(clubOf(scripted(matchOf(), [...SIX_WINNERS, ...Array(5).fill({ pointTo: 'A' })])));
  async function expectWon(points: number) {
    await app.tap('menu', 'menu-graph');
    await expect(app.id('sources')).toContainText(`${points}–`);
    await app.tap('analyse-A1');
    await expect(app.id('points-won')).toHaveText(String(points));
    await app.tap('back', 'back');
  }
  await app.tap('match-match', 'interval-graph');
  await app.id('progression-1').tap({ position: { x: 40, y: 100 } });
  await expect(app.id('graph-rally')).toHaveText('Rally 1 · 1–0Player A1 · Smash · Winner');
  await app.tap('back', 'point-A');
  await expectWon(12);
  await app.tap('undo');
  await expectWon(11);
  await app.tap(
    'menu',
    'menu-graph',
    'analyse-A1',
    'shots-smash-0',
    'listed-rally-0',
    'edit-rally',
    'sheet-net',
    'save',
  );
  await expect(app.id('game-score-1')).toHaveText('10–5');
  await app.tap('back');
  await expect(app.id('points-won')).toHaveText('10');
});

test('filters narrow the analysis, and two periods or players compare', async ({ app }) => {
  const club = sampleClub(1, 60);
  await app.open(club);
  await app.analyse('Player 1');
  await expect(app.id('basis')).toContainText('12 matches');
  await app.tap('filter-doubles');
  await expect(app.id('basis')).toContainText('4 matches');
  await expect(app.text('Own half: points lost to winners, as a pair.')).toBeVisible();
  await app.tap('filter-both', 'filters');
  await app.id('period-from').fill('2026-03-22');
  await expect(app.id('basis')).toContainText('3 matches');
  await app.tap('filter-match', `pick-${club.matches[10].match.id}`);
  await expect(app.id('basis')).toContainText(/^1 match .*round 50$/);
  await expect(app.id('filter-done')).toBeHidden();
  await app.tap('filters', 'filter-reset', 'filter-opponent', `pick-${club.matches[0].match.sideB[0]}`);
  await expect(app.id('basis')).toContainText('against Player');
  await app.tap('filters', 'filter-opponent-clear', 'filter-done', 'compare');
  await expect(app.id(/^compared-/)).toContainText(['6 matches', '6 matches']);
  await expect(app.id('change-zone-6')).toContainText(/\(\d+\/\d+\) → \d+%/);
  await app.tap('compare-players', 'compare-with', `pick-${club.players[9].id}`);
  await expect(app.id(/^compared-/)).toContainText(['Player 112 matches', 'Player 10']);
});

test('the spots show only when switched on, and follow the filters', async ({ app, page }) => {
  const rallies = [shotAt('A1', 0.1, 0.9), shotAt('A1', 0.8, 0.7), shotAt('A1', 0.5, 0.6)];
  await app.open(clubOf(scripted(matchOf(), [...rallies, ...rallies])));
  await app.analyse('Player A1');
  await app.tap('to-zones');
  await expect(page.getByTestId('spots')).toBeHidden();
  await app.tap('show-spots');
  await expect(app.id('spots').locator('path')).toHaveAttribute('d', /^(M[^M]+){3}$/);
  await app.tap('zone-shot-clear');
  await expect(page.getByTestId('spots').locator('path')).toHaveCount(0);
  await app.tap('zone-shot-all', 'show-heatmap');
  await expect(app.id('attack-zone-6')).toHaveText(/2\/2/);
  await expect(page.getByTestId('spots')).toBeHidden();
});

test('the chosen shot outlasts a filter that leaves too little data', async ({ app }) => {
  await app.open(clubOf(scripted(matchOf(), SIX_WINNERS)));
  await app.analyse('Player A1');
  await app.tap('zone-shot-smash', 'filter-doubles');
  await expect(app.text('Not enough data')).toBeVisible();
  await app.tap('filter-both');
  await expect(app.id('zone-shot-smash')).toBeChecked();
});
