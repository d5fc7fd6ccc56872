import type { ReactElement } from 'react';
import { Pill, type PillLook } from '@/components/ui/Pill';
import { useText } from '@/hooks/useText';
import type { Match } from '@/services/rules/model';

const LOOKS = {
  in_progress: 'accent',
  completed: 'grey',
  abandoned: 'notice',
  damaged: 'lost',
  newerData: 'lost',
} as const satisfies Record<string, PillLook>;

/** Why a match's games cannot be read. */
export type MatchFault = 'damaged' | 'newerData';

export function StatusBadge({ match, fault }: { match: Match; fault?: MatchFault }): ReactElement {
  const { t } = useText();
  const status = fault ?? match.status;
  return <Pill label={t(`status.${status}`)} look={LOOKS[status]} />;
}
