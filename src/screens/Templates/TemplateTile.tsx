import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { TemplateSample } from '../../components/TemplateSample';
import { useTranslation } from '../../hooks/useTranslation';
import type { TemplateListing } from '../../services/templateListings';
import { SPACING } from '../../theme';

interface TemplateTileProps {
  listing: TemplateListing;
  width: number;
  /** Shows the name on one line, without the category. */
  isCompact?: boolean;
  onOpen: (templateId: string) => void;
}

export const TemplateTile = memo(function TemplateTile({
  listing,
  width,
  isCompact,
  onOpen,
}: TemplateTileProps): ReactElement {
  const { t } = useTranslation();
  const label = isCompact ? t('templates.useAgain', { name: listing.name }) : listing.name;
  return (
    <PressableSurface aria-label={label} onPress={() => onOpen(listing.id)} style={[styles.tile, { width }]}>
      <TemplateSample listing={listing} maxWidth={width} />
      {isCompact ? (
        <AppText variant="captionStrong" numberOfLines={1}>
          {listing.name}
        </AppText>
      ) : (
        <View style={styles.texts}>
          <AppText variant="labelStrong">{listing.name}</AppText>
          <AppText variant="caption" tone="secondary">
            {t(`categories.${listing.category}`)}
          </AppText>
        </View>
      )}
    </PressableSurface>
  );
});

const styles = StyleSheet.create({ tile: { gap: SPACING.sm }, texts: { gap: 2 } });
