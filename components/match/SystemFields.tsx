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
  return (
    <>
      <View className="flex-row flex-wrap items-end gap-2">
        <View className="min-w-[140px] flex-1">
          <GameLengthSelect
            testID="game-length"
            label={t('setup.points')}
            value={value.pointsPerGame}
            onChange={(pointsPerGame) =>
              onChange({ ...value, pointsPerGame, cap: preferredCap(settings, pointsPerGame) })
            }
          />
        </View>
        <View className="min-w-[140px] flex-1">
          <Select
            testID="best-of"
            label={t('setup.bestOf')}
            options={MATCH_LENGTHS.map((games) => ({ value: games, label: t(`setup.bestOf${games}`) }))}
            value={value.bestOf}
            onChange={(bestOf) => onChange({ ...value, bestOf })}
          />
        </View>
      </View>
      <Field label={t('setup.cap')}>
        <Choices
          wraps
          label={t('setup.cap')}
          options={CAP_CHOICES[value.pointsPerGame].map((cap) => ({
            value: cap,
            label: capLabel(cap),
            testID: `cap-${cap}`,
          }))}
          value={value.cap}
          onChange={(cap) => onChange({ ...value, cap })}
        />
      </Field>
    </>
  );
}
