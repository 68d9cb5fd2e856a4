import { showToast } from '../components/ToastHost';
import { hasErrorCode } from '../domain/errors';
import type { ProFeature } from '../domain/pro';
import { useStackNavigation } from '../navigation/routes';
import { useTranslation } from './useTranslation';

/** Returns a handler that opens the paywall for `proRequired`, and shows any other error in a toast. */
export function useProErrorHandler(feature: ProFeature, onPaywall?: () => void): (error: unknown) => void {
  const navigation = useStackNavigation();
  const { describeError } = useTranslation();
  return (error) => {
    if (hasErrorCode(error, 'proRequired')) {
      onPaywall?.();
      navigation.navigate('Paywall', { feature });
    } else {
      showToast('danger', describeError(error));
    }
  };
}
