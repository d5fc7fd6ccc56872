import { useWindowDimensions } from 'react-native';
import { useNameOf } from '@/components/shared/names';
import type { NameOf } from '@/components/shared/wording';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { isolated } from '@/services/export/isolate';
import type { Lineup } from '@/services/rules/model';
import { everyoneIn } from '@/services/rules/sides';
import { shortNames } from './shortening';

const DIRECTION_MARKS = /[\u200E\u2068\u2069]/g;

/** The names of a match's players, for a label `width` points wide in text of `fontSize`. */
export function useShortNames(lineup: Lineup, width: number, fontSize: number): NameOf {
  const nameOf = useNameOf();
  const { fontScale } = useWindowDimensions();
  const ids = everyoneIn(lineup);
  const names = shortNames(
    ids.map((id) => nameOf(id).replace(DIRECTION_MARKS, '')),
    width / fontSize / Math.min(fontScale, TIGHT_TEXT_SCALE),
  );
  return (playerId) => isolated(names[ids.indexOf(playerId)] ?? '');
}
