import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { joined, scoreAfter } from '@/components/shared/wording';
import { useText } from '@/hooks/useText';
import { consequencesOfRallies } from '@/services/rules/consequences';
import type { GameRecord, MatchRecord } from '@/services/rules/model';
import { type Step, withoutStep } from '@/services/rules/steps';
import { ConsequencesDialog } from './ConsequencesDialog';
import { stepCaption } from './step-caption';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  step: Step;
  title: string;
  label: string;
  locked?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Names a rally or Set score with its score, and says what the match is without it. */
export function RemoveStepDialog({ record, played, step, title, label, ...dialog }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { last } = step;
  const subject = [
    joined(t('match.game', { index: played.game.index }), scoreAfter(last)),
    joined(stepCaption(t, record.match.format, step), last.hitterId && nameOf(last.hitterId)),
  ].join('\n');
  return (
    <ConsequencesDialog
      {...dialog}
      removal={{ title, subject, label }}
      consequences={consequencesOfRallies(record, played.game.id, withoutStep(played, step))}
    />
  );
}
