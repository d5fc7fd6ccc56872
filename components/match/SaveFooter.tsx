import { type ReactElement, useState } from 'react';
import { useText } from '@/hooks/useText';
import type { Consequences } from '@/services/rules/consequences';
import { ConsequencesDialog } from './ConsequencesDialog';
import { FormFooter } from './FormFooter';

interface Props {
  label?: string;
  problem: string | null;
  isSaving: boolean;
  /** What saving would do to the results. */
  foresee: () => Consequences | null | undefined;
  onSave: () => void;
}

/** The Save of a correction. One that changes a result says so first. */
export function SaveFooter({ label, problem, isSaving, foresee, onSave }: Props): ReactElement {
  const { t } = useText();
  const [consequences, setConsequences] = useState<Consequences | null>(null);
  function announceOrSave(): void {
    const foreseen = foresee();
    if (foreseen) setConsequences(foreseen);
    else onSave();
  }
  return (
    <>
      <FormFooter
        testID="save"
        label={label ?? t('common.save')}
        problem={problem}
        disabled={isSaving}
        onPress={announceOrSave}
      />
      {consequences && (
        <ConsequencesDialog
          consequences={consequences}
          onConfirm={() => {
            setConsequences(null);
            onSave();
          }}
          onDismiss={() => setConsequences(null)}
        />
      )}
    </>
  );
}
