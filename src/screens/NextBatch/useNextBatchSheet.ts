import { useState } from 'react';
import { isFeatureAllowed } from '../../domain/pro';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../navigation/routes';

interface NextBatchSheetState {
  isOpen: boolean;
  /** Opens the paywall instead if `createNextBatch` would throw `proRequired`. */
  open: () => void;
  close: () => void;
}

export function useNextBatchSheet(): NextBatchSheetState {
  const { clock } = useServiceContext();
  const navigation = useStackNavigation();
  const settings = useSettings();
  const [isOpen, setIsOpen] = useState(false);

  function openSheetOrPaywall(): void {
    if (isFeatureAllowed('nextBatch', settings, clock.getTime())) setIsOpen(true);
    else navigation.navigate('Paywall', { feature: 'nextBatch' });
  }

  return { isOpen, open: openSheetOrPaywall, close: () => setIsOpen(false) };
}
