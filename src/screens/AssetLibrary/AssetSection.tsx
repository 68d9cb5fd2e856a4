import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddAssetChips } from '../../components/assets/AddAssetChips';
import { AssetTile, getAssetLabel } from '../../components/assets/AssetTile';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Asset, AssetKind } from '../../domain/assets';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';

interface AssetSectionProps {
  kind: AssetKind;
  assets: Asset[];
  onOpen: (asset: Asset) => void;
}

const KIND_ICONS: Record<AssetKind, IconName> = {
  seal: 'ribbon-outline',
  logo: 'shield-outline',
  signature: 'create-outline',
};
const TILE_HEIGHT = 96;
const MIN_TILE_WIDTHS: Record<AssetKind, number> = { seal: 96, logo: 96, signature: 124 };
const TILE_GAP = SPACING.sm;
/** The padding and border on both sides of a card. */
const CARD_INSETS = 2 * (SPACING.lg + 1);

export function AssetSection({ kind, assets, onOpen }: AssetSectionProps): ReactElement {
  const { t } = useTranslation();
  const rowWidth = useContentWidth() - CARD_INSETS + TILE_GAP;
  const columnCount = Math.floor(rowWidth / MIN_TILE_WIDTHS[kind]);
  const tileWidth = Math.floor(rowWidth / columnCount) - TILE_GAP;
  const isEmpty = assets.length === 0;
  return (
    <Card role="group" aria-label={t(`assets.sections.${kind}`)} style={styles.card}>
      <ListRow
        icon={KIND_ICONS[kind]}
        title={t(`assets.sections.${kind}`)}
        subtitle={isEmpty ? t(`assets.emptyHints.${kind}`) : undefined}
      />
      {!isEmpty && (
        <View style={styles.tiles}>
          {assets.map((asset, index) => (
            <AssetTile
              key={asset.id}
              artwork={asset.artwork}
              label={getAssetLabel(t, kind, asset.artwork, index)}
              width={tileWidth}
              height={TILE_HEIGHT}
              onPress={() => onOpen(asset)}
            />
          ))}
        </View>
      )}
      <AddAssetChips kind={kind} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, marginBottom: SPACING.sm },
});
