import { metresToLine } from '@/components/court/lines';
import { openingState } from '@/services/rules/play';
import { matchOf, OPENING } from '@/testing/samples';
import { draftFrom, outlookOf } from './draft';

function outlookAt(x, metresPastNet, format = 'singles') {
  const match = matchOf(format);
  const tap = { spot: { x, y: 0.5 + metresPastNet / 13.4 }, tolerance: 0 };
  return outlookOf(match, openingState(match, OPENING, 1), draftFrom(tap));
}

test.each([
  [0.5, 0.99, null, { A: 'in', B: 'net' }],
  [0.5, -0.3, null, { A: 'net', B: 'in' }],
  [0.03, 0.3, null, { A: 'out', B: 'net' }],
  [0.5, 1.01, 'A1', null],
  [0.5, -1.01, 'B1', null],
])('at x %d, %d m past the net, %s is preselected and the buttons say %j', (x, metres, hitterId, calls) => {
  expect(outlookAt(x, metres)).toMatchObject({ hitterId, calls });
});

test('in doubles the calls at the net use the doubles lines', () => {
  expect(outlookAt(0.03, 0.3, 'doubles').calls).toEqual({ A: 'in', B: 'net' });
});

test('the magnifier knows how far away the nearest line is, inside the court and out', () => {
  expect(metresToLine({ x: 0.3, y: 0.8 })).toBeCloseTo(1.22);
  expect(metresToLine({ x: 0.3, y: 1.1 })).toBeCloseTo(1.34);
});
