import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useSheetController } from '../components/sheets/SheetHost';
import { useServiceContext } from './useServiceContext';
import { useTranslation } from './useTranslation';

/**
 * Returns a function that shows the disclaimer unless it was shown before, and resolves when it is accepted.
 * It never rejects: when the flag store fails, the disclaimer is shown again next time.
 */
export function useDisclaimer(): () => Promise<void> {
  const id = useId();
  const { flagStore } = useServiceContext();
  const { showSheet, hideSheet } = useSheetController();
  const { t } = useTranslation();

  useEffect(() => () => hideSheet(id), [hideSheet, id]);

  return async function showDisclaimerOnce() {
    if (await flagStore.hasFlag('disclaimerShown').catch(() => false)) return;
    Keyboard.dismiss();
    // The sheet has no `onClose`, because the second tap of a double tap on Save lands on its scrim.
    await new Promise<void>((resolve) =>
      showSheet(id, {
        title: t('disclaimer.title'),

        children: <AppText tone="secondary">{t('disclaimer.text')}</AppText>,
        footer: <Button label={t('editor.acceptDisclaimer')} onPress={resolve} />,
      }),
    );
    hideSheet(id);
    await flagStore.setFlag('disclaimerShown').catch(() => undefined);
  };
}
