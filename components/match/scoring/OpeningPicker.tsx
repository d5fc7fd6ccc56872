import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Lineup, type Opening, SIDES } from '@/services/rules/model';
import { otherSide, playersOn, sideOf, slotName } from '@/services/rules/sides';
import { useShortNames } from './short-names';

interface Props {
  lineup: Lineup;
  /** Who may serve. */
  servers: string[];
  opening: Opening;
  /** `next` is for the service after a Set score. */
  turn?: 'first' | 'next';
  onChange: (change: Partial<Opening>) => void;
}

const WIDEST_DIALOG = 510;
// A tile's edges and its badge.
const AROUND_NAME = 46;

/** Asks for the server and the receiver, each only if there is a choice. */
export function OpeningPicker({
  lineup,
  servers,
  opening,
  turn = 'first',
  onChange,
}: Props): ReactElement | null {
  const { t } = useText();
  const nameOf = useNameOf();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const tileWidth = (Math.min(width * 0.8, WIDEST_DIALOG) - 32) / (isWide ? 4 : 2);
  const shortName = useShortNames(lineup, tileWidth - AROUND_NAME, 14);
  const receivers = playersOn(lineup, otherSide(sideOf(lineup, opening.firstServerId)));

  function field(role: keyof Opening, name: 'server' | 'receiver', ids: string[]): ReactElement | false {
    const label = t(`service.${turn}.${name}`);
    const rows = ids.length > 2 ? SIDES.map((side) => playersOn(lineup, side)) : [ids];
    return (
      ids.length > 1 && (
        <View role="radiogroup" aria-label={label} className={isWide ? 'flex-1' : ''}>
          <Field label={label}>
            {rows.map((row) => (
              <View key={row[0]} className="flex-row gap-1.5">
                {row.map((id) => (
                  <Choice
                    key={id}
                    testID={`first-${name}-${slotName(lineup, id)}`}
                    label={shortName(id)}
                    aria-label={nameOf(id)}
                    leading={<SideBadge side={sideOf(lineup, id)} />}
                    selected={opening[role] === id}
                    className="flex-1"
                    onPress={() => onChange({ [role]: id })}
                  />
                ))}
              </View>
            ))}
          </Field>
        </View>
      )
    );
  }
  if (servers.length < 2 && receivers.length < 2) return null;
  return (
    <View className={`gap-3 ${isWide ? 'flex-row' : ''}`}>
      {field('firstServerId', 'server', servers)}
      {field('firstReceiverId', 'receiver', receivers)}
    </View>
  );
}
