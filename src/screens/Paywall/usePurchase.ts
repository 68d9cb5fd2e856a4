import { useState } from 'react';
import type { ProPlan } from '../../domain/pro';
import { useAction, type Action } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { PurchaseResult } from '../../platform/billing';
import { purchasePlan } from '../../services/entitlement';

export type PurchaseOutcome = { status: PurchaseResult['status'] } | { status: 'failed'; error: unknown };

export interface PurchaseAction extends Action<[ProPlan]> {
  /** The outcome of the latest attempt, or null before it ends. */
  outcome: PurchaseOutcome | null;
}

export function usePurchase(): PurchaseAction {
  const context = useServiceContext();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const action = useAction(
    async (plan: ProPlan) => {
      setOutcome(null);
      const status = await purchasePlan(context, plan);
      if (status === 'purchased') context.haptics.signalSuccess();
      setOutcome({ status });
    },
    (error) => setOutcome({ status: 'failed', error }),
  );
  return { ...action, outcome };
}
