import type { ReactElement } from 'react';
import { Choices } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { MATCH_LENGTHS, type ScoringSystem, type Settings } from '@/services/rules/model';
import { CAP_CHOICES, preferredCap } from '@/services/rules/play';
import { GameLengthSelect } from './GameLengthSelect';

interface Props {
  value: ScoringSystem;
  settings: Settings;
  onChange: (value: ScoringSystem) => void;
}

export function SystemFields({ value, settings, onChange }: Props): ReactElement {
  const { t } = useText();
  const capLabel = (cap: number): string => {
    if (cap === value.pointsPerGame) return t('setup.capNoDeuce', { cap });
    return value.pointsPerGame === 15 && cap === 21 ? t('setup.capBwf', { cap }) : String(cap);
  };
  // A restored match may have a cap that is not on offer.
  const caps = [...new Set([...CAP_CHOICES[value.pointsPerGame], value.cap])];
  const capField = {
    label: t('setup.cap'),
    options: caps.map((cap) => ({ value: cap, label: capLabel(cap), testID: `cap-${cap}` })),
    value: value.cap,
    onChange: (cap: number) => onChange({ ...value, cap }),
  };
  return (
    <View>
      <GameLengthSelect
        testID="game-length"
        label={t('setup.points')}
        value={value.pointsPerGame}
        onChange={(pointsPerGame) =>
          onChange({ ...value, pointsPerGame, cap: preferredCap(settings, pointsPerGame) })
        }
      />
      <Select
        testID="best-of"
        label={t('setup.bestOf')}
        options={MATCH_LENGTHS.map((games) => ({ value: games, label: t(`setup.bestOf${games}`) }))}
        value={value.bestOf}
        onChange={(bestOf) => onChange({ ...value, bestOf })}
      />
      {caps.length > 1 ? (
        <Field label={capField.label}>
          <Choices {...capField} />
        </Field>
      ) : (
        <Select testID="cap" {...capField} />
      )}
    </View>
  );
}
