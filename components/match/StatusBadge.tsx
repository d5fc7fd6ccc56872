import type { ReactElement } from 'react';
import { Pill, type PillLook } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import type { Match } from '@/services/rules/model';

const LOOKS = {
  in_progress: 'accent',
  abandoned: 'notice',
  damaged: 'lost',
  newerData: 'lost',
} as const satisfies Record<string, PillLook>;

/** Why a match's games cannot be read. */
export type MatchFault = 'damaged' | 'newerData';

export function StatusBadge({ match, fault }: { match: Match; fault?: MatchFault }): ReactElement {
  const { t } = useText();
  const status = fault ?? match.status;
  // Nearly every match is completed, so that is said quietly and the others stand out.
  if (status === 'completed')
    return (
      <Text kind="caption" tone="muted" tight className="py-1">
        {t('status.completed')}
      </Text>
    );
  return <Pill label={t(`status.${status}`)} look={LOOKS[status]} />;
}
