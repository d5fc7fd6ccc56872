import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { MatchSummary } from '@/components/match/MatchSummary';
import { PointPanel } from '@/components/match/PointPanel';
import { RallyRow } from '@/components/match/RallyRow';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { MatchRecord } from '@/services/rules/model';
import { findGame } from '@/services/rules/progress';
import { Loaded } from '../Loaded';
import type { ScreenProps } from '../routes';
import { MatchActions } from './MatchActions';

function MatchDetail({
  record,
  navigation,
  route,
}: ScreenProps<'MatchDetail'> & { record: MatchRecord }): ReactElement {
  const { t, day } = useText();
  const { width, height } = useWindowDimensions();
  const [gameId, setGameId] = useState(route.params.gameId);
  const [rallyId, setRallyId] = useState(route.params.rallyId);
  const [showsAll, setShowsAll] = useState(false);

  const { match } = record;
  const played = findGame(record, gameId) ?? record.games[0];
  const selected = played.rallies.find(({ id }) => id === rallyId);
  const [firstShown] = useState(selected && selected.seq > 1 ? selected.seq - 2 : undefined);
  return (
    <Screen
      header={
        <TitleBar
          title={match.title || t('match.title')}
          subtitle={day(match.date)}
          onBack={navigation.goBack}
          action={{
            testID: 'graph',
            label: t('graph.short'),
            onPress: () => navigation.push('MatchGraph', { matchId: match.id }),
          }}
        />
      }
    >
      <View className={`flex-1 ${width > height ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <CardList
            inset
            data={played.rallies}
            keyExtractor={({ id }) => id}
            initialScrollIndex={firstShown}
            ListHeaderComponent={
              <View className="gap-2 pb-2">
                <MatchSummary record={record} gameId={played.game.id} onGame={setGameId} />
                <MatchActions
                  record={record}
                  shown={played}
                  justFinished={route.params.justFinished ?? false}
                />
                <Text role="heading" kind="section" className="mt-2">
                  {t('scoring.pointList')}
                </Text>
              </View>
            }
            ListEmptyComponent={<Text tone="soft">{t('match.noRallies')}</Text>}
            renderItem={({ item }) => (
              <RallyRow
                testID={`rally-${item.seq}`}
                match={match}
                rally={item}
                isCounted={item.seq <= played.countedRallies}
                selected={item.id === rallyId}
                onPress={() => setRallyId(item.id)}
              />
            )}
          />
        </View>
        <PointPanel
          format={match.format}
          played={played}
          selected={selected}
          showsAll={showsAll}
          onShowAll={setShowsAll}
          onEdit={() =>
            selected &&
            navigation.navigate('RallyEdit', {
              matchId: match.id,
              gameId: played.game.id,
              rallyId: selected.id,
            })
          }
        />
      </View>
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
