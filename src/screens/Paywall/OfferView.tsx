import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { LoadingView } from '../../components/states/LoadingView';
import { PRO_PLANS, type ProFeature, type ProPlan } from '../../domain/pro';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useProStatus } from '../../hooks/useProStatus';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { COMPACT_FONT_SCALE } from '../../theme';
import { FeatureList } from './FeatureList';
import { LegalLinks } from './LegalLinks';
import { PaywallLayout } from './PaywallLayout';
import { PlanOptions } from './PlanOptions';
import { PurchaseNotice } from './PurchaseNotice';
import type { PurchaseAction } from './usePurchase';

interface OfferViewProps {
  feature?: ProFeature;
  purchase: PurchaseAction;
}

const DEFAULT_PLAN: ProPlan = 'yearly';
const PLANS_DEFAULT_FIRST = [DEFAULT_PLAN, ...PRO_PLANS.filter((plan) => plan !== DEFAULT_PLAN)];
/** A shorter window starts with the default plan, so that it shows what Continue buys. */
const MIN_HEIGHT_FOR_FEATURES_FIRST = 700;

export function OfferView({ feature, purchase }: OfferViewProps): ReactElement {
  const { billing } = useServiceContext();
  const { t, describeError } = useTranslation();
  const isExpired = useProStatus() === 'expired';
  const prices = useAsyncResult(useCallback(() => billing.getPrices(), [billing]));
  const restore = useRestorePurchases();
  const [plan, setPlan] = useState<ProPlan>(DEFAULT_PLAN);
  const { height, fontScale } = useWindowDimensions();
  const areFeaturesFirst = height / fontScale >= MIN_HEIGHT_FOR_FEATURES_FIRST;

  const footer = (
    <>
      {purchase.outcome && <PurchaseNotice outcome={purchase.outcome} />}
      {prices.status === 'ready' && (
        <AppText variant="caption" tone="secondary" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`pro.terms.${plan}`, { price: prices.value[plan] })}
        </AppText>
      )}
      {prices.status === 'failed' ? (
        <>
          <Notice tone="danger" message={describeError(prices.error)} />
          <Button label={t('common.retry')} onPress={prices.retry} />
        </>
      ) : (
        <Button
          label={t('common.continue')}
          isBusy={purchase.isRunning}
          isDisabled={
            prices.status === 'loading' || restore.isRunning || purchase.outcome?.status === 'pending'
          }
          onPress={() => purchase.run(plan)}
        />
      )}
      <Button
        label={t('pro.restore')}
        variant="plain"
        isBusy={restore.isRunning}
        isDisabled={purchase.isRunning}
        onPress={restore.run}
      />
    </>
  );

  return (
    <PaywallLayout reason={feature && t(`pro.reasons.${feature}`)} footer={footer}>
      {isExpired && <Notice tone="warning" title={t('pro.expiredTitle')} message={t('pro.expiredMessage')} />}
      {areFeaturesFirst && <FeatureList />}
      {prices.status === 'loading' && <LoadingView message={t('pro.loadingPrices')} />}
      {prices.status === 'ready' && (
        <PlanOptions
          plans={areFeaturesFirst ? PRO_PLANS : PLANS_DEFAULT_FIRST}
          prices={prices.value}
          value={plan}
          onChange={setPlan}
        />
      )}
      {!areFeaturesFirst && <FeatureList />}
      {prices.status === 'ready' && <LegalLinks />}
    </PaywallLayout>
  );
}
