import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Legend } from '@/components/charts/Legend';
import { useSideMarks } from '@/components/court/Markers';
import { courtAspect } from '@/components/court/projection';
import { BADGES_WIDTH, ReviewCourt } from '@/components/court/ReviewCourt';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { GUTTER } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { type Format, type GameRecord, SIDES } from '@/services/rules/model';
import type { Step } from '@/services/rules/steps';
import { stepCaption } from './step-caption';

interface Props {
  format: Format;
  played: GameRecord;
  selected?: Step;
  onEdit: (step: Step) => void;
}

const PADDING = 2 * GUTTER;
const CONTROLS_WIDTH = 104;

/** The small court, which stays in view while the point list scrolls. It grows to show all points. */
export function PointPanel({ format, played, selected, onEdit }: Props): ReactElement {
  const { t } = useText();
  const { width, height } = useWindowDimensions();
  const marks = useSideMarks();
  const [showsAll, setShowsAll] = useState(false);
  const beside = width > height;
  const isLarge = beside || showsAll;
  const courtWidth = beside
    ? width * 0.38
    : Math.min(
        width - PADDING - (isLarge ? 0 : CONTROLS_WIDTH + 8),
        height * (isLarge ? 0.2 : 0.13) * courtAspect() + BADGES_WIDTH,
      );
  const counted = played.rallies.slice(0, played.countedRallies);
  const caption = selected ? stepCaption(t, format, selected) : t('match.selectRally');
  const withoutSpot = counted.filter((rally) => rally.landingX === null).length;
  return (
    <View
      className={`justify-center border-line bg-surface px-4 py-1.5 ${beside ? 'border-l' : 'border-t'}`}
      style={beside ? { width: courtWidth + PADDING + 1 } : undefined}
    >
      <Text
        testID="selected-rally"
        aria-live="polite"
        kind={selected ? 'tag' : 'caption'}
        tone={selected ? 'ink' : 'soft'}
        tight
      >
        {showsAll && !selected ? t('match.withoutSpot', { count: withoutSpot }) : caption}
      </Text>
      <View className={isLarge ? 'gap-1' : 'flex-row items-end gap-2'}>
        <View className="grow">
          <ReviewCourt
            width={courtWidth}
            format={format}
            label={showsAll ? t('match.allPoints') : caption}
            rallies={showsAll ? counted : undefined}
            selected={selected?.last}
          />
        </View>
        {showsAll && (
          <Legend items={SIDES.map((side) => ({ ...marks[side], label: t('match.wonBy', { side }) }))} />
        )}
        <View
          className={isLarge ? 'flex-row justify-end gap-2' : 'gap-1'}
          style={isLarge ? undefined : { width: CONTROLS_WIDTH }}
        >
          <Chip
            testID="edit-rally"
            className={selected ? '' : 'opacity-40'}
            icon="edit"
            label={t('common.edit')}
            aria-label={t('edit.title')}
            disabled={!selected}
            onPress={() => selected && onEdit(selected)}
          />
          <Chip
            testID="all-points"
            role="switch"
            label={t('match.allPoints')}
            selected={showsAll}
            onPress={() => setShowsAll(!showsAll)}
          />
        </View>
      </View>
    </View>
  );
}
