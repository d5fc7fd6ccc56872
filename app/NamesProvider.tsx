import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Names } from '@/components/shared/names';
import { type Library, useLibraryQuery } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { shownNames } from '@/services/export/shown-names';
import type { Player } from '@/services/rules/model';

const playersIn = ({ players }: Library): Player[] => players;

/** Every row and score needs names, so they are looked up here once and not by a query each. */
export function NamesProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useText();
  const players = useLibraryQuery(playersIn).data;
  const lookups = useMemo(() => {
    const names = shownNames(players ?? []);
    const byId = new Map(players?.map((player) => [player.id, player]));
    return {
      nameOf: (playerId: string) => names.get(playerId) ?? t('players.unknown'),
      playerOf: (playerId: string) => byId.get(playerId),
    };
  }, [players, t]);
  return <Names value={lookups}>{children}</Names>;
}
