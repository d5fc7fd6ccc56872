import type { Player } from '../rules/model';
import { plainText } from './spelling';

export const playerTexts = ({ name, team }: Player): string[] => [name, team];

/** Émile stands among the Es, and カトウ beside かとう. */
export function byName<Named extends { name: string }>(list: readonly Named[]): Named[] {
  return list
    .map((named) => ({ named, key: plainText(named.name) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -1 : 1))
    .map(({ named }) => named);
}
