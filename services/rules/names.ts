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

/** Indexes the players once. A search gives those that contain the query, or else the nearest spellings. */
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
    if (!wanted) return everyone;
    const inName = entries.filter(({ name }) => name.includes(wanted));
    const inTeam = entries.filter(({ name, team }) => team.includes(wanted) && !name.includes(wanted));
    const found =
      inName.length + inTeam.length ? [...inName, ...inTeam] : index.search(wanted).map(({ item }) => item);
    return found.map(({ player }) => player);
  };
}
