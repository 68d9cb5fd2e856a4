import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getTemplateSampleValues } from '../../catalog';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DeletedRecordLayout } from '../../components/layouts/DeletedRecordLayout';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import { ZoomablePreview } from '../../components/ZoomablePreview';
import type { Database } from '../../db/database';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDefaultPaper } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation, type ScreenProps, type TemplatePurpose } from '../../navigation/routes';
import { layoutCertificate } from '../../rendering/layoutCertificate';
import { findTemplateListing, type TemplateListing } from '../../services/templates/templateListings';
import { SPACING } from '../../theme';
import { CustomTemplateActions } from './CustomTemplateActions';

const PREVIEW_HEIGHT_FRACTION = 0.5;

function TemplateDetails({
  listing,
  purpose,
}: {
  listing: TemplateListing;
  purpose?: TemplatePurpose;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const contentWidth = useContentWidth();
  const { height } = useWindowDimensions();
  const today = useToday();
  const { id, name, category, design } = listing;
  const scene = useMemo(
    () => layoutCertificate(design, getTemplateSampleValues(id, design.language, today)),
    [id, design, today],
  );

  function openEditor(editorPurpose: TemplatePurpose): void {
    navigation.navigate('Editor', {
      mode: editorPurpose === 'batch' ? 'newBatch' : 'newCertificate',
      templateId: id,
    });
  }

  const primaryButton: ButtonProps = {
    label: t('templates.use'),
    onPress: () => openEditor(purpose ?? 'certificate'),
  };
  const batchButton: ButtonProps = {
    label: t('home.newBatch'),
    icon: 'people-outline',
    variant: 'secondary',
    onPress: () => openEditor('batch'),
  };

  return (
    <ScrollLayout
      title={name}
      footer={<ButtonRow buttons={purpose ? [primaryButton] : [batchButton, primaryButton]} />}
    >
      <View style={styles.preview}>
        <ZoomablePreview
          scene={scene}
          label={t('templates.previewLabel', { name })}
          maxWidth={contentWidth}
          maxHeight={height * PREVIEW_HEIGHT_FRACTION}
        />
        <View style={styles.badges}>
          <StatusBadge tone="neutral" label={t(`categories.${category}`)} />
          <StatusBadge tone="neutral" label={t(`paper.${design.paper}`)} />
          <StatusBadge tone="neutral" label={t(`orientation.${design.orientation}`)} />
        </View>
        <AppText variant="detail" tone="secondary" isCentered>
          {t('templates.sampleNote')}
        </AppText>
      </View>
      <RowGroup>
        {category === 'myForms' && Object.values(design.slots).every(({ asset }) => asset === null) && (
          <ListRow
            icon="ribbon-outline"
            title={t('templates.addAssets')}
            subtitle={t('templates.addAssetsHint')}
            onPress={() =>
              navigation.navigate('Editor', { mode: 'editTemplate', templateId: id, initialTab: 'seals' })
            }
          />
        )}
        <ListRow
          icon="share-outline"
          title={t('common.shareTemplate')}
          subtitle={t('templates.shareHint')}
          onPress={() => navigation.navigate('ShareTemplate', { name, design })}
        />
      </RowGroup>
      {category === 'myForms' && <CustomTemplateActions listing={listing} />}
    </ScrollLayout>
  );
}

export function TemplatePreviewScreen({ route }: ScreenProps<'TemplatePreview'>): ReactElement {
  const { templateId, purpose } = route.params;
  const { t, language } = useTranslation();
  const paper = useDefaultPaper();
  const listing = useDatabaseQuery(
    useCallback(
      (database: Database) => findTemplateListing(database, templateId, language, paper),
      [templateId, language, paper],
    ),
  );
  if (listing) return <TemplateDetails listing={listing} purpose={purpose} />;
  return <DeletedRecordLayout title={t('tabs.templates')} heading={t('templates.deleted')} />;
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
