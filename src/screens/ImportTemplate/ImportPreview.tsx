import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BlankTemplatePreview } from '../../components/BlankTemplatePreview';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import { showToast } from '../../components/ToastHost';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { createCustomTemplate } from '../../services/templates/customTemplates';
import { findTemplateByImportHash, type OpenedTemplate } from '../../services/templateFile/openTemplateFile';

export function ImportPreview({ template }: { template: OpenedTemplate }): ReactElement {
  const { t } = useTranslation();
  const { database, clock, haptics } = useServiceContext();
  const navigation = useStackNavigation();
  const [earlierImport] = useState(() => findTemplateByImportHash(database, template.importHash));

  /** A file from another app can open over unsaved work, so only an import directly over the tabs changes the tab. */
  function openInMyForms(templateId: string): void {
    if (navigation.getState().index > 1) return navigation.replace('TemplatePreview', { templateId });
    navigation.popTo('Tabs', { screen: 'Templates', params: { filter: 'myForms' } });
    navigation.navigate('TemplatePreview', { templateId });
  }

  const addTemplate = useAction(() => {
    // A second tap can arrive while this screen slides away.
    if (!navigation.isFocused()) return;
    const { id } = createCustomTemplate(database, template, clock.getTime());
    haptics.signalSuccess();
    showToast('success', t('templates.added'));
    openInMyForms(id);
  });

  const buttons: ButtonProps[] = earlierImport
    ? [
        { label: t('templateImport.addCopy'), variant: 'secondary', onPress: addTemplate.run },
        { label: t('templateImport.open'), onPress: () => openInMyForms(earlierImport.id) },
      ]
    : [{ label: t('templateImport.add'), icon: 'add', onPress: addTemplate.run }];

  return (
    <ScrollLayout title={t('templates.importFile')} footer={<ButtonRow buttons={buttons} />}>
      {earlierImport && (
        <Notice
          tone="info"
          title={t('templateImport.duplicateTitle')}
          message={t('templateImport.duplicateMessage', { name: earlierImport.name })}
        />
      )}
      <BlankTemplatePreview {...template} />
      <AppText role="heading" variant="title">
        {template.name}
      </AppText>
      <RowGroup>
        <ListRow
          icon="color-palette-outline"
          title={t('sharing.design')}
          subtitle={t('sharing.designHint')}
          accessory={<StatusBadge tone="success" label={t('sharing.included')} />}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('sharing.assets')}
          subtitle={t('templateImport.assetsHint')}
        />
        <ListRow
          icon="document-outline"
          title={t(`paper.${template.design.paper}`)}
          subtitle={t(`orientation.${template.design.orientation}`)}
        />
      </RowGroup>
    </ScrollLayout>
  );
}
