import { lightFormat } from 'date-fns/lightFormat';

const DAY = /^(\d{4})-(\d\d)-(\d\d)$/;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
// The years 0000 to 9999, in milliseconds since 1970.
const FIRST_TIME = -62_167_219_200_000;
const LAST_TIME = 253_402_300_799_999;

/** The days that a form accepts. */
export const FORM_DAYS = { first: '1900-01-01', last: '2099-12-31' } as const;

/** The device's calendar day, never UTC's. */
export const localDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

// Not by `Date.parse`, which accepts month 13 on Hermes.
export function isCalendarDay(text: string): boolean {
  const parts = DAY.exec(text);
  if (!parts) return false;
  const year = Number(parts[1]);
  const month = Number(parts[2]);
  const day = Number(parts[3]);
  const hasLeapDay = month === 2 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return day >= 1 && day <= MONTH_LENGTHS[month - 1] + Number(hasLeapDay);
}

/** For what is typed: a year such as 0027 is a slip. What is already stored need only be a calendar day. */
export const isFormDay = (text: string): boolean =>
  isCalendarDay(text) && text >= FORM_DAYS.first && text <= FORM_DAYS.last;

export const isTime = (value: unknown): value is number =>
  typeof value === 'number' && value >= FIRST_TIME && value <= LAST_TIME;

export const isoTime = (milliseconds: number): string => new Date(milliseconds).toISOString();

/** The latest of some ISO times, or null if there is none. */
export const latestOf = (...times: (string | null | undefined)[]): string | null =>
  times.reduce<string | null>((latest, time) => (time && (!latest || time > latest) ? time : latest), null);
