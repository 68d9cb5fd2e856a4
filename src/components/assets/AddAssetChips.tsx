import { useState, type ReactElement } from 'react';
import type { AssetKind } from '../../domain/assets';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { Chip, ChipGroup } from '../Chip';
import { AssetUploadSheet } from './AssetUploadSheet';

/** The ways to add an asset of `kind` to the library. */
export function AddAssetChips({ kind }: { kind: AssetKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isUploadOpen, setIsUploadOpen] = useState(false);

  function startUpload(): void {
    if (kind === 'seal') navigation.navigate('SealMaker', { isUpload: true });
    else setIsUploadOpen(true);
  }

  return (
    <ChipGroup>
      {kind === 'seal' && (
        <Chip icon="add" label={t('assets.makeSeal')} onPress={() => navigation.navigate('SealMaker')} />
      )}
      {kind === 'signature' && (
        <Chip
          icon="create-outline"
          label={t('assets.drawSignature')}
          onPress={() => navigation.navigate('SignaturePad')}
        />
      )}
      <Chip icon="image-outline" label={t('assets.upload')} onPress={startUpload} />
      {kind !== 'seal' && (
        <AssetUploadSheet isOpen={isUploadOpen} kind={kind} onClose={() => setIsUploadOpen(false)} />
      )}
    </ChipGroup>
  );
}
