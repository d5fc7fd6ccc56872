import Fuse from 'fuse.js';
import type { Player } from './model';

// Zero-width spaces arrive with names pasted from chats and web pages.
const BLANKS = /[\s\u200B\u2060]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;

export const comparable = (text: string): string => text.normalize('NFKC').toLowerCase().replace(BLANKS, '');

export const codePoints = (text: string): number => [...text].length;

/** Two players with the same identity are one person. */
export const identityOf = ({ name, team }: Pick<Player, 'name' | 'team'>): string =>
  `${comparable(name)} ${comparable(team)}`;

const searchable = (text: string): string =>
  comparable(text).replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));

/** Indexes the players once. The search gives them by name when the query is blank, else best match first. */
export function playerSearch(players: readonly Player[]): (query: string) => Player[] {
  const entries = players
    .map((player) => ({ player, name: searchable(player.name), team: searchable(player.team) }))
    .sort((a, b) => (a.name === b.name ? 0 : a.name < b.name ? -1 : 1));
  const everyone = entries.map(({ player }) => player);
  const index = new Fuse(entries, {
    keys: [{ name: 'name', weight: 2 }, 'team'],
    threshold: 0.34,
    ignoreLocation: true,
    isCaseSensitive: true,
  });
  return (query) => {
    const wanted = searchable(query);
    return wanted ? index.search(wanted).map(({ item }) => item.player) : everyone;
  };
}
