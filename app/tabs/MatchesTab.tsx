import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { usePagePadding } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { DayHeading } from '@/components/match/DayHeading';
import { isDay, type ListEntry, underDays } from '@/components/match/match-days';
import { EmptyState } from '@/components/shared/EmptyState';
import { type PlayerOf, usePlayerOf } from '@/components/shared/names';
import { SwipeToDelete } from '@/components/shared/SwipeToDelete';
import { useListFromTop } from '@/components/shared/useListFromTop';
import { useSearch } from '@/components/shared/useSearch';
import { IconButton } from '@/components/ui/Button';
import { SearchBox } from '@/components/ui/SearchBox';
import { View } from '@/components/ui/View';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { Match } from '@/services/rules/model';
import { everyoneIn } from '@/services/rules/sides';
import { DeleteMatchDialog } from '../match/DeleteMatchDialog';
import { ListedMatch } from '../match/ListedMatch';
import type { Navigation } from '../routes';
import { useHandOut } from '../sharing/useHandOut';
import { FaultWarnings } from './FaultWarnings';
import { SafekeepingNotice } from './SafekeepingNotice';

const FIRST_ENTRIES = 20;

const DeletableMatch = memo(function DeletableMatch({
  match,
  onDelete,
}: {
  match: Match;
  onDelete: (match: Match) => void;
}): ReactElement {
  const { t } = useText();
  return (
    <SwipeToDelete onSwiped={() => onDelete(match)}>
      <ListedMatch
        match={match}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete(match)}
      />
    </SwipeToDelete>
  );
});

const searchedTexts = (match: Match, playerOf: PlayerOf): string[] => [
  match.title,
  ...everyoneIn(match)
    .flatMap((id) => playerOf(id) ?? [])
    .flatMap(({ name, team }) => [name, team]),
];

export function MatchesTab(): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const padding = usePagePadding();
  const playerOf = usePlayerOf();
  const { shareResults } = useHandOut();
  const { matches, faults } = useLibrary();
  const [deleting, setDeleting] = useState<Match | null>(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const found = useSearch(matches, (match) => searchedTexts(match, playerOf), query, 'asGiven');
  // The list places every row that it is given, so at launch it gets one screenful first.
  const isSettled = useDeferredValue(true, false);
  const list = useListFromTop<ListEntry>(query);

  const isEmpty = matches.length === 0;
  const newMatch = {
    testID: 'new-match',
    label: t('matches.new'),
    onPress() {
      // A leftover search would hide the new match.
      setTyped('');
      navigation.navigate('NewMatch');
    },
  };
  const nothing = isEmpty ? (
    <EmptyState
      icon="scoreboard"
      title={t('matches.empty')}
      hint={t('matches.emptyHint')}
      action={newMatch}
    />
  ) : (
    <EmptyState icon="search-off" title={t('matches.noneFound')} hint={t('matches.noneFoundHint')} />
  );
  return (
    <Screen
      inTab
      header={
        <>
          <TitleBar title={t('tabs.matches')} action={isEmpty ? undefined : newMatch} />
          {!isEmpty && (
            <View className="flex-row gap-1" style={{ ...padding, paddingTop: 0 }}>
              <View className="flex-1">
                <SearchBox
                  testID="match-search"
                  label={t('matches.search')}
                  query={typed}
                  onChange={setTyped}
                />
              </View>
              <IconButton
                testID="share-results"
                icon="share"
                tone="soft"
                label={t('handOut.shareResults')}
                disabled={found.length === 0}
                onPress={() => void shareResults(found)}
              />
            </View>
          )}
        </>
      }
    >
      <CardList
        ref={list}
        data={underDays(found).slice(0, isSettled ? undefined : FIRST_ENTRIES)}
        keyExtractor={(entry) => (isDay(entry) ? entry.date : entry.id)}
        getItemType={(entry) => (isDay(entry) ? 'day' : 'match')}
        renderItem={({ item }) =>
          isDay(item) ? (
            <DayHeading day={item} onShare={() => void shareResults(item.matches)} />
          ) : (
            <DeletableMatch match={item} onDelete={setDeleting} />
          )
        }
        ListHeaderComponent={
          <>
            <FaultWarnings />
            {query === '' && <SafekeepingNotice />}
          </>
        }
        ListEmptyComponent={isEmpty && faults.some(({ key }) => key === 'matches') ? null : nothing}
      />
      {deleting && (
        <DeleteMatchDialog
          match={deleting}
          onDeleted={() => setDeleting(null)}
          onDismiss={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
