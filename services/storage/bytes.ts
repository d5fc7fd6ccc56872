/** In UTF-8, for one unit of a string's length. Counting bytes is slow, so this bound is tried first. */
export const MAX_BYTES_PER_UNIT = 3;

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;
