import type { ReactElement } from 'react';
import { useProStatus } from '../../hooks/useProStatus';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/routes';
import { ActivePlanView } from './ActivePlanView';
import { OfferView } from './OfferView';
import { usePurchase } from './usePurchase';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { proEntitlement: plan } = useSettings();
  const isExpired = useProStatus() === 'expired';
  const purchase = usePurchase();
  if (plan === 'none' || isExpired) return <OfferView feature={route.params.feature} purchase={purchase} />;
  return <ActivePlanView plan={plan} outcome={purchase.outcome} />;
}
