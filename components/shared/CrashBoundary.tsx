import { Component, type ReactElement, type ReactNode } from 'react';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { useText } from '@/hooks/useText';
import { EmptyState } from './EmptyState';

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

interface FailureProps {
  error: Error;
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
          hint={error.message}
          action={{ label: t('crash.retry'), onPress: onRetry }}
        />
      </Page>
    </Screen>
  );
}

/** Confines a crash to its screen, and leaves a way back. */
export class CrashBoundary extends Component<Props, { error: Error | null }> {
  state: { error: Error | null } = { error: null };

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Failure error={error} onBack={this.props.onBack} onRetry={() => this.setState({ error: null })} />
    );
  }
}
