import { unparse } from 'papaparse';

export type CsvValue = string | number | null | undefined;

// What a spreadsheet would run as a formula (Japanese Excel takes full-width signs too), or turn into a date.
const NOT_READ_AS_TEXT = /^[=+\-@\t\r＝＋－＠]|^\d\d?[-/]\d\d?$/;

export const csvLines = (rows: CsvValue[][]): string =>
  rows.length ? `${unparse(rows, { escapeFormulae: NOT_READ_AS_TEXT })}\r\n` : '';

/** Without the byte-order mark, Japanese Excel reads the file as Shift JIS. */
export const csvFile = (header: string[], lines: string[]): string =>
  `\uFEFF${csvLines([header])}${lines.join('')}`;
