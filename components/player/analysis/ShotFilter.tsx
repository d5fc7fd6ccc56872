import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/Chip';
import { useText } from '@/hooks/useText';
import { SHOT_TYPES, type ShotType } from '@/services/rules/model';

interface Props {
  value: ShotType | null;
  onChange: (shot: ShotType | null) => void;
}

export function ShotFilter(choice: Props): ReactElement {
  const { t } = useText();
  const options = [null, ...SHOT_TYPES].map((shot) => ({
    value: shot,
    label: shot ? t(`shot.${shot}`) : t('zones.allShots'),
    testID: `zone-shot-${shot ?? 'all'}`,
  }));
  return <Chips label={t('zones.shotFilter')} options={options} {...choice} />;
}
