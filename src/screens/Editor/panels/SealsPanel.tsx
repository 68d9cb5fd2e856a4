import type { ReactElement } from 'react';
import { AssetChooser } from '../../../components/assets/AssetChooser';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import { TextButton } from '../../../components/TextButton';
import { ASSET_DISPLAY_ORDER, type AssetKind } from '../../../domain/assets';
import type { Slot } from '../../../domain/design';
import { setSlotAsset } from '../../../editing/elementEdits';
import { useTranslation } from '../../../hooks/useTranslation';
import { useStackNavigation } from '../../../navigation/routes';
import { useDesign, useEditorActions } from '../editorContext';
import { getElementLabel } from '../labels';

export function SealsPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { slots } = useDesign();
  const { editDesign, selectElement, startAdjusting } = useEditorActions();

  function placeAsset(assetKind: AssetKind, asset: Slot['asset']): void {
    editDesign((design) => setSlotAsset(design, assetKind, asset));
    selectElement(asset ? assetKind : null);
  }

  return (
    <>
      {ASSET_DISPLAY_ORDER.map((assetKind) => (
        <Card key={assetKind}>
          <SectionTitle
            title={getElementLabel(t, assetKind)}
            trailing={
              slots[assetKind].asset && (
                <TextButton label={t('nudge.position')} onPress={() => startAdjusting(assetKind)} />
              )
            }
          />
          <AssetChooser
            kind={assetKind}
            selectedAsset={slots[assetKind].asset}
            onChange={(asset) => placeAsset(assetKind, asset)}
          />
        </Card>
      ))}
      <RowGroup>
        <ListRow
          icon="albums-outline"
          title={t('assets.title')}
          onPress={() => navigation.navigate('AssetLibrary')}
        />
      </RowGroup>
    </>
  );
}
