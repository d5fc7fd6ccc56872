import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { MatchDay } from './match-days';

export function DayHeading({
  day: { date, matches },
  onShare,
}: {
  day: MatchDay;
  onShare: () => void;
}): ReactElement {
  const { t, day } = useText();
  return (
    <View testID={`day-${date}`} className="flex-row items-center gap-2">
      <Text role="heading" kind="row" tight whole className="shrink">
        {day(date)}
      </Text>
      <Text kind="caption" tone="muted" tight whole className="grow">
        {t('count.matches', { count: matches.length })}
      </Text>
      <IconButton
        testID={`share-day-${date}`}
        icon="share"
        tone="muted"
        label={t('handOut.shareDay', { day: day(date) })}
        onPress={onShare}
      />
    </View>
  );
}
