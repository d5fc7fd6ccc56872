import { lightFormat } from 'date-fns/lightFormat';

/** The device's calendar day, never UTC's. */
export const localDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export function isCalendarDay(text: string): boolean {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(time) && new Date(time).getUTCDate() === Number(text.slice(8));
}
