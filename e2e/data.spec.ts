import { changeSettings } from '@/services/settings';
import { backupText, deviceWith, launch } from '@/testing/device';
import { clubOf, matchOf, player, sampleClub, scripted, SLOT_PLAYERS, storedValues } from '@/testing/samples';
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
  await app.tap('dialog-confirm');
  await app.id('name-input').clear();
  await app.tap('dialog-cancel');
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
  await app.tap('tab-matches');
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
    await expect(app.text('2027年1月10日')).toBeVisible();
  });
});

test('backup, delete all and restore give back equal data, even from full storage', async ({ app, page }) => {
  await app.open(sampleClub(2, 12));
  const before = await app.stored();
  await app.fillStorage();
  await page.reload();
  await expect(app.id('storage-full')).toContainText('100% full');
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
  await expect(app.id('restore-plan')).toContainText(/Add 12 matches.*Add 40 players/s);
  await app.tap('restore-confirm');
  await expect(app.id('toast')).toHaveText('Restored 12 matches');
  expect(await app.stored()).toEqual(before);
  await app.chooseBackup(backup);
  await expect(app.id('restore-plan')).toContainText('already has every match');
});

test('with damaged values the app opens, says so, and the rest works', async ({ app }) => {
  const values = await storedValues(
    clubOf(...['sound', 'hurt', 'newer'].map((id) => scripted(matchOf('singles', { id }), 'AB*4'))),
  );
  values.set('rallies:hurt-g1', values.get('rallies:hurt-g1')!.slice(0, -9));
  values.set('games:newer', '{"v":3}');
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
  expect(JSON.parse((await app.saveBackup()).toString()).matches).toHaveLength(2);
  await expect(app.id('left-out')).toContainText(/The settings entry.*Player A1.*Player A1/s);
  const after = await app.stored();
  for (const key of ['rallies:hurt-g1', 'games:newer', 'settings'])
    expect(after.get(key)).toBe(values.get(key));

  await app.tap('left-out-repair', 'dialog-confirm');
  await expect(app.id('toast')).toHaveText('Repaired. Check the 1 marked match.');
  await app.tap('tab-matches');
  await expect(app.id('match-hurt')).toContainText('To be checked');
});

test('with the match list gone, Repair brings the matches back and a backup gives them their players', async ({
  app,
}) => {
  const values = await storedValues(clubOf(scripted(matchOf('singles', { id: 'lost' }), 'A*21', 'A*21')));
  const good = Buffer.from(await backupText(launch(values)));
  values.delete('matches');
  await app.open(values);
  await expect(app.id('faults')).toContainText('1 match is missing from the list');
  await app.tap('repair', 'dialog-confirm');
  await expect(app.id('match-lost')).toContainText('Unknown player');
  await expect(app.id('faults')).toHaveCount(0);
  await app.chooseBackup(good);
  await expect(app.id('plan-repair')).toContainText(/Repair 1 match.*Player A1.*21–0, 21–0/s);
  await app.tap('restore-confirm', 'tab-matches');
  await expect(app.id('match-lost')).toContainText('Player A1');
});

test('restore shows its plan, asks what it cannot know, and does just that', async ({ app }) => {
  const match = (id: string, script: string) => scripted(matchOf('singles', { id }), script);
  const other = await deviceWith({
    players: [...SLOT_PLAYERS, player('twin', 'Player A1', 'North')],
    matches: [match('further', 'A*3 B*4'), match('differs', 'B*2')],
  });
  await changeSettings(other.repository, { language: 'ja' });
  await app.open(clubOf(match('further', 'A*3 B*2'), match('differs', 'A*2')));
  await app.chooseBackup(Buffer.from(await backupText(other.repository)));
  await expect(app.id('plan-update')).toContainText('3–2 → 3–4');
  await expect(app.id('plan-ask')).toContainText(/This device.*2–0.*The file.*0–2/s);
  for (const id of ['different-people-twin', 'keep-device-differs', 'keep-settings'])
    await expect(app.id(id)).toBeChecked();
  await app.tap('same-person-twin', 'keep-file-differs');
  await expect(app.id('plan-players-joined')).toContainText('Merge 1 player');
  await app.tap('restore-confirm');
  await expect(app.id('toast')).toHaveText('Restored 2 matches');

  await expect(app.id('last-backup')).toContainText('No backup');
  const { players, games } = JSON.parse((await app.saveBackup()).toString());
  expect(players).toMatchObject([{ id: 'A1', team: '', formerIds: ['twin'] }, {}, {}, {}]);
  expect(games).toMatchObject([{ scoreB: 4 }, { scoreB: 2 }]);
  await expect(app.id('last-backup')).toContainText('Last backup');
});
