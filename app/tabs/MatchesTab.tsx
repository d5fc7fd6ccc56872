import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { MatchRow } from '@/components/match/MatchRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { SwipeToDelete } from '@/components/shared/SwipeToDelete';
import { useLibrary, useRecord } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import type { Match } from '@/services/rules/model';
import { Refusal } from '@/services/rules/refusal';
import { DeleteMatchDialog } from '../match/DeleteMatchDialog';
import type { Navigation } from '../routes';
import { FaultWarnings } from './FaultWarnings';

const ListedMatch = memo(function ListedMatch({
  match,
  onDelete,
}: {
  match: Match;
  onDelete: (match: Match) => void;
}): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const { data: record, error } = useRecord(match.id);
  const fault =
    error instanceof Refusal && (error.code === 'damaged' || error.code === 'newerData') ? error.code : null;
  const status = fault ?? (record?.match ?? match).status;
  return (
    <SwipeToDelete onSwiped={() => onDelete(match)}>
      <MatchRow
        match={match}
        record={fault ? undefined : record}
        status={status}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete(match)}
        onPress={() =>
          navigation.navigate(status === 'in_progress' ? 'Scoring' : 'MatchDetail', { matchId: match.id })
        }
      />
    </SwipeToDelete>
  );
});

export function MatchesTab(): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const { matches, faults } = useLibrary();
  const [deleting, setDeleting] = useState<Match | null>(null);
  const newMatch = {
    testID: 'new-match',
    label: t('matches.new'),
    onPress: () => navigation.navigate('NewMatch'),
  };
  const isEmpty = matches.length === 0;
  return (
    <Screen inTab header={<TitleBar title={t('tabs.matches')} action={isEmpty ? undefined : newMatch} />}>
      <CardList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ListedMatch match={item} onDelete={setDeleting} />}
        ListHeaderComponent={FaultWarnings}
        ListEmptyComponent={
          faults.some(({ key }) => key === 'matches') ? null : (
            <EmptyState
              icon="scoreboard"
              title={t('matches.empty')}
              hint={t('matches.emptyHint')}
              action={newMatch}
            />
          )
        }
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
