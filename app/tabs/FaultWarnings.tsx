import type { ReactElement } from 'react';
import { Warning } from '@/components/shared/Warning';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';

/** Says which of the stored lists cannot be read. */
export function FaultWarnings(): ReactElement | null {
  const { t } = useText();
  const { faults } = useLibrary();
  if (faults.length === 0) return null;
  return (
    <View testID="faults" className="gap-2 pb-2">
      {faults.map(({ key, fault }) => (
        <Warning
          key={key}
          text={`${t(`problem.${fault}`, { subject: t(`subject.${key}`) })}${fault === 'damaged' ? `\n${t('problem.wayOut')}` : ''}`}
        />
      ))}
    </View>
  );
}
