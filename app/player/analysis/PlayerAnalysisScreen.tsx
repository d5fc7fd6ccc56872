import { type ReactElement, useRef, useState } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { Loaded } from '@/app/Loaded';
import { rallyRoute, type ScreenProps } from '@/app/routes';
import { playerReport } from '@/app/sharing/player-report';
import { useHandOut } from '@/app/sharing/useHandOut';
import { FigureSheet, type OpenedFigure } from '@/components/charts/FigureSheet';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Basis } from '@/components/player/analysis/Basis';
import { FilterChips } from '@/components/player/analysis/FilterChips';
import { FilterSheet } from '@/components/player/analysis/FilterSheet';
import { HeadToHead } from '@/components/player/analysis/HeadToHead';
import { PairCard, PartnerList } from '@/components/player/analysis/Pairs';
import { PointsBars } from '@/components/player/analysis/PointsBars';
import { SummaryView } from '@/components/player/analysis/SummaryView';
import { TrendCard } from '@/components/player/analysis/TrendCard';
import { underShot, zoneName } from '@/components/player/analysis/wording';
import type { OpenZone } from '@/components/player/analysis/ZoneCell';
import { ZoneDetail } from '@/components/player/analysis/ZoneDetail';
import { ZonesView } from '@/components/player/analysis/ZonesView';
import { EmptyState } from '@/components/shared/EmptyState';
import { useNameOf } from '@/components/shared/names';
import { Notice } from '@/components/shared/Notice';
import { IconButton } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chip';
import { type Collected, useRecordsOf } from '@/hooks/collected';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { type MatchFilter, NO_FILTER, passesFilter } from '@/services/analysis/filter';
import { viewsOf } from '@/services/analysis/views';
import type { Half, Zone } from '@/services/analysis/zones';
import { FORMATS, type MatchRecord, type ShotType } from '@/services/rules/model';
import { AnalysisHeader, type AnalysisView } from './AnalysisHeader';
import { useAnalysis } from './useAnalysis';

interface Props extends ScreenProps<'PlayerAnalysis'> {
  history: Collected<MatchRecord>;
}

type Opened = OpenedFigure & { place?: { half: Half; zone: Zone } };

function PlayerAnalysis({ history, navigation, route }: Props): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const { print } = useHandOut();
  const today = useToday();
  const { playerId, ...given } = route.params;
  const [filter, setFilter] = useState<MatchFilter>({ ...NO_FILTER, ...given });
  const [view, setView] = useState<AnalysisView>('summary');
  const [shot, setShot] = useState<ShotType | null>(null);
  const [isFiltering, setIsFiltering] = useState(false);
  const [opened, setOpened] = useState<Opened | null>(null);
  const page = useRef<ScrollViewInstance>(null);
  const { records, summary, zones, partner } = useAnalysis(
    history.items,
    playerId,
    filter,
    view === 'zones' ? shot : null,
  );
  const { profile } = summary;
  const matches = history.items.map(({ match }) => match);
  const unreadableCount = history.unreadable.filter((match) => passesFilter(match, playerId, filter)).length;
  const isGone = matches.length === 0 && !players.some(({ id }) => id === playerId);

  function show(next: AnalysisView): void {
    setView(next);
    page.current?.scrollTo({ y: 0, animated: false });
  }
  function changeFilter(change: Partial<MatchFilter>): void {
    setFilter((now) => ({ ...now, ...change }));
    // The pair's figures head that view.
    if (change.partnerId) show('points');
  }
  const openZone: OpenZone = (half, zone) =>
    setOpened({
      title: underShot(t, zoneName(t, half, zone, zones.hands), zones),
      figure: zones[half][zone],
      place: { half, zone },
    });
  function compare(): void {
    const chosen = Object.entries({ ...filter, shot }).filter(([, value]) => value);
    navigation.navigate('CompareZones', { playerId, ...Object.fromEntries(chosen) });
  }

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
  const place = opened?.place;
  const listSheet = opened && (
    <FigureSheet
      {...opened}
      views={records.flatMap(viewsOf)}
      header={place && ((rallies) => <ZoneDetail {...place} zones={zones} rallies={rallies} />)}
      onOpen={(rally) => navigation.push('MatchDetail', rallyRoute(rally))}
      onDismiss={() => setOpened(null)}
    />
  );
  const shown = profile.hasEnoughData && view;
  return (
    <Screen
      sheet={filterSheet || listSheet}
      header={
        <AnalysisHeader playerId={playerId} view={view} onView={show}>
          <IconButton
            testID="print-report"
            icon="print"
            label={t('report.print')}
            disabled={!shown || !profile.others}
            onPress={() => void print((words) => playerReport(words, summary, unreadableCount))}
          />
        </AnalysisHeader>
      }
    >
      <Page ref={page}>
        <FilterChips filter={{ ...filter, format: null }} matches={matches} onChange={changeFilter}>
          <Chips
            wraps
            label={t('filter.format')}
            value={filter.format}
            onChange={(format) => changeFilter({ format })}
            options={[null, ...FORMATS].map((value) => ({
              value,
              label: t(`format.${value ?? 'both'}`),
              testID: `filter-${value ?? 'both'}`,
            }))}
          />
          <Chip testID="filters" icon="tune" label={t('filter.title')} onPress={() => setIsFiltering(true)} />
        </FilterChips>
        {unreadableCount > 0 && <Notice warns text={t('points.unreadable', { count: unreadableCount })} />}
        <Basis profile={profile} onMatches={() => navigation.push('PlayerMatches', { playerId })} />
        {filter.opponentId && records.length > 0 && (
          <HeadToHead
            profile={profile}
            records={records}
            onMatch={(matchId) => navigation.push('MatchDetail', { matchId })}
          />
        )}
        {!shown && (
          <EmptyState
            icon="bar-chart"
            title={t(isGone ? 'points.gone' : 'points.notEnough')}
            hint={t(isGone ? 'points.goneHint' : 'points.notEnoughHint')}
          />
        )}
        {shown === 'summary' && <SummaryView summary={summary} onOpen={setOpened} onZone={openZone} />}
        {shown === 'points' && (
          <>
            {partner && <PairCard pair={[profile, partner]} onOpen={setOpened} />}
            <PointsBars profile={profile} onOpen={setOpened} />
            <TrendCard profile={profile} />
            {profile.hasDoubles && !partner && (
              <PartnerList profile={profile} onPick={(partnerId) => changeFilter({ partnerId })} />
            )}
          </>
        )}
        {shown === 'zones' && (
          <ZonesView
            zones={zones}
            playerId={playerId}
            records={records}
            onShot={setShot}
            onOpen={setOpened}
            onZone={openZone}
            onCompare={compare}
          />
        )}
      </Page>
    </Screen>
  );
}

export function PlayerAnalysisScreen(props: ScreenProps<'PlayerAnalysis'>): ReactElement {
  const { playerId } = props.route.params;
  const nameOf = useNameOf();
  return (
    <Loaded query={useRecordsOf(playerId)} title={nameOf(playerId)}>
      {(history) => <PlayerAnalysis {...props} history={history} />}
    </Loaded>
  );
}
