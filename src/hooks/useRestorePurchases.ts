import { showToast } from '../components/ToastHost';
import { restorePurchases } from '../services/entitlement';
import { useAction, type Action } from './useAction';
import { useServiceContext } from './useServiceContext';
import { useTranslation } from './useTranslation';

/** Returns an action that restores purchases and shows the result in a toast. */
export function useRestorePurchases(): Action {
  const context = useServiceContext();
  const { t } = useTranslation();
  return useAction(async () => {
    if (await restorePurchases(context)) showToast('success', t('pro.restored'));
    else showToast('info', t('pro.nothingToRestore'));
  });
}
