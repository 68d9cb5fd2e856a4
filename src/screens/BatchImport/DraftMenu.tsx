import type { ReactElement } from 'react';
import { MenuButton, type MenuItem } from '../../components/sheets/MenuSheet';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import type { Batch } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { discardDraftBatch } from '../../services/batch/draftBatch';

/** `stepItems` come before the actions that every step has. */
export function DraftMenu({ batch, stepItems = [] }: { batch: Batch; stepItems?: MenuItem[] }): ReactElement {
  const { database } = useServiceContext();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();

  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('roster.draft.discardTitle'),
      message: t('roster.draft.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardDraftBatch(database, batch.id);
  });

  const items: MenuItem[] = [
    ...stepItems,
    {
      icon: 'color-palette-outline',
      title: t('common.editTemplate'),
      onPress: () => navigation.push('Editor', { mode: 'editBatch', batchId: batch.id }),
    },
    { icon: 'trash-outline', title: t('roster.draft.discard'), isDestructive: true, onPress: discard.run },
  ];
  return <MenuButton title={batch.title} items={items} />;
}
