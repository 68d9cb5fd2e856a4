import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from '../components/sheets/useConfirmation';
import { useTranslation } from './useTranslation';

/**
 * Asks before the screen is left while `hasUnsavedWork`. `message` says what would be lost.
 * Returns `allowLeaving`, to call before navigating away after a save.
 */
export function useLeaveGuard(hasUnsavedWork: boolean, message: string): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const isConfirmed =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message,
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
