import { type ReactElement, useState } from 'react';
import { Loaded } from '@/app/Loaded';
import type { ScreenProps } from '@/app/routes';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { FilterChips } from '@/components/player/analysis/FilterChips';
import { PeriodFields } from '@/components/player/analysis/PeriodFields';
import { ShotFilter } from '@/components/player/analysis/ShotFilter';
import { type Compared, ZoneComparison } from '@/components/player/analysis/ZoneComparison';
import { PlayerPicker } from '@/components/player/PlayerPicker';
import { EmptyState } from '@/components/shared/EmptyState';
import { useNameOf } from '@/components/shared/names';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choice';
import { type AllCounts, useAllCounts } from '@/hooks/collected';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { filterFor, halvesOf } from '@/services/analysis/compare';
import { type MatchFilter, NO_FILTER, passesFilter, type Period, spanOf } from '@/services/analysis/filter';
import { profileOf } from '@/services/analysis/profile';
import { zoneFiguresOf } from '@/services/analysis/zone-figures';
import { playsIn } from '@/services/rules/sides';

const MODES = ['periods', 'players'] as const;
const HALF_NAMES = ['first', 'second'] as const;

function CompareZones({
  all,
  navigation,
  route,
}: ScreenProps<'CompareZones'> & { all: AllCounts }): ReactElement {
  const { t } = useText();
  const { players } = useLibrary();
  const nameOf = useNameOf();
  const today = useToday();
  const { playerId, shot: givenShot, ...given } = route.params;
  const [mode, setMode] = useState<(typeof MODES)[number]>('periods');
  const [chosen, setChosen] = useState<MatchFilter>({ ...NO_FILTER, ...given });
  const [shot, setShot] = useState(givenShot ?? null);
  const [typedPeriods, setTypedPeriods] = useState<Period[] | null>(null);
  const [pickedId, setPickedId] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const byPlayer = mode === 'players';
  const otherId = byPlayer ? pickedId : null;
  // One match cannot be split into periods, so periods reach beyond it.
  const filter = byPlayer ? chosen : { ...chosen, matchId: null };
  const matches = all.items.map(({ match }) => match);
  const own = matches.filter((match) => playsIn(match, playerId) && passesFilter(match, playerId, filter));
  const halves = halvesOf(own);
  const periods = typedPeriods ?? halves.map((half) => spanOf(half, today));
  const hasPeriods = !byPlayer && (typedPeriods !== null || own.length > 1);
  const isOneDay = !typedPeriods && periods[0].to === periods[1].from;
  const unreadable = all.unreadable.filter(
    (match) => playsIn(match, playerId) || (otherId && playsIn(match, otherId)),
  );

  function compared(title: string, id: string, under: MatchFilter, counts?: AllCounts['items']): Compared {
    const profile = profileOf(counts ?? all.items, id, under, null);
    return { title, profile, zones: zoneFiguresOf(profile, players, shot) };
  }
  const half = (at: 0 | 1): Compared =>
    compared(
      t(`compare.${isOneDay ? 'matches' : 'period'}.${HALF_NAMES[at]}`),
      playerId,
      { ...filter, ...periods[at] },
      isOneDay ? all.items.filter(({ match }) => halves[at].includes(match)) : all.items,
    );
  function changePeriod(at: number, period: Period): void {
    setTypedPeriods(periods.map((each, place) => (place === at ? period : each)));
    setChosen({ ...chosen, from: null, to: null });
  }
  function pick(id: string): void {
    setPickedId(id);
    setIsPicking(false);
  }

  return (
    <Screen
      header={<TitleBar title={t('compare.title')} subtitle={nameOf(playerId)} onBack={navigation.goBack} />}
      sheet={
        isPicking && (
          <PlayerPicker
            title={t('compare.with')}
            players={players}
            takenIds={[playerId]}
            onPick={pick}
            onDismiss={() => setIsPicking(false)}
          />
        )
      }
    >
      <Page>
        <Choices
          label={t('compare.title')}
          options={MODES.map((value) => ({
            value,
            label: t(`compare.${value}`),
            testID: `compare-${value}`,
          }))}
          value={mode}
          onChange={setMode}
        />
        <FilterChips
          filter={filter}
          matches={matches}
          onChange={(change) => setChosen({ ...chosen, ...change })}
        />
        <ShotFilter value={shot} onChange={setShot} />
        {unreadable.length > 0 && (
          <Notice warns text={t('points.unreadable', { count: unreadable.length })} />
        )}
        {byPlayer && (
          <Button
            testID="compare-with"
            look="tinted"
            icon="person"
            label={otherId ? nameOf(otherId) : t('compare.with')}
            onPress={() => setIsPicking(true)}
          />
        )}
        {otherId && (
          <ZoneComparison
            first={compared(nameOf(playerId), playerId, filter)}
            second={compared(nameOf(otherId), otherId, filterFor(otherId, playerId, filter, matches))}
          />
        )}
        {!byPlayer && !hasPeriods && (
          <EmptyState icon="compare" title={t('compare.tooFew')} hint={t('compare.tooFewHint')} />
        )}
        {hasPeriods && <ZoneComparison first={half(0)} second={half(1)} />}
        {hasPeriods &&
          !isOneDay &&
          periods.map((period, at) => (
            <Card key={at} title={t(`compare.period.${HALF_NAMES[at]}`)}>
              <PeriodFields
                testID={`period-${at + 1}`}
                period={period}
                span={spanOf(own, today)}
                onChange={(changed) => changePeriod(at, changed)}
              />
            </Card>
          ))}
      </Page>
    </Screen>
  );
}

export function CompareZonesScreen(props: ScreenProps<'CompareZones'>): ReactElement {
  const { t } = useText();
  return (
    <Loaded query={useAllCounts()} title={t('compare.title')}>
      {(all) => <CompareZones {...props} all={all} />}
    </Loaded>
  );
}
