import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { type Side, SIDES } from '@/services/rules/model';

interface Props {
  /** A column beside the court, not a row beneath it. */
  beside: boolean;
  canUndo: boolean;
  onUndo: () => void;
  onNet: () => void;
  onPoint: (side: Side) => void;
}

const KEY = 'min-h-[52px] items-center justify-center rounded-lg border px-0.5';
const SIDE_KEYS = { A: 'border-teal-600 bg-teal-50', B: 'border-orange-600 bg-orange-50' } as const;

export function ScoringBar({ beside, canUndo, onUndo, onNet, onPoint }: Props): ReactElement {
  const { t } = useText();
  return (
    <View className={`gap-1.5 p-2 ${beside ? 'w-32' : 'flex-row'}`}>
      <Tappable
        testID="undo"
        disabled={!canUndo}
        className={`${KEY} flex-1 ${canUndo ? 'border-field bg-surface' : 'border-line bg-page'}`}
        onPress={onUndo}
      >
        <Icon name="undo" size={20} color={canUndo ? COLORS.ink : COLORS.muted} />
        <Text kind="tag" tone={canUndo ? 'ink' : 'muted'} tight>
          {t('scoring.undo')}
        </Text>
      </Tappable>
      <Tappable testID="net" className={`${KEY} flex-[1.4] border-ink bg-ink`} onPress={onNet}>
        <Text kind="label" tone="onSolid" tight className="text-center">
          {t('rally.net')}
        </Text>
      </Tappable>
      {SIDES.map((side) => (
        <Tappable
          key={side}
          testID={`point-${side}`}
          aria-label={t('rally.pointOnlyTo', { side })}
          className={`${KEY} flex-[1.1] ${SIDE_KEYS[side]}`}
          onPress={() => onPoint(side)}
        >
          <Text kind="row" tone={side} tight>{`${side} +1`}</Text>
          <Text kind="fine" tone={side} tight className="text-center">
            {t('rally.pointOnly')}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
