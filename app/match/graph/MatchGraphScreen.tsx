import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Loaded } from '@/app/Loaded';
import { rallyRoute, type ScreenProps } from '@/app/routes';
import { FigureSheet, type OpenedFigure } from '@/components/charts/FigureSheet';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { EndingNotice } from '@/components/match/graph/EndingNotice';
import { MatchFigures } from '@/components/match/graph/MatchFigures';
import { PointSources } from '@/components/match/graph/PointSources';
import { ProgressionCard } from '@/components/match/graph/ProgressionCard';
import { EmptyState } from '@/components/shared/EmptyState';
import { useNameOf } from '@/components/shared/names';
import { matchTitle } from '@/components/shared/wording';
import { Choices } from '@/components/ui/Choice';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { analyseMatch, gamesWithRallies, type Progression } from '@/services/analysis/match';
import type { RallyView } from '@/services/analysis/views';
import type { MatchRecord } from '@/services/rules/model';

function MatchGraph({
  record,
  navigation,
  route,
}: ScreenProps<'MatchGraph'> & { record: MatchRecord }): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { match } = record;
  const games = gamesWithRallies(record).map(({ game }) => game);
  const [chosenId, setChosenId] = useState(route.params.gameId ?? null);
  const gameId = games.some(({ id }) => id === chosenId) ? chosenId : null;
  const analysis = useMemo(() => analyseMatch(record, gameId), [record, gameId]);
  // What lies below the first screenful follows a frame later.
  const below = useDeferredValue<typeof analysis | null>(analysis, null);
  const [opened, open] = useState<OpenedFigure | null>(null);

  const openRally = (view: RallyView): void => navigation.push('MatchDetail', rallyRoute(view));
  const chart = (progression: Progression): ReactElement => (
    <ProgressionCard
      key={progression.played.game.id}
      match={match}
      progression={progression}
      onOpen={openRally}
    />
  );
  return (
    <Screen
      header={
        <TitleBar
          title={t('graph.title')}
          subtitle={matchTitle(t, match, nameOf)}
          onBack={navigation.goBack}
        />
      }
      sheet={
        opened && (
          <FigureSheet {...opened} views={analysis.views} onOpen={openRally} onDismiss={() => open(null)} />
        )
      }
    >
      {games.length === 0 ? (
        <Page>
          <EndingNotice match={match} />
          <EmptyState
            icon="show-chart"
            title={t('graph.empty')}
            hint={match.status === 'in_progress' ? t('graph.emptyHint') : undefined}
          />
        </Page>
      ) : (
        <Page>
          <EndingNotice match={match} />
          {games.length > 1 && (
            <Choices
              label={t('match.games')}
              value={gameId}
              onChange={setChosenId}
              options={[
                { value: null, label: t('graph.wholeMatch'), testID: 'graph-match' },
                ...games.map(({ id, index }) => ({
                  value: id,
                  label: t('match.game', { index }),
                  testID: `graph-game-${index}`,
                })),
              ]}
            />
          )}
          {chart(analysis.games[0])}
          {below?.games.slice(1).map(chart)}
          {below && (
            <PointSources
              match={match}
              analysis={below}
              onOpen={open}
              onPlayer={(playerId) => navigation.push('PlayerAnalysis', { playerId, matchId: match.id })}
            />
          )}
          {below && below.views.length > below.filledCount && (
            <MatchFigures match={match} analysis={below} onOpen={open} />
          )}
        </Page>
      )}
    </Screen>
  );
}

export function MatchGraphScreen(props: ScreenProps<'MatchGraph'>): ReactElement {
  const { t } = useText();
  return (
    <Loaded query={useRecord(props.route.params.matchId)} title={t('graph.title')}>
      {(record) => <MatchGraph {...props} record={record} />}
    </Loaded>
  );
}
