import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useTranslation } from '../../hooks/useTranslation';
import type { PurchaseOutcome } from './usePurchase';

export function PurchaseNotice({ outcome }: { outcome: PurchaseOutcome }): ReactElement {
  const { t, describeError } = useTranslation();
  switch (outcome.status) {
    case 'purchased':
      return <Notice tone="success" title={t('pro.thanks')} />;
    case 'pending':
      return <Notice tone="info" title={t('pro.pendingTitle')} message={t('pro.pendingMessage')} />;
    case 'cancelled':
      return <Notice tone="neutral" message={t('pro.cancelled')} />;
    case 'failed':
      return <Notice tone="danger" message={describeError(outcome.error)} />;
  }
}
