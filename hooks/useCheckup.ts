import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { checkStorage, type Checkup } from '@/services/repair';
import { Refusal } from '@/services/rules/refusal';
import { quietly } from '@/services/storage/values';
import { useRepository } from './DataProvider';
import { useLibrary } from './reads';

export interface Findings extends Checkup {
  /** A match on screen is damaged. */
  hasDamagedMatch: boolean;
}

// Late and seldom, so that neither launch nor a change of tab waits for it.
const DELAY_MS = 700;
const FRESH_MS = 60_000;
const ALL_WELL: Findings = { lostMatches: 0, lostPlayers: 0, percentFull: null, hasDamagedMatch: false };

const hasMetDamage = (client: QueryClient): boolean =>
  client
    .getQueryCache()
    .getAll()
    .some(
      (query) =>
        query.isActive() && query.state.error instanceof Refusal && query.state.error.code === 'damaged',
    );

const isAllWell = (findings: Findings): boolean => !Object.values(findings).some(Boolean);

export function useCheckup(): Findings {
  const repository = useRepository();
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const library = useLibrary();
  const [findings, setFindings] = useState(ALL_WELL);
  // A warning goes as soon as its cause does.
  const delay = findings === ALL_WELL ? DELAY_MS : 0;

  useEffect(() => {
    if (!isFocused) return;
    async function check(): Promise<void> {
      const checkup = await client.fetchQuery({
        queryKey: ['checkup'],
        queryFn: () => checkStorage(repository),
        staleTime: FRESH_MS,
      });
      const found = { ...checkup, hasDamagedMatch: hasMetDamage(client) };
      setFindings(isAllWell(found) ? ALL_WELL : found);
    }
    const timer = setTimeout(() => void quietly(check()), delay);
    return () => clearTimeout(timer);
  }, [repository, client, isFocused, library, delay]);

  return findings;
}
