import { isCalendarDay, isFormDay } from './days';

test.each([
  ['2028-02-29', true, true],
  ['2000-02-29', true, true],
  ['1900-02-29', false, false],
  ['2027-02-29', false, false],
  ['2027-04-31', false, false],
  ['2027-13-01', false, false],
  ['2027-00-10', false, false],
  ['2027-01-00', false, false],
  ['2027-1-6', false, false],
  ['0027-01-06', true, false],
  ['2207-01-06', true, false],
])('%s is a calendar day: %s; a form takes it: %s', (text, isDay, isTaken) => {
  expect([isCalendarDay(text), isFormDay(text)]).toEqual([isDay, isTaken]);
});
