import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ArtworkPreview } from '../../components/assets/ArtworkPreview';
import { PaperCard } from '../../components/assets/PaperCard';
import { Icon } from '../../components/Icon';
import type { AssetArtwork } from '../../domain/assets';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { LIGHT_COLORS, RADII, SPACING } from '../../theme';

const HEIGHT_FRACTION = 0.205;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.14;

/** Stays on screen while the user types. A seal without text shows where each line will go. */
export function SealPreview({ artwork }: { artwork: AssetArtwork | null }): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const height =
    useWindowDimensions().height * (isKeyboardVisible ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION);
  const size = { width: useContentWidth() - 2 * SPACING.lg, height: height - 2 * SPACING.md };

  function renderArtwork(): ReactElement {
    if (!artwork) {
      return (
        <View style={[styles.emptyImage, { width: size.height, height: size.height }]}>
          <Icon name="image-outline" size={size.height / 3} color={LIGHT_COLORS.placeholderText} />
        </View>
      );
    }
    if (artwork.kind === 'seal' && artwork.lines.join('').trim() === '') {
      const lines = [t('sealMaker.topLine'), t('sealMaker.centreLine'), t('sealMaker.bottomLine')];
      return (
        <View style={styles.sample}>
          <ArtworkPreview artwork={{ ...artwork, lines }} {...size} />
        </View>
      );
    }
    return <ArtworkPreview artwork={artwork} {...size} />;
  }

  return (
    <PaperCard accessible role="img" aria-label={t('sealMaker.preview')} style={{ height }}>
      {renderArtwork()}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  sample: { opacity: 0.4 },
  emptyImage: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: LIGHT_COLORS.fieldBorder,
  },
});
