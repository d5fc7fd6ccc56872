import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { MatchSummary } from '@/components/match/MatchSummary';
import { PointPanel } from '@/components/match/PointPanel';
import { RallyRow } from '@/components/match/RallyRow';
import { ScoreSheet } from '@/components/match/sheet/ScoreSheet';
import { Notice } from '@/components/shared/Notice';
import { Choices } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { MatchRecord } from '@/services/rules/model';
import { gamesInResult } from '@/services/rules/progress';
import { stepsOf, stepWith } from '@/services/rules/steps';
import { Loaded } from '../Loaded';
import type { ScreenProps } from '../routes';
import { THIS_LAUNCH } from './launch';
import { MatchActions } from './MatchActions';
import { MatchMenu } from './MatchMenu';
import { NoteDialog } from './NoteDialog';
import { ServiceDialog } from './scoring/ServiceDialog';
import { useDropSpentScoring } from './useDropSpentScoring';

/** A choice that starts as the route says, and follows whenever the route says otherwise. */
function useChoiceFrom(param: string | undefined): [string | undefined, (chosen: string) => void] {
  const [choice, setChoice] = useState({ param, chosen: param });
  return [choice.param === param ? choice.chosen : param, (chosen) => setChoice({ param, chosen })];
}

function MatchDetail({
  record,
  navigation,
  route: { params },
}: ScreenProps<'MatchDetail'> & { record: MatchRecord }): ReactElement {
  const { t, day } = useText();
  const { width, height } = useWindowDimensions();
  const [chosenGameId, chooseGame] = useChoiceFrom(params.gameId);
  const [rallyId, chooseRally] = useChoiceFrom(params.rallyId);
  const [showsSheet, setShowsSheet] = useState(false);
  const [open, setOpen] = useState<'menu' | 'note' | 'service' | null>(null);
  const close = (): void => setOpen(null);
  useDropSpentScoring(record);

  const { match } = record;
  const games = record.games.filter(
    (each) => each.rallies.length > 0 || gamesInResult(record).includes(each),
  );
  // A match that ended between games names a game that was never begun.
  const played =
    games.find(({ game }) => game.id === chosenGameId) ?? games.at(chosenGameId ? -1 : 0) ?? record.games[0];
  const shown = { matchId: match.id, gameId: played.game.id };
  const steps = stepsOf(played.rallies);
  const selected = rallyId ? stepWith(played, rallyId) : undefined;
  const selectedId = selected?.last.id;
  const [openedAt] = useState(() => steps.findIndex(({ last }) => last.id === selectedId));

  const header = (
    <View className="gap-2 pb-2">
      {match.isGuessed && (
        <Notice
          testID="guessed"
          icon="build"
          text={t('matches.guessedHint')}
          action={{
            testID: 'check-match',
            label: t('matches.check'),
            onPress: () => navigation.navigate('MatchEdit', { matchId: match.id }),
          }}
        />
      )}
      <MatchSummary
        record={record}
        games={games}
        gameId={shown.gameId}
        onGame={chooseGame}
        onNote={() => setOpen('note')}
      />
      <MatchActions
        record={record}
        shown={played}
        justFinished={params.finishedIn === THIS_LAUNCH && chosenGameId === params.gameId}
      />
      <Choices
        label={t('match.view')}
        options={[
          { value: false, label: t('scoring.pointList'), testID: 'view-points' },
          // Once the sheet is open, it has this id itself.
          { value: true, label: t('scoreSheet.title'), testID: showsSheet ? undefined : 'score-sheet' },
        ]}
        value={showsSheet}
        onChange={setShowsSheet}
      />
    </View>
  );
  return (
    <Screen
      header={
        <TitleBar
          title={match.title || t('match.title')}
          subtitle={day(match.date)}
          onBack={navigation.goBack}
          action={{
            testID: 'graph',
            look: 'link',
            label: t('graph.short'),
            onPress: () => navigation.push('MatchGraph', shown),
          }}
          onMenu={() => setOpen('menu')}
        />
      }
      sheet={
        open === 'menu' && <MatchMenu record={record} played={played} onOpen={setOpen} onDismiss={close} />
      }
    >
      <View className={`flex-1 ${width > height ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <CardList
            inset
            data={showsSheet ? [] : steps}
            keyExtractor={({ last }) => last.id}
            initialScrollIndex={openedAt > 0 ? openedAt - 1 : undefined}
            ItemSeparatorComponent={null}
            ListHeaderComponent={header}
            ListEmptyComponent={
              showsSheet ? (
                <ScoreSheet record={record} played={played} selectedId={selectedId} onSelect={chooseRally} />
              ) : (
                <Text tone="soft" className="py-6 text-center">
                  {t(match.status === 'in_progress' ? 'match.noRallies' : 'match.notPlayed')}
                </Text>
              )
            }
            renderItem={({ item: { last, rallies }, index }) => (
              <RallyRow
                testID={`rally-${last.seq}`}
                match={match}
                rally={last}
                filledCount={last.filled ? rallies.length : undefined}
                isCounted={rallies[0].seq <= played.countedRallies}
                isFirst={index === 0}
                isLast={index === steps.length - 1}
                selected={last.id === selectedId}
                onPress={() => chooseRally(last.id)}
              />
            )}
          />
        </View>
        {steps.length > 0 && (
          <PointPanel
            format={match.format}
            played={played}
            selected={selected}
            onEdit={({ last }) => navigation.navigate('RallyEdit', { ...shown, rallyId: last.id })}
          />
        )}
      </View>
      {open === 'note' && <NoteDialog match={match} onDismiss={close} />}
      {open === 'service' && <ServiceDialog record={record} played={played} onDismiss={close} />}
    </Screen>
  );
}

export function MatchDetailScreen(props: ScreenProps<'MatchDetail'>): ReactElement {
  const { t } = useText();
  return (
    <Loaded query={useRecord(props.route.params.matchId)} title={t('match.title')}>
      {(record) => <MatchDetail {...props} record={record} />}
    </Loaded>
  );
}
