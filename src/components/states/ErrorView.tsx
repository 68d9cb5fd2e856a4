import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyView } from './EmptyView';

export interface ErrorViewProps {
  title?: string;
  message: string;
  retryLabel?: string;
  onRetry: () => void;
}

export function ErrorView({ title, message, retryLabel, onRetry }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.errorTitle')}
      message={message}
      actions={[{ label: retryLabel ?? t('common.retry'), onPress: onRetry }]}
    />
  );
}
