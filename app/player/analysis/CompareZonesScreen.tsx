import { type ReactElement, useState } from 'react';
import { Loaded } from '@/app/Loaded';
import type { ScreenProps } from '@/app/routes';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { PeriodFields } from '@/components/player/analysis/PeriodFields';
import { ShotFilter } from '@/components/player/analysis/ShotFilter';
import { type Compared, ZoneComparison } from '@/components/player/analysis/ZoneComparison';
import { PlayerPicker } from '@/components/player/PlayerPicker';
import { useNameOf } from '@/components/shared/names';
import { joined, periodText } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choice';
import { usePlayerAnalysis, useZones } from '@/hooks/analyses';
import { useHistory, useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { halvesOf, type MatchFilter, passesFilter, spanOf } from '@/services/analysis/filter';
import { localDay } from '@/services/rules/days';
import type { MatchRecord, ShotType } from '@/services/rules/model';

const MODES = ['periods', 'players'] as const;
const NO_RECORDS: MatchRecord[] = [];

function useCompared(
  title: string,
  records: MatchRecord[],
  playerId: string,
  filter: MatchFilter,
  shot: ShotType | null,
): Compared {
  const analysis = usePlayerAnalysis(records, playerId, filter);
  return { title, analysis, zones: useZones(analysis.records, playerId, shot) };
}

function CompareZones({
  records,
  navigation,
  route,
}: ScreenProps<'CompareZones'> & { records: MatchRecord[] }): ReactElement {
  const wording = useText();
  const { t } = wording;
  const { players } = useLibrary();
  const nameOf = useNameOf();
  const { playerId, filter } = route.params;
  // One match cannot be split into periods, so periods reach beyond it.
  const periodFilter = { ...filter, matchId: null };
  const matches = records
    .map(({ match }) => match)
    .filter((match) => passesFilter(match, playerId, periodFilter));
  const [today] = useState(() => localDay(new Date()));
  const [mode, setMode] = useState<(typeof MODES)[number]>('periods');
  const [periods, setPeriods] = useState(() => halvesOf(matches));
  const [shot, setShot] = useState(route.params.shot);
  const [otherId, setOtherId] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const byPlayer = mode === 'players';
  const secondId = (byPlayer && otherId) || playerId;
  const secondRecords = useHistory(secondId).data?.records ?? NO_RECORDS;
  const titleOf = (at: 0 | 1, id: string): string =>
    byPlayer ? nameOf(id) : periodText(wording, periods[at]);
  const filterOf = (at: 0 | 1): MatchFilter => (byPlayer ? filter : { ...periodFilter, ...periods[at] });
  const first = useCompared(titleOf(0, playerId), records, playerId, filterOf(0), shot);
  const second = useCompared(titleOf(1, secondId), secondRecords, secondId, filterOf(1), shot);

  const pick = (id: string): void => {
    setOtherId(id);
    setIsPicking(false);
  };
  return (
    <Screen
      header={
        <TitleBar
          title={t('compare.title')}
          subtitle={joined(
            nameOf(playerId),
            filter.format && t(`format.${filter.format}`),
            filter.opponentId && t('filter.against', { name: nameOf(filter.opponentId) }),
          )}
          onBack={navigation.goBack}
        />
      }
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
        {byPlayer && (
          <Button
            testID="compare-with"
            look="tinted"
            icon="person"
            label={otherId ? nameOf(otherId) : t('compare.with')}
            onPress={() => setIsPicking(true)}
          />
        )}
        {(!byPlayer || otherId) && <ZoneComparison first={first} second={second} />}
        {!byPlayer &&
          periods.map((period, at) => (
            <Card key={at} title={t(at ? 'compare.secondPeriod' : 'compare.firstPeriod')}>
              <PeriodFields
                testID={`period-${at + 1}`}
                period={period}
                span={spanOf(matches, today)}
                onChange={(changed) => setPeriods(at ? [periods[0], changed] : [changed, periods[1]])}
              />
            </Card>
          ))}
        <Card title={t('zones.shotFilter')}>
          <ShotFilter value={shot} onChange={setShot} />
        </Card>
      </Page>
    </Screen>
  );
}

export function CompareZonesScreen(props: ScreenProps<'CompareZones'>): ReactElement {
  const { t } = useText();
  return (
    <Loaded query={useHistory(props.route.params.playerId)} title={t('compare.title')}>
      {({ records }) => <CompareZones {...props} records={records} />}
    </Loaded>
  );
}
