import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Legend } from '@/components/charts/Legend';
import { sideMark } from '@/components/court/Markers';
import { courtAspect } from '@/components/court/projection';
import { ReviewCourt } from '@/components/court/ReviewCourt';
import { joined, rallyEnding } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Format, type GameRecord, type Rally, SIDES } from '@/services/rules/model';

interface Props {
  format: Format;
  played: GameRecord;
  selected?: Rally;
  showsAll: boolean;
  onShowAll: (showsAll: boolean) => void;
  onEdit: () => void;
}

/** The small court, which stays in view while the point list scrolls. */
export function PointPanel({ format, played, selected, showsAll, onShowAll, onEdit }: Props): ReactElement {
  const { t } = useText();
  const { width, height } = useWindowDimensions();
  const beside = width > height;
  const courtWidth = beside ? width * 0.38 : Math.min(width - 24, height * 0.2 * courtAspect());
  const counted = played.rallies.slice(0, played.countedRallies);
  const caption = selected
    ? joined(t('rally.number', { seq: selected.seq }), rallyEnding(t, format, selected))
    : t('match.selectRally');
  const withoutSpot = counted.filter((rally) => rally.landingX === null).length;
  return (
    <View
      className={`justify-center gap-1 border-line bg-surface px-3 pb-2 ${beside ? 'border-l' : 'border-t'}`}
      style={beside ? { width: courtWidth + 25 } : undefined}
    >
      <ReviewCourt
        width={courtWidth}
        format={format}
        label={showsAll ? t('match.allPoints') : caption}
        rallies={showsAll ? counted : []}
        selected={selected}
      />
      {showsAll && (
        <Legend items={SIDES.map((side) => ({ ...sideMark(side), label: t('match.wonBy', { side }) }))} />
      )}
      <View className="flex-row items-center gap-1.5">
        <Text
          testID="selected-rally"
          aria-live="polite"
          kind={selected ? 'tag' : 'caption'}
          tone={selected ? 'ink' : 'soft'}
          tight
          className="flex-1"
        >
          {showsAll && !selected ? t('match.withoutSpot', { count: withoutSpot }) : caption}
        </Text>
        <Choice
          testID="all-points"
          role="switch"
          label={t('match.allPoints')}
          selected={showsAll}
          onPress={() => onShowAll(!showsAll)}
        />
        <Button
          tight
          testID="edit-rally"
          look="tinted"
          label={t('common.edit')}
          aria-label={t('edit.title')}
          disabled={!selected}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
