import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useNameOf } from '@/components/shared/names';
import { type NameOf, scoreLine, sideNames } from '@/components/shared/wording';
import { type Translate, useText } from '@/hooks/useText';
import type { Consequences } from '@/services/rules/corrections';

interface Props {
  isDeleting: boolean;
  consequences: Consequences | null;
  locked: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

function sentences(t: Translate, { game, match, uncounted }: Consequences, nameOf: NameOf): string[] {
  const lines: string[] = [];
  if (game) {
    const { before, after } = game;
    const figures = { index: after.index, before: scoreLine(before), after: scoreLine(after) };
    if (!after.winnerSide) lines.push(t('edit.reopens', figures));
    else if (after.winnerSide === before.winnerSide) lines.push(t('edit.endsAt', figures));
    else lines.push(t('edit.goesTo', { ...figures, side: after.winnerSide }));
  }
  if (match) {
    lines.push(
      match.winnerSide
        ? t('edit.matchGoesTo', { names: sideNames(match, match.winnerSide, nameOf) })
        : t('edit.matchReopens'),
    );
  }
  if (uncounted !== null)
    lines.push(uncounted ? t('edit.uncounted', { count: uncounted }) : t('edit.allCounted'));
  return lines;
}

/** Says what a correction does to the results before it is saved. */
export function ConsequencesDialog({ isDeleting, consequences, ...dialog }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  return (
    <ConfirmDialog
      {...dialog}
      title={t(isDeleting ? 'edit.deleteTitle' : 'edit.resultChanges')}
      message={consequences ? sentences(t, consequences, nameOf).join('\n\n') : t('edit.laterScores')}
      confirmLabel={t(isDeleting ? 'common.delete' : 'common.save')}
    />
  );
}
