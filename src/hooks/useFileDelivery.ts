import { showToast } from '../components/ToastHost';
import type { OutputFile } from '../platform/shareSheet';
import { deliverFile, type Destination } from '../services/files/deliverFile';
import { useServiceContext } from './useServiceContext';
import { useTranslation } from './useTranslation';

/** Returns `deliverFile` with a confirmation of a saved copy. The share sheet reports no outcome to confirm. */
export function useFileDelivery(): (file: OutputFile, destination: Destination) => Promise<void> {
  const context = useServiceContext();
  const { t } = useTranslation();
  return async (file, destination) => {
    await deliverFile(context, file, destination);
    if (destination === 'directory') showToast('success', t('export.savedToFolder'));
  };
}
