import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { joined } from '@/components/shared/wording';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Landing, type Lineup, SIDES } from '@/services/rules/model';
import { playersOn, sideOf, slotName } from '@/services/rules/sides';
import type { Outlook } from './draft';
import { useShortNames } from './short-names';

interface Props {
  lineup: Lineup;
  value: string | null;
  calls?: Outlook['calls'];
  onChange: (playerId: string) => void;
}

interface HitterProps extends Pick<Props, 'lineup' | 'onChange'> {
  id: string;
  name: string;
  call?: Landing;
  selected: boolean;
}

// What the margins, the tiles' own edges and their badges take from the window's shorter side.
const AROUND_NAMES = 145;

const Hitter = memo(function Hitter({
  lineup,
  id,
  name,
  call,
  selected,
  onChange,
}: HitterProps): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  return (
    <Choice
      testID={`hitter-${slotName(lineup, id)}`}
      label={name}
      aria-label={joined(nameOf(id), call && t(`rally.wouldBe.${call}`))}
      lines={1}
      leading={<SideBadge side={sideOf(lineup, id)} />}
      selected={selected}
      className="grow"
      onPress={() => onChange(id)}
    >
      {call && (
        <Text
          kind="tag"
          tone={call === 'in' ? 'won' : 'lost'}
          maxFontSizeMultiplier={1}
          whole
          className="-mt-px text-center"
        >
          {t(`rally.wouldBe.${call}`)}
        </Text>
      )}
    </Choice>
  );
});

export function HitterPicker({ lineup, value, calls, onChange }: Props): ReactElement {
  const { t } = useText();
  const { width, height } = useWindowDimensions();
  const shortName = useShortNames(lineup, (Math.min(width, height) - AROUND_NAMES) / 2, 14);
  return (
    <View role="radiogroup" aria-label={t('rally.whoHit')} className="flex-row gap-1.5">
      {SIDES.map((side) => (
        <View key={side} className="flex-1 gap-1.5">
          {playersOn(lineup, side).map((id) => (
            <Hitter
              key={id}
              lineup={lineup}
              id={id}
              name={shortName(id)}
              call={calls?.[side]}
              selected={id === value}
              onChange={onChange}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
