import { type ReactElement, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { usePagePadding } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { PeriodChips } from '@/components/player/analysis/PeriodChips';
import { PeriodFields } from '@/components/player/analysis/PeriodFields';
import { periodText } from '@/components/player/analysis/wording';
import { MemberRow, TeamHeadings } from '@/components/player/team-table';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useAllCounts } from '@/hooks/collected';
import { useCurrent, useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { type Period, type Preset, presetPeriod, spanOf } from '@/services/analysis/filter';
import { memberLineOf } from '@/services/analysis/team';
import { byName } from '@/services/search/players';
import type { ScreenProps } from '../routes';
import { useTeamFilter } from './useTeamFilter';

export function TeamTableScreen({ navigation }: ScreenProps<'TeamTable'>): ReactElement {
  const wording = useText();
  const { t } = wording;
  const today = useToday();
  const { paddingLeft, paddingRight } = usePagePadding();
  const { players, matches } = useLibrary();
  const { team, chip, sheet } = useTeamFilter();
  const counts = useAllCounts();
  const all = useCurrent(counts);
  const [when, setWhen] = useState<Preset | Period>('all');
  const [isChoosing, setIsChoosing] = useState(false);
  const preset = typeof when === 'string' ? when : undefined;
  const period = typeof when === 'string' ? presetPeriod(when, today) : when;
  const members = byName(team?.members ?? players);

  const periodSheet = isChoosing && (
    <Sheet title={t('filter.period')} onDismiss={() => setIsChoosing(false)}>
      <PeriodChips
        value={preset}
        onChange={(value) => {
          setWhen(value);
          setIsChoosing(false);
        }}
      />
      <PeriodFields testID="period" period={period} span={spanOf(matches, today)} onChange={setWhen} />
    </Sheet>
  );
  const nothing = counts.error ? (
    <EmptyState
      icon="error-outline"
      title={t('crash.cannotOpen')}
      action={{ label: t('crash.retry'), look: 'tinted', onPress: () => void counts.refetch() }}
    />
  ) : (
    <Text tone="muted" className="py-10 text-center">
      {t(all ? 'players.empty' : 'teams.counting')}
    </Text>
  );
  return (
    <Screen
      header={<TitleBar title={t('teams.table')} subtitle={t('teams.per100')} onBack={navigation.goBack} />}
      sheet={sheet ?? periodSheet}
    >
      <View className="border-b border-line" style={{ paddingLeft, paddingRight }}>
        <View className="flex-row gap-1.5 py-0.5">
          {chip}
          <Chip
            testID="team-period"
            icon="event"
            label={preset ? t(`filter.preset.${preset}`) : periodText(wording, period)}
            className="shrink"
            onPress={() => setIsChoosing(true)}
          />
        </View>
        <TeamHeadings />
      </View>
      <CardList
        data={all && members}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          all?.unreadable.length ? (
            <View className="pb-2">
              <Notice warns text={t('points.unreadable', { count: all.unreadable.length })} />
            </View>
          ) : null
        }
        ListEmptyComponent={nothing}
        renderItem={({ item: { id } }) => (
          <MemberRow
            line={memberLineOf(all!, players, id, period)}
            onPress={() =>
              navigation.navigate('PlayerAnalysis', {
                playerId: id,
                from: period.from ?? undefined,
                to: period.to ?? undefined,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
