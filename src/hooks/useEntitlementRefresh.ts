import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ignoreRejection } from '../platform/ignoreRejection';
import { refreshEntitlement } from '../services/entitlement';
import type { ServiceContext } from '../services/serviceContext';

/** Refreshes the entitlement in the background: after start-up, on resume and when the store reports a change. */
export function useEntitlementRefresh(context: ServiceContext, isFirstScreenMounted: boolean): void {
  useEffect(() => {
    if (!isFirstScreenMounted) return;

    function startRefresh(): void {
      ignoreRejection(refreshEntitlement(context));
    }

    startRefresh();
    const unsubscribeFromStore = context.billing.subscribeToChanges(startRefresh);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startRefresh();
    });
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [context, isFirstScreenMounted]);
}
