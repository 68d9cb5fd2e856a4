import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollLayout } from '../components/layouts/ScrollLayout';
import { useTranslation } from '../hooks/useTranslation';

interface BoundaryState {
  failure: { error: unknown } | null;
}

function FailedScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t, describeError } = useTranslation();
  return <ScrollLayout title={t('common.appName')} error={{ message: describeError(error), onRetry }} />;
}

/** Shows the error state of a screen whose query or render throws. */
class ScreenErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { failure: { error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    return failure ? (
      <FailedScreen error={failure.error} onRetry={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}

export function wrapInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
