import { memo, type ReactElement, type ReactNode } from 'react';
import { Choice } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { SHOT_TYPES, type ShotType } from '@/services/rules/model';

interface Props {
  hasHitter: boolean;
  canServe: boolean;
  /** Leave it out where a tap saves at once. */
  value?: ShotType | null;
  onPick: (shot: ShotType | null) => void;
  /** Shares the last row with "Skip shot". */
  children?: ReactNode;
}

interface KeyProps {
  shot: ShotType | null;
  disabled: boolean;
  selected?: boolean;
  onPick: Props['onPick'];
}

const ROWS = [SHOT_TYPES.slice(0, 3), SHOT_TYPES.slice(3, 6), SHOT_TYPES.slice(6)];

const ShotKey = memo(function ShotKey({ shot, onPick, ...state }: KeyProps): ReactElement {
  const { t } = useText();
  return (
    <Choice
      {...state}
      testID={`shot-${shot ?? 'skip'}`}
      label={shot ? t(`shot.${shot}`) : t('rally.skipShot')}
      className={shot ? 'flex-1' : 'flex-[2]'}
      onPress={() => onPick(shot)}
    />
  );
});

/** Every shot keeps its place; one that does not apply is disabled, never removed. */
export function ShotPicker({ hasHitter, canServe, value, onPick, children }: Props): ReactElement {
  const keyFor = (shot: ShotType | null): ReactElement => (
    <ShotKey
      key={shot}
      shot={shot}
      disabled={shot === 'serve' ? !canServe : !hasHitter}
      selected={value === undefined ? undefined : value === shot}
      onPick={onPick}
    />
  );
  return (
    <View className="grow gap-1.5">
      {ROWS.map((row) => (
        <View key={row[0]} className="grow flex-row gap-1.5">
          {row.map(keyFor)}
        </View>
      ))}
      <View className="grow flex-row gap-1.5">
        {children}
        {keyFor(null)}
      </View>
    </View>
  );
}
