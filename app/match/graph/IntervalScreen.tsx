import { type ReactElement, useState } from 'react';
import { Loaded } from '@/app/Loaded';
import type { ScreenProps } from '@/app/routes';
import { Card } from '@/components/layout/Card';
import { Page, useCardWidth } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { GameSpots } from '@/components/match/graph/interval/GameSpots';
import { LastRallies } from '@/components/match/graph/interval/LastRallies';
import { OutcomeColumn } from '@/components/match/graph/interval/OutcomeColumn';
import { Countdown } from '@/components/match/scoring/Countdown';
import { useShortNames } from '@/components/match/scoring/short-names';
import { EmptyState } from '@/components/shared/EmptyState';
import { joined, sideNames } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { TEXT_KINDS } from '@/constants/type';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { analyseMatch } from '@/services/analysis/match';
import { OUTCOMES } from '@/services/analysis/views';
import { type MatchRecord, type Side, SIDES } from '@/services/rules/model';
import { pauseIn } from '@/services/rules/pauses';
import { findGame } from '@/services/rules/progress';

/** The side's letter and the padding. */
const BESIDE_NAMES = 36;

function SideBrief({ record, gameId }: { record: MatchRecord; gameId: string }): ReactElement {
  const { t } = useText();
  const [side, setSide] = useState<Side>('A');
  const { match } = record;
  const nameWidth = (useCardWidth() / 2 - BESIDE_NAMES) / match.sideA.length;
  const nameOf = useShortNames(match, nameWidth, TEXT_KINDS.label[0]);
  const analysis = analyseMatch(record, gameId);
  if (analysis.views.length === 0)
    return <EmptyState icon="timer" title={t('graph.empty')} hint={t('graph.emptyHint')} />;
  return (
    <>
      <Choices
        label={t('interval.side')}
        value={side}
        onChange={setSide}
        options={SIDES.map((value) => ({
          value,
          label: joined(value, sideNames(match, value, nameOf)),
          testID: `interval-side-${value}`,
        }))}
      />
      <Card>
        <View className="flex-row gap-4">
          {OUTCOMES.map((outcome) => (
            <OutcomeColumn key={outcome} counted={analysis.sides[side]} outcome={outcome} />
          ))}
        </View>
        <GameSpots format={match.format} side={side} analysis={analysis} />
      </Card>
      <LastRallies format={match.format} side={side} steps={analysis.games[0].steps} />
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
        const pause = played && pauseIn(record, played);
        const title = played ? t('match.game', { index: played.game.index }) : t('interval.title');
        return (
          <Screen
            header={
              <TitleBar title={title} onBack={navigation.goBack}>
                {pause && (
                  <View className="pr-3">
                    <Countdown endsAt={pause.endsAt} kind="score" />
                  </View>
                )}
              </TitleBar>
            }
          >
            <Page>
              <SideBrief record={record} gameId={gameId} />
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
