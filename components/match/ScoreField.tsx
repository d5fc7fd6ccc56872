import { type ReactElement, useState } from 'react';
import { SideBadge } from '@/components/shared/SideBadge';
import { Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Side } from '@/services/rules/model';
import type { ScoreProblem } from '@/services/rules/scores';
import { explainScore, type TypedScore } from './scoring/typed-score';

interface Props {
  testID: string;
  label: string;
  problem: ScoreProblem | null;
  value: TypedScore;
  onChange: (value: TypedScore) => void;
}

/** Both sides' points, and why the score cannot be. */
export function ScoreField({ testID, label, problem, value, onChange }: Props): ReactElement {
  const { t } = useText();
  const [isTyping, setIsTyping] = useState(false);
  // On the way to 15–21 the score reads 15–2, which is no mistake yet.
  const isHalfTyped = Math.min(value.A.length, value.B.length) < (isTyping ? 2 : 1);
  const input = (side: Side): ReactElement => (
    <View className="w-14">
      <Input
        testID={`${testID}-${side}`}
        kind="number"
        label={t('setup.pointsOf', { label, side })}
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
        <Text kind="label" tone="soft" tight whole numberOfLines={2} className="flex-1">
          {label}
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
