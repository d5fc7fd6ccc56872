import { type ReactElement, useState } from 'react';
import { Loaded } from '@/app/Loaded';
import type { ScreenProps } from '@/app/routes';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { GameSpots } from '@/components/match/graph/interval/GameSpots';
import { LastRallies } from '@/components/match/graph/interval/LastRallies';
import { OutcomeColumn } from '@/components/match/graph/interval/OutcomeColumn';
import { EmptyState } from '@/components/shared/EmptyState';
import { useNameOf } from '@/components/shared/names';
import { sideNames } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { briefOn } from '@/services/analysis/interval';
import { OUTCOMES } from '@/services/analysis/views';
import { type GameRecord, type Match, type Side, SIDES } from '@/services/rules/model';
import { findGame } from '@/services/rules/progress';

function SideBrief({ match, played }: { match: Match; played: GameRecord }): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const [side, setSide] = useState<Side>('A');
  const brief = briefOn(match, played, side);
  return (
    <>
      <Choices
        label={t('interval.side')}
        value={side}
        onChange={setSide}
        options={SIDES.map((value) => ({
          value,
          label: `${value} · ${sideNames(match, value, nameOf)}`,
          testID: `interval-side-${value}`,
        }))}
      />
      <Card>
        <View className="flex-row gap-4">
          {OUTCOMES.map((outcome) => (
            <OutcomeColumn key={outcome} brief={brief} outcome={outcome} />
          ))}
        </View>
        <GameSpots format={match.format} side={side} sources={brief.points.sources} />
      </Card>
      <LastRallies format={match.format} side={side} steps={brief.recent} />
    </>
  );
}

/** One game on one screen, for a coach who has a minute. */
export function IntervalScreen({ navigation, route }: ScreenProps<'Interval'>): ReactElement {
  const { t } = useText();
  const { matchId, gameId } = route.params;
  return (
    <Loaded query={useRecord(matchId)} title={t('interval.title')}>
      {(record) => {
        const played = findGame(record, gameId);
        const title = played ? t('interval.game', { index: played.game.index }) : t('interval.title');
        return (
          <Screen header={<TitleBar title={title} onBack={navigation.goBack} />}>
            <Page>
              {played?.countedRallies ? (
                <SideBrief match={record.match} played={played} />
              ) : (
                <EmptyState icon="timer" title={t('graph.empty')} hint={t('graph.emptyHint')} />
              )}
              <Button
                testID="interval-done"
                label={t('interval.toCourt')}
                onPress={() => navigation.popTo('Scoring', { matchId }, { merge: true })}
              />
            </Page>
          </Screen>
        );
      }}
    </Loaded>
  );
}
