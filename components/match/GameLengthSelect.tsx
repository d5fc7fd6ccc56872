import type { ReactElement } from 'react';
import { Select } from '@/components/ui/Select';
import { useText } from '@/hooks/useText';
import { GAME_LENGTHS, type GameLength } from '@/services/rules/model';

interface Props {
  label: string;
  testID: string;
  value: GameLength;
  onChange: (value: GameLength) => void;
}

export function GameLengthSelect(props: Props): ReactElement {
  const { t } = useText();
  return (
    <Select
      {...props}
      options={GAME_LENGTHS.map((value) => ({ value, label: t('setup.pointsOption', { points: value }) }))}
    />
  );
}
