import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssetKind } from '../../domain/assets';
import type { Slot } from '../../domain/design';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { listAssets } from '../../services/assetLibrary';
import { SPACING } from '../../theme';
import { AddAssetChips } from './AddAssetChips';
import { AssetTile, getAssetLabel } from './AssetTile';

type SlotAsset = NonNullable<Slot['asset']>;

interface AssetChooserProps {
  kind: AssetKind;
  selectedAsset: Slot['asset'];
  onChange: (asset: Slot['asset']) => void;
}

const TILE_SIZE = 72;
const SIGNATURE_TILE_WIDTH = 116;

/** A replaced asset keeps its id, so a design can hold an older artwork under the id of a library asset. */
function isSameAsset(first: SlotAsset, second: Slot['asset']): boolean {
  return first.id === second?.id && JSON.stringify(first.artwork) === JSON.stringify(second.artwork);
}

function appendIfMissing(assets: SlotAsset[], asset: Slot['asset']): SlotAsset[] {
  return !asset || assets.some((listed) => isSameAsset(listed, asset)) ? assets : [...assets, asset];
}

/** Returns the library assets of `kind`, and calls `onAdded` when one joins them. */
function useLibraryAssets(kind: AssetKind, onAdded: (asset: SlotAsset) => void): SlotAsset[] {
  const allAssets = useDatabaseQuery(listAssets);
  const assets = useMemo(
    () => allAssets.filter((asset) => asset.kind === kind).map(({ id, artwork }) => ({ id, artwork })),
    [allAssets, kind],
  );
  const previousAssets = useRef(assets);
  useEffect(() => {
    const addedAsset = assets.find(
      ({ id }) => !previousAssets.current.some((previous) => previous.id === id),
    );
    previousAssets.current = assets;
    if (addedAsset) onAdded(addedAsset);
  }, [assets, onAdded]);
  return assets;
}

/** Chooses the asset of one slot. An asset that is added to the library meanwhile becomes the choice. */
export function AssetChooser({ kind, selectedAsset, onChange }: AssetChooserProps): ReactElement {
  const { t } = useTranslation();
  const libraryAssets = useLibraryAssets(kind, onChange);
  // An asset that was deleted from the library stays listed, so that it can be selected again.
  const [initialAsset] = useState(selectedAsset);
  const assets = appendIfMissing(appendIfMissing(libraryAssets, initialAsset), selectedAsset);

  return (
    <View style={styles.chooser}>
      {assets.length > 0 && (
        <View role="radiogroup" aria-label={t(`assetKinds.${kind}`)} style={styles.tiles}>
          <AssetTile
            artwork={null}
            label={t('assets.none')}
            width={TILE_SIZE}
            height={TILE_SIZE}
            isSelected={selectedAsset === null}
            onPress={() => onChange(null)}
          />
          {assets.map((asset, index) => (
            <AssetTile
              key={`${asset.id}-${index}`}
              artwork={asset.artwork}
              label={getAssetLabel(t, kind, asset.artwork, index)}
              width={kind === 'signature' ? SIGNATURE_TILE_WIDTH : TILE_SIZE}
              height={TILE_SIZE}
              isSelected={isSameAsset(asset, selectedAsset)}
              onPress={() => onChange(asset)}
            />
          ))}
        </View>
      )}
      <AddAssetChips kind={kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
