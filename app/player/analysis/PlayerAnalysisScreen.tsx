import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { View as NativeView, type ScrollViewInstance } from 'react-native';
import { Loaded } from '@/app/Loaded';
import { rallyRoute, type ScreenProps } from '@/app/routes';
import { useRallyList } from '@/app/useRallyList';
import { RallyListSheet } from '@/components/charts/RallyListSheet';
import { FarDown, Page, Section } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { FilterSheet } from '@/components/player/analysis/FilterSheet';
import { FilterSummary } from '@/components/player/analysis/FilterSummary';
import { PointsDetail } from '@/components/player/analysis/PointsDetail';
import { PointsOverview } from '@/components/player/analysis/PointsOverview';
import { TrendCard } from '@/components/player/analysis/TrendCard';
import { EmptyState } from '@/components/shared/EmptyState';
import { useNameOf } from '@/components/shared/names';
import { Warning } from '@/components/shared/Warning';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { usePlayerAnalysis } from '@/hooks/analyses';
import { useHistory, useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { type MatchFilter, NO_FILTER } from '@/services/analysis/filter';
import type { History } from '@/services/matches';
import { localDay } from '@/services/rules/days';
import { FORMATS, type ShotType } from '@/services/rules/model';
import { ZoneSection } from './ZoneSection';

interface Props extends ScreenProps<'PlayerAnalysis'> {
  history: History;
}

const FORMAT_CHOICES = [null, ...FORMATS];

/** Draws nothing. It puts an analysis that is one tap away into the cache. */
function AnalysedAhead({
  records,
  playerId,
  filter,
}: {
  records: History['records'];
  playerId: string;
  filter: MatchFilter;
}): null {
  usePlayerAnalysis(records, playerId, filter);
  return null;
}

function PlayerAnalysisView({ history, navigation, route }: Props): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const nameOf = useNameOf();
  const { playerId } = route.params;
  const name = nameOf(playerId);
  const [today] = useState(() => localDay(new Date()));
  const [filter, setFilter] = useState<MatchFilter>({ ...NO_FILTER, matchId: route.params.matchId ?? null });
  const [shot, setShot] = useState<ShotType | null>(null);
  const [isFiltering, setIsFiltering] = useState(false);
  const { list, open, close } = useRallyList(history);
  const page = useRef<ScrollViewInstance>(null);
  const zonesTop = useRef(0);

  const analysis = usePlayerAnalysis(history.records, playerId, filter);
  // What lies below the first screenful follows a frame later.
  const below = useDeferredValue<typeof analysis | null>(analysis, null);
  const settledFilter = useDeferredValue(filter);
  const matches = history.records.map(({ match }) => match);

  const changeFilter = (change: Partial<MatchFilter>): void => setFilter((now) => ({ ...now, ...change }));

  const filterSheet = isFiltering && (
    <FilterSheet
      playerId={playerId}
      matches={matches}
      players={players}
      today={today}
      filter={filter}
      onChange={changeFilter}
      onDismiss={() => setIsFiltering(false)}
    />
  );
  const listSheet = list && (
    <RallyListSheet
      {...list}
      playerId={playerId}
      onOpen={(view) => navigation.push('MatchDetail', rallyRoute(view))}
      onDismiss={close}
    />
  );
  return (
    <Screen
      sheet={filterSheet || listSheet}
      header={
        <TitleBar
          title={name}
          subtitle={players.find(({ id }) => id === playerId)?.team}
          onBack={navigation.goBack}
          action={{
            testID: 'filters',
            look: 'tinted',
            label: t('filter.title'),
            onPress: () => setIsFiltering(true),
          }}
        />
      }
    >
      <Page ref={page}>
        <Choices
          label={t('setup.format')}
          value={filter.format}
          onChange={(format) => changeFilter({ format })}
          options={FORMAT_CHOICES.map((value) => ({
            value,
            label: t(`format.${value ?? 'both'}`),
            testID: `filter-${value ?? 'both'}`,
          }))}
        />
        <View className="flex-row items-center">
          <View className="flex-1">
            <FilterSummary
              analysis={analysis}
              filter={filter}
              match={matches.find(({ id }) => id === filter.matchId)}
            />
          </View>
          {analysis.hasEnoughData && (
            <Button
              tight
              testID="to-zones"
              look="link"
              icon="arrow-downward"
              label={t('zones.jump')}
              onPress={() => page.current?.scrollTo({ y: zonesTop.current })}
            />
          )}
        </View>
        {history.unreadableCount > 0 && (
          <Warning text={t('points.unreadable', { count: history.unreadableCount })} />
        )}
        {analysis.hasEnoughData ? (
          <PointsOverview analysis={analysis} onOpen={open} />
        ) : (
          <EmptyState icon="bar-chart" title={t('points.notEnough')} hint={t('points.notEnoughHint')} />
        )}
        {analysis.hasEnoughData && below?.hasEnoughData && (
          <>
            <NativeView onLayout={({ nativeEvent }) => (zonesTop.current = nativeEvent.layout.y)}>
              <ZoneSection
                records={below.records}
                playerId={playerId}
                name={name}
                shot={shot}
                onShot={setShot}
                onOpen={open}
                onCompare={() => navigation.navigate('CompareZones', { playerId, filter, shot })}
              />
            </NativeView>
            <FarDown>
              <Section title={t('points.detail')}>
                <PointsDetail points={below.points} onOpen={open} />
                <TrendCard trend={below.trend} />
              </Section>
            </FarDown>
            {FORMAT_CHOICES.map((format) => (
              <AnalysedAhead
                key={format}
                records={history.records}
                playerId={playerId}
                filter={{ ...settledFilter, format }}
              />
            ))}
          </>
        )}
      </Page>
    </Screen>
  );
}

export function PlayerAnalysisScreen(props: ScreenProps<'PlayerAnalysis'>): ReactElement {
  const { playerId } = props.route.params;
  const nameOf = useNameOf();
  return (
    <Loaded query={useHistory(playerId)} title={nameOf(playerId)}>
      {(history) => <PlayerAnalysisView {...props} history={history} />}
    </Loaded>
  );
}
