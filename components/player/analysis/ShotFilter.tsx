import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Choices } from '@/components/ui/Choice';
import { useText } from '@/hooks/useText';
import { SHOT_TYPES, type ShotType } from '@/services/rules/model';

interface Props {
  value: ShotType | null;
  onChange: (shot: ShotType | null) => void;
  /** Shows every shot at once, not on one line that scrolls. */
  wraps?: boolean;
}

export function ShotFilter({ wraps, ...choice }: Props): ReactElement {
  const { t } = useText();
  const options = [null, ...SHOT_TYPES].map((shot) => ({
    value: shot,
    label: shot ? t(`shot.${shot}`) : t('zones.allShots'),
    testID: `zone-shot-${shot ?? 'all'}`,
  }));
  const choices = (
    <Choices inLine wraps={wraps} label={t('zones.shotFilter')} options={options} {...choice} />
  );
  return wraps ? choices : <ScrollView horizontal>{choices}</ScrollView>;
}
