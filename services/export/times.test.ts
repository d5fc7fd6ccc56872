import { matchOf, replayed, scripted } from '@/testing/samples';
import { playingTimes } from './times';

const MINUTE = 60_000;

/** A rally a minute from a local time, but for the one at `lateAt`, which is put in the next day. */
function timesOf(script, from, lateAt = -1) {
  const facts = scripted(matchOf('singles', { bestOf: 1 }), script);
  facts.games[0].rallies.forEach((rally, at) => {
    rally.createdAt = new Date(from).getTime() + (at === lateAt ? 24 * 60 : at) * MINUTE;
  });
  return Object.values(playingTimes(replayed(facts)));
}

test.each([
  ['a match scored live', ['A*21', '2026-04-01T10:00'], ['10:00', '10:20']],
  ['one that runs past midnight', ['A*21', '2026-04-01T23:50'], ['23:50', '00:10']],
  ['one in progress', ['A*5', '2026-04-01T10:00'], ['10:00', '']],
  ['one joined late', ['=11-0 A*10', '2026-04-01T10:00'], ['', '10:20']],
  ['a typed result', ['=21-0', '2026-04-01T10:00'], ['', '']],
  ['one scored from video on another day', ['A*21', '2026-04-03T10:00'], ['', '']],
  ['one whose last rally was put in later', ['A*21', '2026-04-01T10:00', 20], ['10:00', '']],
  ['one without rallies', [[], '2026-04-01T10:00'], ['', '']],
])('the start and end of %s', (_, match, times) => {
  expect(timesOf(...match)).toEqual(times);
});
