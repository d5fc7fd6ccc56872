import type { Player } from './model';

// Zero-width spaces arrive with names pasted from chats and web pages.
const BLANKS = /[\s\u200B\u2060]/g;

export const comparable = (text: string): string => text.normalize('NFKC').toLowerCase().replace(BLANKS, '');

export const codePoints = (text: string): number => [...text].length;

/** Two players with the same identity are one person. */
export const identityOf = ({ name, team }: Pick<Player, 'name' | 'team'>): string =>
  `${comparable(name)} ${comparable(team)}`;
