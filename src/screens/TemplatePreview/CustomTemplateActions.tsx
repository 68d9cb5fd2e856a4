import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { showToast } from '../../components/ToastHost';
import { MAX_TEMPLATE_NAME_LENGTH } from '../../domain/limits';
import { truncateText } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import {
  createCustomTemplate,
  deleteCustomTemplate,
  renameCustomTemplate,
} from '../../services/templates/customTemplates';
import type { TemplateListing } from '../../services/templates/templateListings';

/** Edit, rename, duplicate and delete, for a template in My forms. */
export function CustomTemplateActions({ listing }: { listing: TemplateListing }): ReactElement {
  const { t } = useTranslation();
  const { database, clock } = useServiceContext();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const [prompt, setPrompt] = useState<'rename' | 'duplicate' | null>(null);

  const deleteTemplate = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('templates.deleteTitle', { name: listing.name }),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteCustomTemplate(database, listing.id);
  });

  function duplicateTemplate(name: string): void {
    const copy = createCustomTemplate(database, { name, design: listing.design }, clock.getTime());
    navigation.setParams({ templateId: copy.id });
    showToast('success', t('templates.added'));
  }

  const promptProps = {
    label: t('common.templateName'),
    maxLength: MAX_TEMPLATE_NAME_LENGTH,
    onClose: () => setPrompt(null),
  };
  return (
    <>
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('common.editTemplate')}
          subtitle={t('templates.editHint')}
          onPress={() => navigation.navigate('Editor', { mode: 'editTemplate', templateId: listing.id })}
        />
        <ListRow
          icon="text-outline"
          title={t('common.rename')}
          trailing={null}
          onPress={() => setPrompt('rename')}
        />
        <ListRow
          icon="copy-outline"
          title={t('templates.duplicate')}
          trailing={null}
          onPress={() => setPrompt('duplicate')}
        />
        <ListRow
          icon="trash-outline"
          title={t('common.delete')}
          trailing={null}
          isDestructive
          onPress={deleteTemplate.run}
        />
      </RowGroup>
      <PromptSheet
        {...promptProps}
        isOpen={prompt === 'rename'}
        title={t('common.rename')}
        initialValue={listing.name}
        onSubmit={(name) => renameCustomTemplate(database, listing.id, name)}
      />
      <PromptSheet
        {...promptProps}
        isOpen={prompt === 'duplicate'}
        title={t('templates.duplicate')}
        initialValue={truncateText(t('templates.copyName', { name: listing.name }), MAX_TEMPLATE_NAME_LENGTH)}
        onSubmit={duplicateTemplate}
      />
    </>
  );
}
