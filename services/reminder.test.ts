import { matchOf } from '@/testing/samples';
import { matchesDueForBackup } from './reminder';

const april = (day) => new Date(Date.UTC(2026, 3, day)).toISOString();
const on = (day, status = 'completed') => matchOf('singles', { status, updatedAt: april(day) });

test.each([
  ['a week with no backup', [on(3)], null, 1],
  ['six days', [on(4)], null, 0],
  ['a match still in play', [on(1, 'in_progress')], null, 0],
  ['an old backup that holds every match', [on(1)], april(2), 0],
  ['an old backup and a new match', [on(1), on(9)], april(2), 0],
  ['one overdue match and one new', [on(1), on(3, 'abandoned'), on(9)], april(2), 2],
])('the backup reminder after %s', (_, matches, lastBackupAt, count) => {
  expect(matchesDueForBackup(matches, lastBackupAt, Date.parse(april(10)))).toBe(count);
});
