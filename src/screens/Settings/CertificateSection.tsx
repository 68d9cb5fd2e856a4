import { useCallback, useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { PromptSheet } from '../../components/sheets/PromptSheet';
import { PAPERS } from '../../domain/designOptions';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useDefaultPaper, useSettings } from '../../hooks/useSettings';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { listAssets } from '../../services/assetLibrary';
import { previewSerial } from '../../services/serials';
import { updateSettings } from '../../services/settings';
import { SettingsSection } from './SettingsSection';

export function CertificateSection(): ReactElement {
  const navigation = useStackNavigation();
  const { database, clock } = useServiceContext();
  const { t } = useTranslation();
  const { defaultOrg } = useSettings();
  const paper = useDefaultPaper();
  const changeSettings = useSettingsUpdate();
  const nextSerial = useDatabaseQuery(
    useCallback(() => previewSerial(database, clock.getTime()), [database, clock]),
  );
  const assetCount = useDatabaseQuery(listAssets).length;
  const [openSheet, setOpenSheet] = useState<'organization' | 'paper' | null>(null);

  return (
    <>
      <SettingsSection title={t('settings.sections.certificates')}>
        <ListRow
          icon="business-outline"
          title={t('settings.defaultOrganization')}
          subtitle={defaultOrg || t('settings.notSet')}
          onPress={() => setOpenSheet('organization')}
        />
        <ListRow
          icon="document-outline"
          title={t('paper.label')}
          subtitle={t(`paper.${paper}`)}
          onPress={() => setOpenSheet('paper')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('serialFormat.title')}
          subtitle={nextSerial}
          onPress={() => navigation.navigate('SerialFormat')}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('assets.title')}
          subtitle={
            assetCount > 0 ? t('settings.savedAssets', { count: assetCount }) : t('settings.noAssets')
          }
          onPress={() => navigation.navigate('AssetLibrary')}
        />
      </SettingsSection>
      <PromptSheet
        isOpen={openSheet === 'organization'}
        title={t('settings.defaultOrganization')}
        label={t('fields.organization')}
        hint={t('settings.defaultOrganizationHint')}
        initialValue={defaultOrg}
        maxLength={MAX_LINE_LENGTH}
        isEmptyAllowed
        onSubmit={(text) => updateSettings(database, { defaultOrg: text })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isOpen={openSheet === 'paper'}
        title={t('paper.label')}
        options={PAPERS.map((value) => ({ value, title: t(`paper.${value}`) }))}
        value={paper}
        onChange={(value) => changeSettings({ paper: value })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
