import { useTranslation } from '../../hooks/useTranslation';
import { useConfirmation } from './useConfirmation';

/** Returns a function that asks whether to discard unsaved work. `message` says what would be lost. */
export function useDiscardConfirmation(): (message: string) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  return (message) =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
