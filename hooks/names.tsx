import { createContext, type ReactElement, type ReactNode, use } from 'react';
import type { Player } from '@/services/rules/model';
import { type Library, useLibraryQuery } from './reads';
import { useText } from './useText';

type NameOf = (playerId: string) => string;

const Names = createContext<NameOf>(String);

const playersIn = ({ players }: Library): Player[] => players;

/** Every row and score needs names, so they are looked up here once and not by a query each. */
export function NamesProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useText();
  const players = useLibraryQuery(playersIn).data;
  const names = new Map(players?.map(({ id, name }) => [id, name]));
  const nameOf: NameOf = (playerId) => names.get(playerId) ?? t('players.unknown');
  return <Names value={nameOf}>{children}</Names>;
}

export const useNameOf = (): NameOf => use(Names);
