import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useSheetController } from './SheetHost';

export interface Confirmation {
  title: string;
  /** For a destructive action, what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks in a sheet and resolves to whether the user confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const id = useId();
  const { showSheet, hideSheet } = useSheetController();
  const { t } = useTranslation();

  useEffect(() => () => hideSheet(id), [hideSheet, id]);

  return ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive }) =>
    new Promise((resolve) => {
      function submitAnswer(isConfirmed: boolean): void {
        hideSheet(id);
        resolve(isConfirmed);
      }
      Keyboard.dismiss();
      showSheet(id, {
        title,
        onClose: () => submitAnswer(false),
        children: <AppText tone="secondary">{message}</AppText>,
        footer: (
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => submitAnswer(true)}
            />
            <Button label={cancelLabel} variant="plain" onPress={() => submitAnswer(false)} />
          </>
        ),
      });
    });
}
