import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ImageOriginRows } from '../../components/ImageOriginRows';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import type { StoredImage } from '../../domain/assets';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';
import { ScanIllustration } from './ScanIllustration';

/** In pixels. Larger than a form, so that the cropped part still prints sharply. */
const MAX_SOURCE_EDGE_LENGTH = 4608;
const ILLUSTRATION_HEIGHT_FRACTION = 0.24;

export function SourceStep({ onImport }: { onImport: (image: StoredImage) => void }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollLayout title={t('templates.addForm')}>
      <View style={styles.introduction}>
        <ScanIllustration height={height * ILLUSTRATION_HEIGHT_FRACTION} />
        <AppText role="heading" variant="subtitle" isCentered style={styles.heading}>
          {t('forms.introTitle')}
        </AppText>
        <AppText tone="secondary" isCentered>
          {t('forms.introMessage')}
        </AppText>
      </View>
      <ImageOriginRows
        origins={['scanner', 'photos', 'files']}
        maxEdgeLength={MAX_SOURCE_EDGE_LENGTH}
        onImport={onImport}
      />
    </ScrollLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  heading: { marginTop: SPACING.md },
});
