import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { PRO_FEATURES, type ProFeature } from '../../domain/pro';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';

const FEATURE_ICONS: Record<ProFeature, IconName> = {
  fullLogExport: 'document-text-outline',
  nextBatch: 'repeat-outline',
  customSerialText: 'pricetag-outline',
};
const ICON_TILE_SIZE = 36;

export function FeatureList({ isUnlocked }: { isUnlocked?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {PRO_FEATURES.map((feature) => (
        <View key={feature} style={styles.row}>
          <IconTile icon={FEATURE_ICONS[feature]} size={ICON_TILE_SIZE} />
          <AppText variant="bodyStrong" style={styles.title}>
            {t(`pro.features.${feature}`)}
          </AppText>
          {isUnlocked && <Icon name="checkmark" tone="success" />}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  title: { flex: 1 },
});
