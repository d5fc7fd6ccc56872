import { type ReactElement, useState } from 'react';
import { SideBadge } from '@/components/shared/SideBadge';
import { Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { ScoringSystem, Side } from '@/services/rules/model';
import { resultProblem } from '@/services/rules/scores';
import { explainScore, readScore, type TypedScore } from './scoring/typed-score';

interface Props {
  index: number;
  system: ScoringSystem;
  value: TypedScore;
  onChange: (value: TypedScore) => void;
}

/** One game's final score, and why no game can end so. */
export function GameResultField({ index, system, value, onChange }: Props): ReactElement {
  const { t } = useText();
  const [isTyping, setIsTyping] = useState(false);
  const problem = value.A && value.B ? resultProblem(system, readScore(value)) : null;
  // On the way to 15–21 the score reads 15–2, which is no mistake yet.
  const isHalfTyped = isTyping && Math.min(value.A.length, value.B.length) < 2;
  const input = (side: Side): ReactElement => (
    <View className="w-14">
      <Input
        testID={`result-${index}-${side}`}
        kind="number"
        label={t('setup.gamePoints', { index, side })}
        initialText={value[side]}
        onChangeText={(text) => onChange({ ...value, [side]: text })}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
    </View>
  );
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <Text kind="label" tone="soft" tight whole className="flex-1">
          {t('match.game', { index })}
        </Text>
        <SideBadge side="A" />
        {input('A')}
        {input('B')}
        <SideBadge side="B" />
      </View>
      {problem && !isHalfTyped && (
        <Text role="alert" kind="secondary" tone="danger">
          {explainScore(t, problem)}
        </Text>
      )}
    </View>
  );
}
