import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { recordBackup } from '../../services/backup/backupStatus';
import type { BackupFile } from '../../services/backup/createBackup';
import { deliverFile, type Destination } from '../../services/files/deliverFile';

interface BackupDelivery {
  isSaved: boolean;
  deliverBackup: (destination: Destination) => Promise<void>;
}

/** Takes `file` out of the app, and asks before the screen is left while it is not saved. */
export function useBackupDelivery(file: BackupFile): BackupDelivery {
  const context = useServiceContext();
  const { database, fileStore, haptics } = context;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [isSaved, setIsSaved] = useState(false);
  const wasSharedRef = useRef(false);

  // The receiving app may still read a shared file, so that one is purged later with the other exports.
  useEffect(
    () => () => {
      if (!wasSharedRef.current) fileStore.deleteFile(file.uri);
    },
    [fileStore, file],
  );

  usePreventRemove(!isSaved, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.leaveTitle'),
      message: t('backup.leaveMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // The share sheet returns the same way on completion and on cancellation.
  function confirmShared(): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.sharedTitle'),
      message: t('backup.sharedMessage'),
      confirmLabel: t('backup.sharedYes'),
      cancelLabel: t('backup.sharedNo'),
    });
  }

  async function deliverBackup(destination: Destination): Promise<void> {
    if (destination === 'shareSheet') wasSharedRef.current = true;
    await deliverFile(context, file, destination);
    if (destination === 'shareSheet' && !(await confirmShared())) return;
    recordBackup(database, file.createdAt);
    haptics.signalSuccess();
    setIsSaved(true);
  }

  return { isSaved, deliverBackup };
}
