import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ArtworkPreview } from '../../components/assets/ArtworkPreview';
import { PaperCard } from '../../components/assets/PaperCard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import type { Asset } from '../../domain/assets';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';

interface AssetSheetProps {
  asset: Asset;
  onReplace: (asset: Asset) => void;
  onDelete: (asset: Asset) => void;
  onClose: () => void;
}

const PREVIEW_SIZE = { width: 240, height: 150 };

/** Shows one asset with its actions. Choosing an action closes the sheet. */
export function AssetSheet({ asset, onReplace, onDelete, onClose }: AssetSheetProps): ReactElement {
  const { t } = useTranslation();

  function chooseAction(runAction: (asset: Asset) => void): void {
    onClose();
    runAction(asset);
  }

  return (
    <Sheet isOpen title={t(`assetKinds.${asset.kind}`)} onClose={onClose}>
      <PaperCard style={styles.paper}>
        <ArtworkPreview artwork={asset.artwork} {...PREVIEW_SIZE} />
      </PaperCard>
      <RowGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('assets.replace')}
          subtitle={t('assets.replaceHint')}
          trailing={null}
          onPress={() => chooseAction(onReplace)}
        />
        <ListRow
          icon="trash-outline"
          title={t('common.delete')}
          isDestructive
          trailing={null}
          onPress={() => chooseAction(onDelete)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ paper: { paddingVertical: SPACING.lg } });
