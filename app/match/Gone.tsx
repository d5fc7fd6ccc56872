import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { EmptyState } from '@/components/shared/EmptyState';
import { useText } from '@/hooks/useText';

/** In place of an editor that was opened, by a reload say, for something since deleted. */
export function Gone({ title }: { title: string }): ReactElement {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Screen header={<TitleBar title={title} onBack={navigation.goBack} />}>
      <Page>
        <EmptyState icon="error-outline" title={t('crash.cannotOpen')} hint={t('problem.gone')} />
      </Page>
    </Screen>
  );
}
