import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { TemplateSample } from '../../components/TemplateSample';
import { useTranslation } from '../../hooks/useTranslation';
import type { TemplateListing } from '../../services/templates/templateListings';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme';

interface TemplateTileProps {
  listing: TemplateListing;
  width: number;
  /** Shows the name on one line, without the category. The tile widens for a name that needs it. */
  isCompact?: boolean;
  onOpen: (templateId: string) => void;
}

const MAX_COMPACT_WIDTH = 180;

export const TemplateTile = memo(function TemplateTile({
  listing,
  width,
  isCompact,
  onOpen,
}: TemplateTileProps): ReactElement {
  const { t } = useTranslation();
  const label = isCompact ? t('templates.useAgain', { name: listing.name }) : listing.name;
  return (
    <PressableSurface
      aria-label={label}
      onPress={() => onOpen(listing.id)}
      style={[styles.tile, isCompact ? { maxWidth: MAX_COMPACT_WIDTH } : { width }]}
    >
      <TemplateSample listing={listing} maxWidth={width} />
      {isCompact ? (
        <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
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
