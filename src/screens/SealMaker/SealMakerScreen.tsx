import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/ChoiceRows';
import { ImageOriginRows } from '../../components/ImageOriginRows';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { hasErrorCode } from '../../domain/errors';
import { MAX_ASSET_EDGE_LENGTH } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { findAsset, saveAsset } from '../../services/assetLibrary';
import { createSealDraft, getDraftArtwork, hasNewContent, type SealDraft } from './sealDraft';
import { SealFields } from './SealFields';
import { SealPreview } from './SealPreview';

export function SealMakerScreen({ route, navigation }: ScreenProps<'SealMaker'>): ReactElement {
  const { isUpload = false, replacedAssetId } = route.params ?? {};
  const { t, describeError } = useTranslation();
  const { database, clock, haptics } = useServiceContext();
  const [initialDraft] = useState(() => {
    const replacedAsset = replacedAssetId ? findAsset(database, replacedAssetId) : null;
    return createSealDraft(replacedAsset?.artwork, isUpload);
  });
  const [draft, setDraft] = useState(initialDraft);
  const [authorizedConfirmed, setAuthorizedConfirmed] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A save without the authorization moves its checkbox, which may be scrolled away, above the button.
  const [isAuthorizationPinned, setIsAuthorizationPinned] = useState(false);
  const allowLeaving = useLeaveGuard(hasNewContent(draft, initialDraft), t('sealMaker.discardMessage'));
  const artwork = getDraftArtwork(draft);

  function updateDraft(changes: Partial<SealDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setIsAuthorizationPinned(false);
    setErrorMessage(null);
  }

  function changeAuthorization(isConfirmed: boolean): void {
    setAuthorizedConfirmed(isConfirmed);
    setErrorMessage(null);
  }

  const save = useAction(
    () => {
      // The screen still takes taps while it slides away after a save.
      if (!artwork || !navigation.isFocused()) return;
      Keyboard.dismiss();
      saveAsset(database, { kind: 'seal', artwork, authorizedConfirmed, replacedAssetId }, clock.getTime());
      haptics.signalSuccess();
      allowLeaving();
      navigation.goBack();
    },
    (error) => {
      setErrorMessage(describeError(error));
      setIsAuthorizationPinned(hasErrorCode(error, 'sealNotAuthorized'));
    },
  );

  const tabs = [
    { value: 'round', label: t('sealMaker.round') },
    { value: 'square', label: t('sealMaker.square') },
    { value: 'upload', label: t('assets.upload') },
  ] as const;
  const authorizationRow = (
    <RowGroup>
      <CheckboxRow
        title={t('sealMaker.authorization')}
        isChecked={authorizedConfirmed}
        onChange={changeAuthorization}
      />
    </RowGroup>
  );
  return (
    <ScrollLayout
      title={t(replacedAssetId ? 'sealMaker.replaceTitle' : 'sealMaker.title')}
      pinned={<SealPreview artwork={artwork} />}
      footer={
        <>
          {isAuthorizationPinned && authorizationRow}
          {errorMessage !== null && (
            <AppText role="alert" aria-live="polite" variant="detail" tone="danger" isCentered>
              {errorMessage}
            </AppText>
          )}
          <Button label={t('sealMaker.save')} isDisabled={!artwork} onPress={save.run} />
        </>
      }
    >
      <SegmentedControl
        role="tab"
        options={tabs}
        value={draft.tab}
        onChange={(tab) => updateDraft({ tab })}
      />
      {draft.tab === 'upload' ? (
        <>
          <ImageOriginRows
            maxEdgeLength={MAX_ASSET_EDGE_LENGTH}
            onImport={(image) => updateDraft({ image })}
          />
          <AppText variant="detail" tone="secondary" isCentered>
            {t('assets.uploadHint')}
          </AppText>
        </>
      ) : (
        <SealFields draft={draft} onChange={updateDraft} />
      )}
      {!isAuthorizationPinned && authorizationRow}
    </ScrollLayout>
  );
}
