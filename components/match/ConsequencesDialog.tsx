import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { scoreAfter, scoreLine, sideNames } from '@/components/shared/wording';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import type { Consequences } from '@/services/rules/consequences';

interface Props {
  consequences: Consequences | null;
  /** For a change that takes something away: the question, what goes, and the button. */
  removal?: { title: string; subject: string; label: string };
  locked?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

function Sentences({ games, setScores, lapsed, match, uncounted }: Consequences): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const sentences = [
    ...setScores.map(({ before, after }) =>
      t('edit.setScoreShifts', { before: scoreAfter(before), after: scoreAfter(after) }),
    ),
    ...games.map(({ before, after }) => {
      const figures = { index: after.index, before: scoreLine(before), after: scoreLine(after) };
      if (!after.winnerSide) return t('edit.reopens', figures);
      if (after.winnerSide === before.winnerSide) return t('edit.endsAt', figures);
      return t('edit.goesTo', { ...figures, side: after.winnerSide });
    }),
    match && lapsed && t('edit.retirementLapses', { names: sideNames(match, lapsed.side, nameOf) }),
    match?.winnerSide && t('edit.matchGoesTo', { names: sideNames(match, match.winnerSide, nameOf) }),
    match && !match.winnerSide && t('edit.matchReopens'),
    uncounted === 0 ? t('edit.allCounted') : uncounted && t('edit.uncounted', { count: uncounted }),
  ];
  return <Text>{sentences.filter(Boolean).join('\n\n')}</Text>;
}

/** Says what a correction does to the results before it is saved. */
export function ConsequencesDialog({ consequences, removal, onConfirm, ...dialog }: Props): ReactElement {
  const { t } = useText();
  return (
    <Dialog
      {...dialog}
      title={removal?.title ?? t('edit.resultChanges')}
      action={{
        label: removal?.label ?? t('common.save'),
        look: removal ? 'danger' : 'solid',
        onPress: onConfirm,
      }}
    >
      {removal && <Text kind="label">{removal.subject}</Text>}
      {consequences ? <Sentences {...consequences} /> : <Text>{t('edit.laterScores')}</Text>}
    </Dialog>
  );
}
