import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import { isSubscription } from '../../domain/entitlement';
import type { ProPlan } from '../../domain/pro';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { FeatureList } from './FeatureList';
import { PaywallLayout } from './PaywallLayout';
import { PurchaseNotice } from './PurchaseNotice';
import type { PurchaseOutcome } from './usePurchase';

interface ActivePlanViewProps {
  plan: ProPlan;
  outcome: PurchaseOutcome | null;
}

/** It offers no other plan, because Google Play would bill a second subscription beside the first. */
export function ActivePlanView({ plan, outcome }: ActivePlanViewProps): ReactElement {
  const navigation = useStackNavigation();
  const { billing } = useServiceContext();
  const { t } = useTranslation();
  const openSubscriptionPage = useAction(() => billing.openSubscriptionPage());
  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      {isSubscription(plan) && (
        <Button label={t('pro.manage')} variant="plain" onPress={openSubscriptionPage.run} />
      )}
    </>
  );
  return (
    <PaywallLayout footer={footer}>
      {outcome?.status === 'purchased' && <PurchaseNotice outcome={outcome} />}
      <RowGroup>
        <ListRow
          title={t(`pro.plans.${plan}`)}
          subtitle={t(`pro.billing.${plan}`)}
          accessory={<StatusBadge label={t('pro.active')} tone="success" />}
        />
      </RowGroup>
      <FeatureList isUnlocked />
    </PaywallLayout>
  );
}
