import { useState, type ReactElement } from 'react';
import { MenuButton, type MenuItem } from '../../components/sheets/MenuSheet';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { showToast } from '../../components/ToastHost';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import type { Batch } from '../../domain/records';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { deleteBatch, renameBatch } from '../../services/batch/issuedBatch';
import { BulkProgressSheet } from './BulkProgressSheet';

interface BatchMenuProps {
  batch: Batch;
  certificateCount: number;
  onAddRecipient: () => void;
}

export function BatchMenu({ batch, certificateCount, onAddRecipient }: BatchMenuProps): ReactElement {
  const { database } = useServiceContext();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const [isRenaming, setIsRenaming] = useState(false);

  const deletion = useLongTask(async (control) => {
    await deleteBatch(database, batch.id, control);
    navigation.goBack();
    showToast('success', t('batch.deleted'));
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('batch.deleteTitle', { title: batch.title }),
      message:
        certificateCount > 0
          ? t('batch.deleteMessage', { count: certificateCount })
          : t('batch.deleteEmptyMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  const items: MenuItem[] = [
    {
      icon: 'person-add-outline',
      title: t('batch.addRecipient'),
      subtitle: t('batch.addRecipientHint'),
      onPress: onAddRecipient,
    },
    { icon: 'pencil-outline', title: t('common.rename'), onPress: () => setIsRenaming(true) },
    { icon: 'trash-outline', title: t('batch.delete'), isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <>
      <MenuButton title={batch.title} items={items} />
      <PromptSheet
        isOpen={isRenaming}
        title={t('common.rename')}
        label={t('roster.source.batchName')}
        hint={t('batch.renameHint')}
        maxLength={MAX_LINE_LENGTH}
        initialValue={batch.title}
        onSubmit={(title) => renameBatch(database, batch.id, title)}
        onClose={() => setIsRenaming(false)}
      />
      <BulkProgressSheet title={t('batch.deleting')} task={deletion} />
    </>
  );
}
