// Unicode's right-to-left blocks, and the marks that turn text around.
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/**
 * Keeps a right-to-left name from trading places with its neighbours in a sentence. Other text is unchanged.
 * The first mark holds the line left to right where its direction is guessed from its first letter.
 */
export const isolated = (text: string): string =>
  RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;
