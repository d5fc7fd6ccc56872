import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, getErrorMessage } from 'react-error-boundary';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { useText } from '@/hooks/useText';
import { EmptyState } from './EmptyState';

interface Props {
  onBack?: () => void;
  onCrash?: () => void;
  children: ReactNode;
}

interface FailureProps {
  error: unknown;
  onBack?: () => void;
  onRetry: () => void;
}

export function Failure({ error, onBack, onRetry }: FailureProps): ReactElement {
  const { t } = useText();
  return (
    <Screen header={<TitleBar title={t('crash.title')} onBack={onBack} />}>
      <Page>
        <EmptyState
          icon="error-outline"
          title={t('crash.safe')}
          hint={getErrorMessage(error)}
          action={{ label: t('crash.retry'), onPress: onRetry }}
        />
      </Page>
    </Screen>
  );
}

/** Confines a crash to its screen, and leaves a way back. */
export function CrashBoundary({ onBack, onCrash, children }: Props): ReactElement {
  return (
    <ErrorBoundary
      onError={onCrash}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Failure error={error} onBack={onBack} onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
