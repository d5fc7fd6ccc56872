import { readFileSync } from 'node:fs';
import { backupText, contentsOf, deviceWith, fileOf, restoredFrom, restoreFile } from '@/testing/device';
import { noProgress, sampleClub } from '@/testing/samples';
import { changeSettings, eraseEverything } from '../settings';
import { compareBackup } from './restore';
import { writeBackup } from './writer';

const FROZEN_BACKUP = readFileSync('testing/frozen/backup-v1.json', 'utf8');
const FROZEN_V2 = readFileSync('testing/frozen/backup-v2.json', 'utf8');

function edited(change, text = FROZEN_BACKUP) {
  const backup = JSON.parse(text);
  change(backup);
  return JSON.stringify(backup);
}

test('backup, delete all and restore give back equal data, and restoring again adds nothing', async () => {
  const { repository, values } = await deviceWith(sampleClub(8, 30));
  await changeSettings(repository, { language: 'ja', caps: { 15: 21 } });
  const before = new Map(values);
  const backup = await backupText(repository);
  await eraseEverything(repository);
  expect(await restoreFile(repository, backup)).toBe(30);
  expect(await restoreFile(repository, backup)).toBe(0);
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
  ['times that end in +0000', FROZEN_BACKUP.replaceAll('Z"', '+0000"')],
  ['times of another zone', FROZEN_BACKUP.replace(/T09(:[\d:.]+)Z/g, 'T18$1+09:00')],
  ['no stated scores', FROZEN_BACKUP.replace(/"score\w+":\d+,/g, '')],
])('%s makes no difference', async (_, text) => {
  expect(await contentsOf(await restoredFrom(text))).toEqual(
    await contentsOf(await restoredFrom(FROZEN_BACKUP)),
  );
});

const firstIn = JSON.parse(FROZEN_BACKUP).rallies.findIndex(({ landing }) => landing === 'in');
const bytes = Buffer.from(FROZEN_BACKUP);

test.each([
  ['fileCutShort', undefined, FROZEN_BACKUP.slice(0, 3000)],
  ['fileCutShort', undefined, bytes.subarray(0, bytes.indexOf('選') + 1)],
  ['fileCutShort', undefined, ''],
  ['fileNotText', undefined, Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['notBackup', undefined, 'name,team\n'],
  ['notBackup', undefined, `{\\rtf1\\ansi ${FROZEN_BACKUP}}`],
  [
    'badValue',
    'players[0].createdAt',
    edited(({ players }) => (players[0].createdAt = '2026-02-30T09:00:00Z')),
  ],
  ['missingRally', 'games[0]', edited(({ rallies }) => rallies.splice(3, 4))],
  ['wrongScore', 'games[0]', edited(({ rallies }) => rallies.splice(14, 1))],
  ['wrongScore', 'games[0]', edited(({ rallies }) => (rallies[0].scoreAAfter = 7))],
  [
    'wrongResult',
    'matches[0]',
    edited((file) => {
      const [last] = file.games.splice(2, 1);
      file.rallies = file.rallies.filter(({ gameId }) => gameId !== last.id);
    }),
  ],
  ['noteTooLong', 'matches[0]', edited(({ matches }) => (matches[0].note = 'x'.repeat(501)), FROZEN_V2)],
  ['badCall', 'rallies[0]', edited(({ rallies }) => (rallies[0].filled = true), FROZEN_V2)],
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

test.each([
  [['Sample final', '2026-04-01', 'Player 1', '選手 二'], ({ rallies }) => rallies.splice(3, 4)],
  [['Sample final', '2026-04-01', 'Player 1', '選手 二'], ({ rallies }) => (rallies[3].shotType = 7)],
  [['選手 二', '西高校'], ({ players }) => delete players[1].createdAt],
  [[], ({ matches }) => matches.unshift(null)],
])('a refusal names %j', async (about, change) => {
  await expect(restoredFrom(edited(change))).rejects.toMatchObject({ detail: { about } });
});

test.each([
  ['', '['],
  ['{"app":"badminton-score-analysis","version":2,"players":', '['],
  ['{"app":"badminton-score-analysis","version":2,"players":[', '{},'],
  ['{"rows":[', '{"id":1},'],
])('%j and megabytes of %j are refused without being parsed', async (start, filler) => {
  const parse = jest.spyOn(JSON, 'parse');
  const refusal = await restoredFrom(start.padEnd(4_000_000, filler)).catch((error) => error);
  const calls = parse.mock.calls.length;
  parse.mockRestore();
  expect([refusal.code, calls]).toEqual(['notBackup', 0]);
});

test('a file over 100 MB is refused without being read', async () => {
  const file = { size: 100 * 1024 * 1024 + 1, bytes: jest.fn(fileOf('').bytes) };
  await expect(compareBackup((await deviceWith()).repository, file, noProgress)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(file.bytes).not.toHaveBeenCalled();
});

test("a new match may not reuse the id of another match's game", async () => {
  const repository = await restoredFrom(FROZEN_BACKUP);
  const before = await contentsOf(repository);
  await expect(
    restoreFile(repository, FROZEN_BACKUP.replaceAll(before.records[0].match.id, 'copy')),
  ).rejects.toMatchObject({ code: 'repeatedId' });
  expect(await contentsOf(repository)).toEqual(before);
});
