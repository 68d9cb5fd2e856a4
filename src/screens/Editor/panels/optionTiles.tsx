import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { CertificateDesign, FieldValues } from '../../../domain/design';
import type { EmblemId, FontId, PaletteId, TypePairingId } from '../../../domain/designOptions';
import { restyleDesign, type StyleChanges } from '../../../editing/restyleDesign';
import { useImageSource } from '../../../hooks/useImageSource';
import { CertificateView } from '../../../rendering/CertificateView';
import { drawEmblem } from '../../../rendering/compositions/ornaments/emblem';
import { getFaceTextStyle } from '../../../rendering/getFaceTextStyle';
import { TYPE_PAIRINGS } from '../../../rendering/layout/typePairings';
import { layoutCertificate } from '../../../rendering/layoutCertificate';
import { PALETTES } from '../../../rendering/palettes';
import type { Scene } from '../../../rendering/scene';
import { FONT_LABELS } from '../../../rendering/text/faces';
import { createThemedStyles, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../../theme';

export const PALETTE_TILE_SIZE = 38;
export const EMBLEM_TILE_SIZE = 56;
export const FONT_TILE_WIDTH = 148;

const EMBLEM_BOX = {
  x: SPACING.xs,
  y: SPACING.xs,
  width: EMBLEM_TILE_SIZE - SPACING.sm,
  height: EMBLEM_TILE_SIZE - SPACING.sm,
};

interface DesignTileProps {
  design: CertificateDesign;
  values: FieldValues;
  /** Must keep its identity, or the tile lays out on every render. */
  changes: StyleChanges;
  width: number;
  isBackdropOnly?: boolean;
}

function SceneTile({
  scene,
  width,
  borderRadius,
}: {
  scene: Scene;
  width: number;
  borderRadius: number;
}): ReactElement {
  return (
    <View aria-hidden style={[useStyles().outline, { borderRadius }]}>
      <CertificateView scene={scene} width={width} getImageSource={useImageSource()} />
    </View>
  );
}

/** The certificate as it would be after `changes`. */
export const DesignTile = memo(function DesignTile({
  design,
  values,
  changes,
  width,
  isBackdropOnly,
}: DesignTileProps): ReactElement {
  const scene = layoutCertificate(restyleDesign(design, changes, values), values);
  return (
    <SceneTile
      scene={isBackdropOnly ? { ...scene, contentLayers: [] } : scene}
      width={width}
      borderRadius={RADII.page}
    />
  );
});

export const EmblemTile = memo(function EmblemTile({
  emblemId,
  paletteId,
}: {
  emblemId: EmblemId | null;
  paletteId: PaletteId;
}): ReactElement {
  const styles = useStyles();
  if (!emblemId) {
    return (
      <View style={[styles.outline, styles.plainTile, { height: EMBLEM_TILE_SIZE }]}>
        <Icon name="ban-outline" tone="secondary" />
      </View>
    );
  }
  const palette = PALETTES[paletteId];
  const scene: Scene = {
    width: EMBLEM_TILE_SIZE,
    height: EMBLEM_TILE_SIZE,
    paperColor: palette.paper,
    backdropLayers: [],
    contentLayers: [{ kind: 'shapes', shapes: drawEmblem(emblemId)(EMBLEM_BOX, palette) }],
  };
  return <SceneTile scene={scene} width={EMBLEM_TILE_SIZE} borderRadius={RADII.tile} />;
});

export function PaletteTile({ paletteId }: { paletteId: PaletteId }): ReactElement {
  const styles = useStyles();
  const { primary, metal, paper } = PALETTES[paletteId];
  return (
    <View style={[styles.outline, styles.palette]}>
      <View style={[styles.fill, { backgroundColor: primary }]} />
      <View style={styles.fill}>
        <View style={[styles.fill, { backgroundColor: metal }]} />
        <View style={[styles.fill, { backgroundColor: paper }]} />
      </View>
    </View>
  );
}

/** Shows the name of each font in that font. */
export function FontTile({ fontIds }: { fontIds: FontId[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.outline, styles.plainTile]}>
      {fontIds.map((fontId, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.fontName, getFaceTextStyle(fontId)]}
        >
          {FONT_LABELS[fontId]}
        </Text>
      ))}
    </View>
  );
}

export function TypePairingTile({ typePairingId }: { typePairingId: TypePairingId }): ReactElement {
  const { title, name, body } = TYPE_PAIRINGS[typePairingId].fonts;
  return <FontTile fontIds={[title, name === title ? body : name]} />;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  outline: { overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.divider },
  plainTile: {
    minHeight: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.field,
  },
  palette: { height: PALETTE_TILE_SIZE, flexDirection: 'row', borderRadius: RADII.pill },
  fontName: {
    alignSelf: 'stretch',
    textAlign: 'center',
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
