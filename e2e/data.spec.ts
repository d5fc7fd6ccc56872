import { clubOf, matchOf, sampleClub, scripted, storedValues } from '@/testing/samples';
import { expect, test } from './app';

test('players: duplicates are blocked, search is forgiving, a team saves as it is typed, and text stays text', async ({
  app,
  page,
}) => {
  await app.open();
  await app.addPlayer('ヤマダ　太郎');
  await app.addPlayer('<b>{{count}}</b> $t(common.save) $&');
  await app.tap('add-player');
  await app.id('name-input').fill('ヤマダ太郎 ');
  await expect(app.text('Player already exists')).toBeVisible();
  await app.tap('dialog-confirm', 'dialog-cancel');
  await expect(app.id(/^edit-player-/)).toHaveCount(2);
  await expect(page.getByLabel('Edit <b>{{count}}</b> $t(common.save) $&')).toBeVisible();
  await app.id('player-search').fill('やまだ');
  await expect(app.id(/^edit-player-/)).toHaveCount(1);
  await app.id(/^edit-player-/).tap();
  await app.id('team-input').pressSequentially('North Club');
  await expect(app.id(/^player-(?!search)/)).toContainText('North Club');
  await page.reload();
  await app.tap('tab-players');
  await expect(app.text('North Club')).toBeVisible();
});

test('settings apply at once and persist', async ({ app, page }) => {
  await app.open();
  await app.tap('tab-settings');
  await app.id('default-points').selectOption('11');
  await app.id('language').selectOption('ja');
  await expect(app.id('save-backup')).toContainText('バックアップを保存');
  await page.reload();
  await expect(app.text('まだ試合がありません')).toBeVisible();
  await app.tap('new-match');
  await expect(app.id('game-length')).toHaveValue('11');
});

test.describe('on a Japanese device at 08:30', () => {
  test.use({ locale: 'ja-JP', timezoneId: 'Asia/Tokyo' });

  test('the app is in Japanese, and a new match is dated today', async ({ app, page }) => {
    await page.clock.setFixedTime(new Date('2027-01-10T08:30:00+09:00'));
    await app.open(clubOf());
    await app.tap('new-match');
    await app.seat('A1', 'Player A1');
    await app.seat('B1', 'Player B1');
    await app.tap('start');
    await app.expectScore(0, 0);
    await app.tap('back');
    await expect(app.id(/^match-/)).toContainText('2027年1月10日');
  });
});

test('backup, delete all and restore give back equal data, even from full storage', async ({ app, page }) => {
  await app.open(sampleClub(2, 12));
  const before = await app.stored();
  await app.fillStorage();
  const backup = await app.saveBackup();
  await app.tap('erase');
  await expect(app.id('dialog-confirm')).toBeDisabled();
  await app.id('erase-word').fill('ＤＥＬＥＴＥ');
  await app.tap('dialog-confirm');
  await expect(app.id('toast')).toHaveText('All data deleted');
  expect([...(await app.stored()).keys()]).toEqual(['filler']);
  await page.evaluate(() => localStorage.removeItem('filler'));

  await app.chooseBackup(backup.subarray(0, 50_000));
  await expect(app.id('backup-notice')).toContainText('cut short');
  await app.tap('dialog-confirm');
  await app.chooseBackup(Buffer.concat([Buffer.from('\uFEFF'), backup]));
  await expect(app.id('restore-plan')).toContainText('12 matches and 40 players');
  await app.tap('restore-confirm');
  await expect(app.id('toast')).toHaveText('Added 12 matches and 40 players');
  expect(await app.stored()).toEqual(before);
  await app.chooseBackup(backup);
  await expect(app.id('restore-plan')).toContainText('already has every match');
});

test('with damaged values the app opens, says so, and the rest works', async ({ app }) => {
  const values = await storedValues(
    clubOf(...['sound', 'hurt', 'newer'].map((id) => scripted(matchOf('singles', { id }), 'AB*4'))),
  );
  values.set('rallies:hurt-g1', values.get('rallies:hurt-g1')!.slice(0, -9));
  values.set('games:newer', '{"v":2}');
  values.set('settings', '[1]');
  await app.open(values);
  await expect(app.id('faults')).toContainText('The settings entry is damaged');
  await expect(app.id('match-newer')).toContainText('Needs an update');
  await expect(app.id('match-hurt')).toContainText('Damaged');
  await app.tap('match-hurt');
  await expect(app.text('This match is damaged')).toBeVisible();
  await app.tap('back', 'match-sound', 'point-A');
  await app.expectScore(5, 4);
  await app.tap('back');
  await app.analyse('Player A1');
  await expect(app.text('2 matches cannot be read')).toBeVisible();
  await expect(app.id('points-won')).toHaveText('5');
  await app.tap('back');
  expect(JSON.parse((await app.saveBackup()).toString()).matches).toHaveLength(1);
  await expect(app.id('backup-notice')).toContainText('2 matches cannot be read');
  const after = await app.stored();
  for (const key of ['rallies:hurt-g1', 'games:newer', 'settings'])
    expect(after.get(key)).toBe(values.get(key));
});
