import type { Match, MatchRecord } from './rules/model';
import type { Progress, Repository } from './storage/repository-types';

const MATCHES_PER_STEP = 10;

/** Reads matches a few at a time and keeps only what `convert` makes of each. Unreadable ones are left out. */
export async function convertMatches<Item>(
  repository: Repository,
  matches: readonly Match[],
  convert: (record: MatchRecord) => Item,
  onProgress?: Progress,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let at = 0; at < matches.length; at += MATCHES_PER_STEP) {
    await onProgress?.(at / matches.length);
    const step = await repository.read(({ records }) =>
      records.list(matches.slice(at, at + MATCHES_PER_STEP)),
    );
    items.push(...step.records.map(convert));
  }
  return items;
}
