import type { ReactElement } from 'react';
import { Notice } from '@/components/shared/Notice';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useCheckup } from '@/hooks/useCheckup';
import { useText } from '@/hooks/useText';
import { useRepair } from '../backup/useRepair';

function DamageNotice({ text }: { text: string }): ReactElement {
  const repair = useRepair();
  return (
    <>
      <Notice warns text={text} action={repair.button} />
      {repair.dialog}
    </>
  );
}

/** Says what is wrong with the stored data, and offers Repair. */
export function FaultWarnings(): ReactElement | null {
  const { t } = useText();
  const { faults } = useLibrary();
  const { lostMatches, lostPlayers, hasDamagedMatch, percentFull } = useCheckup();
  const newer = faults.filter(({ fault }) => fault === 'newerData');
  const damage = [
    ...faults.map(
      ({ key, fault }) => fault === 'damaged' && t('repair.damaged', { subject: t(`subject.${key}`) }),
    ),
    lostMatches && t('repair.lostMatches', { count: lostMatches }),
    lostPlayers && t('repair.lostPlayers', { count: lostPlayers }),
    hasDamagedMatch && t('repair.damagedMatch'),
  ].filter(Boolean);
  if (damage.length + newer.length === 0 && !percentFull) return null;
  return (
    <View testID="faults" className="gap-2 pb-2">
      {damage.length > 0 && <DamageNotice text={damage.join('\n')} />}
      {newer.map(({ key }) => (
        <Notice key={key} warns text={t('problem.newerData', { subject: t(`subject.${key}`) })} />
      ))}
      {percentFull !== null && (
        <Notice warns testID="storage-full" text={t('backup.nearlyFull', { percent: percentFull })} />
      )}
    </View>
  );
}
