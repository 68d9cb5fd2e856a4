import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from '../components/sheets/useDiscardConfirmation';

/**
 * Asks before the screen is left while `hasUnsavedWork`. `message` says what would be lost.
 * Returns `allowLeaving`, to call before navigating away after a save.
 */
export function useLeaveGuard(hasUnsavedWork: boolean, message: string): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const isConfirmed = isLeavingAllowed.current || (await confirmDiscard(message));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
