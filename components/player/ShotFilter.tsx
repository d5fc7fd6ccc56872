import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Choices } from '@/components/ui/Choice';
import { useText } from '@/hooks/useText';
import { SHOT_TYPES, type ShotType } from '@/services/rules/model';

export function ShotFilter({
  value,
  onChange,
}: {
  value: ShotType | null;
  onChange: (shot: ShotType | null) => void;
}): ReactElement {
  const { t } = useText();
  const options = [null, ...SHOT_TYPES].map((shot) => ({
    value: shot,
    label: shot ? t(`shot.${shot}`) : t('zones.allShots'),
    testID: `zone-shot-${shot ?? 'all'}`,
  }));
  return (
    <ScrollView horizontal>
      <Choices inLine label={t('zones.shotFilter')} options={options} value={value} onChange={onChange} />
    </ScrollView>
  );
}
