import type { ReactElement } from 'react';
import type { StoredImage } from '../../domain/assets';
import { MAX_ASSET_EDGE_LENGTH } from '../../domain/limits';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { saveAsset } from '../../services/assetLibrary';
import { AppText } from '../AppText';
import { ImageOriginRows } from '../ImageOriginRows';
import { Sheet } from '../sheets/Sheet';

interface AssetUploadSheetProps {
  isOpen: boolean;
  /** A seal is uploaded in the Seal maker, which asks for its authorization. */
  kind: 'logo' | 'signature';
  replacedAssetId?: string;
  onClose: () => void;
  onSaved?: () => void;
}

export function AssetUploadSheet({
  isOpen,
  kind,
  replacedAssetId,
  onClose,
  onSaved,
}: AssetUploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database, clock } = useServiceContext();

  function saveImage(image: StoredImage): void {
    saveAsset(database, { kind, artwork: { kind: 'image', image }, replacedAssetId }, clock.getTime());
    onClose();
    onSaved?.();
  }

  return (
    <Sheet isOpen={isOpen} title={t('assets.upload')} onClose={onClose}>
      <AppText tone="secondary">{t('assets.uploadHint')}</AppText>
      <ImageOriginRows maxEdgeLength={MAX_ASSET_EDGE_LENGTH} onImport={saveImage} />
    </Sheet>
  );
}
