import type { ReactElement, ReactNode } from 'react';
import { Names } from '@/components/shared/names';
import type { NameOf } from '@/components/shared/wording';
import { type Library, useLibraryQuery } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { Player } from '@/services/rules/model';

const playersIn = ({ players }: Library): Player[] => players;

/** Every row and score needs names, so they are looked up here once and not by a query each. */
export function NamesProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useText();
  const players = useLibraryQuery(playersIn).data;
  const names = new Map(players?.map(({ id, name }) => [id, name]));
  const nameOf: NameOf = (playerId) => names.get(playerId) ?? t('players.unknown');
  return <Names value={nameOf}>{children}</Names>;
}
