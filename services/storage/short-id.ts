// A rally's id is most of its stored size. Two of these digits hold three hex digits of a UUID.
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;
const SHORT_ID = /^[\w-]{22}$/;
const VERBATIM = '=';
const MAX_ID_LENGTH = 64;

const DIGIT_VALUES = new Uint8Array(128);
[...DIGITS].forEach((digit, value) => (DIGIT_VALUES[digit.charCodeAt(0)] = value));
const HEX_TRIPLES = Array.from({ length: 4096 }, (_, value) => value.toString(16).padStart(3, '0'));

export const isId = (value: unknown): value is string =>
  typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH;

/** A UUID as its 22 base64url digits; any other id follows "=" unchanged. */
export function shortenId(id: string): string {
  if (!UUID.test(id)) return VERBATIM + id;
  const hex = `${id.replaceAll('-', '')}0`;
  let short = '';
  for (let at = 0; at < hex.length; at += 3) {
    const value = parseInt(hex.slice(at, at + 3), 16);
    short += DIGITS[value >> 6] + DIGITS[value & 63];
  }
  return short;
}

export function expandId(short: string): string | null {
  if (short.startsWith(VERBATIM)) return isId(short.slice(1)) ? short.slice(1) : null;
  if (!SHORT_ID.test(short)) return null;
  let hex = '';
  for (let at = 0; at < short.length; at += 2) {
    hex += HEX_TRIPLES[(DIGIT_VALUES[short.charCodeAt(at)] << 6) | DIGIT_VALUES[short.charCodeAt(at + 1)]];
  }
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
}
