import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { EmptyState } from '@/components/shared/EmptyState';
import { useCurrent } from '@/hooks/reads';
import { explain, useText } from '@/hooks/useText';
import { Refusal } from '@/services/rules/refusal';
import { useRepair } from './backup/useRepair';

interface Props<Data> {
  query: UseQueryResult<Data>;
  title: string;
  children: (data: Data) => ReactElement;
}

function Unopened({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useText();
  const repair = useRepair();
  const isRefused = error instanceof Refusal;
  const retry = { label: t('crash.retry'), look: 'tinted', onPress: onRetry } as const;
  return (
    <Page>
      <EmptyState
        icon="error-outline"
        title={t('crash.cannotOpen')}
        hint={isRefused ? explain(t, error) : error.message}
        action={isRefused && error.code === 'damaged' ? repair.button : retry}
      />
      {repair.dialog}
    </Page>
  );
}

/** Shows a screen once its data is read, or says why it cannot be. */
export function Loaded<Data>({ query, title, children }: Props<Data>): ReactElement {
  const navigation = useNavigation();
  const { error, refetch } = query;
  const data = useCurrent(query);
  if (data !== undefined && !error) return children(data);
  return (
    <Screen header={<TitleBar title={title} onBack={navigation.goBack} />}>
      {error && <Unopened error={error} onRetry={() => void refetch()} />}
    </Screen>
  );
}
