import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { AssetUploadSheet } from '../../components/assets/AssetUploadSheet';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { ASSET_DISPLAY_ORDER, type Asset } from '../../domain/assets';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAsset, listAssets } from '../../services/assetLibrary';
import { AssetSection } from './AssetSection';
import { AssetSheet } from './AssetSheet';

export function AssetLibraryScreen({ navigation }: ScreenProps<'AssetLibrary'>): ReactElement {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  const requestConfirmation = useConfirmation();
  const assets = useDatabaseQuery(listAssets);
  const [openAsset, setOpenAsset] = useState<Asset | null>(null);
  const [replacedLogoId, setReplacedLogoId] = useState<string>();

  function startReplacement({ id, kind }: Asset): void {
    if (kind === 'logo') setReplacedLogoId(id);
    else navigation.navigate(kind === 'seal' ? 'SealMaker' : 'SignaturePad', { replacedAssetId: id });
  }

  const confirmDeletion = useAction(async ({ id }: Asset) => {
    const isConfirmed = await requestConfirmation({
      title: t('assets.deleteTitle'),
      message: t('assets.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAsset(database, id);
  });

  return (
    <ScrollLayout title={t('assets.title')}>
      {ASSET_DISPLAY_ORDER.map((kind) => (
        <AssetSection
          key={kind}
          kind={kind}
          assets={assets.filter((asset) => asset.kind === kind)}
          onOpen={setOpenAsset}
        />
      ))}
      <AppText variant="detail" tone="secondary" isCentered>
        {t('assets.privacyNote')}
      </AppText>
      {openAsset && (
        <AssetSheet
          asset={openAsset}
          onReplace={startReplacement}
          onDelete={confirmDeletion.run}
          onClose={() => setOpenAsset(null)}
        />
      )}
      <AssetUploadSheet
        isOpen={replacedLogoId !== undefined}
        kind="logo"
        replacedAssetId={replacedLogoId}
        onClose={() => setReplacedLogoId(undefined)}
      />
    </ScrollLayout>
  );
}
