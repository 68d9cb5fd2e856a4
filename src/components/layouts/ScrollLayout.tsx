import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../../theme';
import { FormScrollView } from '../FormScrollView';
import { ErrorView, type ErrorViewProps } from '../states/ErrorView';
import { LoadingView } from '../states/LoadingView';
import { ScreenLayout, useContentPadding, type LayoutProps } from './ScreenLayout';

interface ScrollLayoutProps extends LayoutProps {
  isLoading?: boolean;
  error?: ErrorViewProps | null;
  children?: ReactNode;
}

/** The layout of detail screens and forms. It shows the loading state, else the error, else its children. */
export function ScrollLayout({
  isLoading,
  error,
  children,
  ...layoutProps
}: ScrollLayoutProps): ReactElement {
  const contentPadding = useContentPadding(layoutProps);

  function renderContent(): ReactNode {
    if (isLoading) return <LoadingView />;
    return error ? <ErrorView {...error} /> : children;
  }

  return (
    <ScreenLayout {...layoutProps}>
      <FormScrollView contentContainerStyle={[contentPadding, { gap: SPACING.md }]}>
        {renderContent()}
      </FormScrollView>
    </ScreenLayout>
  );
}
