import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AssetArtwork, AssetKind } from '../../domain/assets';
import type { Size } from '../../domain/geometry';
import type { Translate } from '../../i18n/translator';
import { COMPACT_FONT_SCALE, createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableSurface } from '../PressableSurface';
import { ArtworkPreview } from './ArtworkPreview';

interface AssetTileProps extends Size {
  /** Null shows `label` as the choice of no asset. */
  artwork: AssetArtwork | null;
  label: string;
  /** With this property the tile has the radio role; without it, the button role. */
  isSelected?: boolean;
  onPress: () => void;
}

const ARTWORK_INSET = SPACING.sm;

/** Names a made seal by its text, and any other asset by its position in the list. */
export function getAssetLabel(t: Translate, kind: AssetKind, artwork: AssetArtwork, index: number): string {
  const name = artwork.kind === 'seal' ? artwork.lines.filter(Boolean).join(' ') : index + 1;
  return t('assets.itemLabel', { kind: t(`assetKinds.${kind}`), name });
}

export function AssetTile({
  artwork,
  label,
  isSelected,
  onPress,
  width,
  height,
}: AssetTileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { width, height }, artwork && styles.paper, isSelected && styles.selected]}
    >
      {artwork ? (
        <ArtworkPreview
          artwork={artwork}
          width={width - 2 * ARTWORK_INSET}
          height={height - 2 * ARTWORK_INSET}
        />
      ) : (
        <>
          <Icon name="ban-outline" tone="secondary" />
          <AppText
            variant="captionStrong"
            tone="secondary"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </AppText>
        </>
      )}
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={12} tone="onAccent" />
        </View>
      )}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  paper: { backgroundColor: colors.paper },
  selected: { borderColor: colors.accent },
  checkmark: {
    position: 'absolute',
    top: 3,
    end: 3,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
