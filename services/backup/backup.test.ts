import { readFileSync } from 'node:fs';
import { backupText, contentsOf, deviceWith, fileOf, launch, restoreFile } from '@/testing/device';
import { noProgress, player, sampleClub } from '@/testing/samples';
import { changeSettings, eraseEverything, loadSettings } from '../settings';
import { planRestore } from './restore';
import { writeBackup } from './writer';

const FROZEN_BACKUP = readFileSync('testing/frozen/backup-v1.json', 'utf8');
const FROZEN_STORAGE = JSON.parse(readFileSync('testing/frozen/storage-v1.json', 'utf8'));

async function restored(content) {
  const { repository } = await deviceWith();
  await restoreFile(repository, content);
  return repository;
}

function edited(change) {
  const backup = JSON.parse(FROZEN_BACKUP);
  change(backup);
  return JSON.stringify(backup);
}

// The two files in testing/frozen are what version 1 wrote. They never change.
test.each([
  ['stored data', async () => launch(new Map(Object.entries(FROZEN_STORAGE)))],
  ['backup', () => restored(FROZEN_BACKUP)],
])('version 1 %s opens whole', async (_, open) => {
  const repository = await open();
  const { players, records, unreadable, faults } = await contentsOf(repository);
  const written = JSON.parse(FROZEN_BACKUP);
  const games = records.flatMap((record) => record.games);
  expect([...unreadable, ...faults]).toEqual([]);
  expect(players).toMatchObject(written.players);
  expect(records.map(({ match }) => match)).toMatchObject(written.matches);
  expect(games.map(({ game }) => game)).toMatchObject(written.games);
  expect(games.flatMap(({ rallies }) => rallies)).toMatchObject(
    written.rallies.map((rally) => ({ ...rally, createdAt: Date.parse(rally.createdAt) })),
  );
  expect(await loadSettings(repository)).toMatchObject(written.settings);
});

test('version 1 stored data is backed up as version 1 wrote it', async () => {
  const written = JSON.parse(await backupText(launch(new Map(Object.entries(FROZEN_STORAGE)))));
  expect(written).toMatchObject({ ...JSON.parse(FROZEN_BACKUP), version: 2 });
});

test('backup, delete all and restore give back equal data, and restoring again adds nothing', async () => {
  const { repository, values } = await deviceWith(sampleClub(8, 30));
  await changeSettings(repository, { language: 'ja', caps: { 15: 21 } });
  const before = new Map(values);
  const backup = await backupText(repository);
  await eraseEverything(repository);
  expect(await restoreFile(repository, backup)).toEqual({ players: 40, matches: 30 });
  expect(await restoreFile(repository, backup)).toEqual({ players: 0, matches: 0 });
  expect(values).toEqual(before);
});

test('a backup too large to restore is split into files that each restore', async () => {
  const source = (await deviceWith(sampleClub(9, 8))).repository;
  const { texts } = await writeBackup(source, noProgress, 120_000);
  const { repository } = await deviceWith();
  for (const text of texts) await restoreFile(repository, text);
  expect(texts.length).toBeGreaterThan(1);
  expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThanOrEqual(120_000);
  expect(await contentsOf(repository)).toEqual(await contentsOf(source));
});

test("restore joins players by name and team, and keeps the device's players and settings", async () => {
  const [filed, second] = JSON.parse(FROZEN_BACKUP).players;
  const own = [
    player('local', filed.name.replace(' ', '　').toUpperCase(), filed.team),
    player(second.id, 'Renamed'),
  ];
  const { repository } = await deviceWith({ players: own, matches: [] });
  await changeSettings(repository, { language: 'en' });
  expect(await restoreFile(repository, FROZEN_BACKUP)).toEqual({ players: 2, matches: 3 });
  const { players, records } = await contentsOf(repository);
  expect(players.slice(0, 2)).toEqual(own);
  expect(JSON.stringify(records)).toContain('"hitterId":"local"');
  expect(JSON.stringify(records)).not.toContain(filed.id);
  expect((await loadSettings(repository)).language).toBe('en');
});

const reversed = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\uFEFF${FROZEN_BACKUP}`],
  ['tabs and CRLF', JSON.stringify(JSON.parse(FROZEN_BACKUP), null, '\t').replaceAll('\n', '\r\n')],
  ['a space before the time', FROZEN_BACKUP.replace(/(-\d\d)T(\d\d:)/g, '$1 $2')],
  ['another key order', JSON.stringify(JSON.parse(FROZEN_BACKUP), reversed)],
  ['games and rallies out of order', edited(({ games, rallies }) => [games.reverse(), rallies.reverse()])],
  [
    'wrong scores',
    edited(({ games, rallies, matches }) => [
      (games[0].scoreA = 99),
      (rallies[0].scoreAAfter = 7),
      (matches[0].status = 'in_progress'),
    ]),
  ],
])('%s makes no difference', async (_, text) => {
  expect(await contentsOf(await restored(text))).toEqual(await contentsOf(await restored(FROZEN_BACKUP)));
});

const firstIn = JSON.parse(FROZEN_BACKUP).rallies.findIndex(({ landing }) => landing === 'in');
const bytes = Buffer.from(FROZEN_BACKUP);

test.each([
  ['fileCutShort', undefined, FROZEN_BACKUP.slice(0, 3000)],
  ['fileCutShort', undefined, bytes.subarray(0, bytes.indexOf('選') + 1)],
  ['fileCutShort', undefined, ''],
  ['fileNotText', undefined, Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['notBackup', undefined, 'name,team\n'],
  ['notBackup', undefined, '{"app":"another","version":1}'],
  ['newerBackup', undefined, '{"app":"badminton-score-analysis","version":3}'],
  ['badValue', 'version', edited((file) => (file.version = '1'))],
  ['missingValue', 'version', edited((file) => delete file.version)],
  ['missingValue', 'games', edited((file) => delete file.games)],
  ['badValue', 'rallies[3].shotType', edited(({ rallies }) => (rallies[3].shotType = 'tweener'))],
  ['badValue', 'matches[1].date', edited(({ matches }) => (matches[1].date = '2026-02-30'))],
  ['nameTooLong', 'players[0]', edited(({ players }) => (players[0].name = 'x'.repeat(41)))],
  ['playerTwice', 'matches[0]', edited(({ matches }) => (matches[0].sideB = matches[0].sideA))],
  ['unknownPlayer', 'matches[0]', edited(({ players }) => players.shift())],
  [
    'playerTwice',
    'matches[0]',
    edited(({ players }) => Object.assign(players[1], { name: players[0].name, team: players[0].team })),
  ],
  ['badCap', 'matches[0]', edited(({ matches }) => (matches[0].cap = 99))],
  ['badGames', 'matches[0]', edited(({ games }) => (games[1].index = 1))],
  ['badOpening', 'games[0]', edited(({ games }) => (games[0].firstReceiverId = games[0].firstServerId))],
  ['unknownParent', 'rallies[2].gameId', edited(({ rallies }) => (rallies[2].gameId = 'none'))],
  ['repeatedId', 'rallies[1]', edited(({ rallies }) => (rallies[1].id = rallies[0].id))],
  ['repeatedSeq', 'rallies[1]', edited(({ rallies }) => (rallies[1].seq = 1))],
  ['badCall', `rallies[${firstIn}]`, edited(({ rallies }) => (rallies[firstIn].landing = 'out'))],
  ['badCall', `rallies[${firstIn}]`, edited(({ rallies }) => (rallies[firstIn].landingX = 1.1))],
])('a file is refused as %s at %s, and nothing is written', async (code, place, content) => {
  const { repository, values } = await deviceWith();
  const refusal = await restoreFile(repository, content).catch((error) => error);
  expect([refusal.code, refusal.detail.place, values.size]).toEqual([code, place, 0]);
});

test.each([
  ['{"players":[{"id":"a"', 'fileCutShort', { count: 21 }],
  ['{"players":[{"id":"a"}\r\n', 'fileCutShort', { count: 24 }],
  ['{"players":[] "games":[]}', 'fileDamaged', { count: 15 }],
])("%j is refused as %s with its place, and none of the parser's English", async (content, code, detail) => {
  const refusal = await restoreFile((await deviceWith()).repository, content).catch((error) => error);
  expect([refusal.code, refusal.detail]).toEqual([code, detail]);
});

test('a file over 100 MB is refused without being read', async () => {
  const file = { size: 100 * 1024 * 1024 + 1, bytes: jest.fn(fileOf('').bytes) };
  await expect(planRestore((await deviceWith()).repository, file, noProgress)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(file.bytes).not.toHaveBeenCalled();
});

test("a new match may not reuse the id of another match's game", async () => {
  const repository = await restored(FROZEN_BACKUP);
  const before = await contentsOf(repository);
  await expect(
    restoreFile(repository, FROZEN_BACKUP.replaceAll(before.records[0].match.id, 'copy')),
  ).rejects.toMatchObject({ code: 'repeatedId' });
  expect(await contentsOf(repository)).toEqual(before);
});
