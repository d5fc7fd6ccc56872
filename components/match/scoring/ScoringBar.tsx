import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SIDE_CLASSES } from '@/components/ui/theme';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Side } from '@/services/rules/model';

interface Props {
  /** A column beside the court, not a row beneath it. */
  beside: boolean;
  canUndo: boolean;
  canRedo: boolean;
  onUndo: () => void;
  onRedo: () => void;
  onNet: () => void;
  onPoint: (side: Side) => void;
}

const KEY = 'min-h-11 items-center justify-center rounded-[10px]';

function HistoryKey({
  kind,
  enabled,
  onPress,
}: {
  kind: 'undo' | 'redo';
  enabled: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useText();
  const tone = enabled ? 'ink' : 'muted';
  return (
    <Tappable
      testID={kind}
      guard="undo"
      disabled={!enabled}
      className={`${KEY} min-w-11 flex-1 bg-sunken ${enabled ? '' : 'opacity-50'}`}
      onPress={() => onPress()}
    >
      <Icon name={kind} size={20} tone={tone} />
      <Text kind="fine" tone={tone} maxFontSizeMultiplier={1.1} whole>
        {t(`scoring.${kind}`)}
      </Text>
    </Tappable>
  );
}

function PointKey({ side, onPoint }: { side: Side; onPoint: Props['onPoint'] }): ReactElement {
  const { t } = useText();
  const { tint, border } = SIDE_CLASSES[side];
  return (
    <Tappable
      testID={`point-${side}`}
      guard="point"
      aria-label={t('rally.pointOnlyTo', { side })}
      className={`${KEY} flex-1 border ${tint} ${border}`}
      onPress={() => onPoint(side)}
    >
      <Text kind="row" tone={side} maxFontSizeMultiplier={1.2} whole>{`${side} +1`}</Text>
      <Text kind="fine" tone={side} maxFontSizeMultiplier={1.1} whole>
        {t('rally.pointOnly')}
      </Text>
    </Tappable>
  );
}

export function ScoringBar({
  beside,
  canUndo,
  canRedo,
  onUndo,
  onRedo,
  onNet,
  onPoint,
}: Props): ReactElement {
  const { t } = useText();
  return (
    <View className={`gap-1 ${beside ? '' : 'min-h-14 flex-row px-2 pb-1.5 pt-0.5'}`}>
      <View className={`flex-row gap-1 ${beside ? '' : 'flex-[1.15]'}`}>
        <HistoryKey kind="undo" enabled={canUndo} onPress={onUndo} />
        <HistoryKey kind="redo" enabled={canRedo} onPress={onRedo} />
      </View>
      <Tappable testID="net" className={`${KEY} bg-ink px-1 ${beside ? '' : 'flex-1'}`} onPress={onNet}>
        <Text
          kind="label"
          tone="onSolid"
          maxFontSizeMultiplier={1.15}
          whole
          numberOfLines={2}
          className="text-center"
        >
          {t('rally.net')}
        </Text>
      </Tappable>
      {/* These never trade places with the ends, or the next +1 of a run would go to the other side. */}
      <View className={`flex-row gap-1 ${beside ? '' : 'flex-[1.45]'}`}>
        <PointKey side="A" onPoint={onPoint} />
        <PointKey side="B" onPoint={onPoint} />
      </View>
    </View>
  );
}
