import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActionTiles } from '../../components/ActionTiles';
import { AssetUploadSheet } from '../../components/assets/AssetUploadSheet';
import { InkSwatches } from '../../components/assets/InkSwatches';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { containInBox } from '../../domain/geometry';
import { INK_COLORS, SIGNATURE_INK_NAMES } from '../../domain/inkColors';
import { useAction } from '../../hooks/useAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { createInkArtwork, INK_CANVAS_SIZE, type Stroke } from '../../rendering/artwork/ink';
import { saveAsset } from '../../services/assetLibrary';
import { InkCanvas } from './InkCanvas';

const MAX_CANVAS_HEIGHT_FRACTION = 0.5;

export function SignaturePadScreen({ route, navigation }: ScreenProps<'SignaturePad'>): ReactElement {
  const replacedAssetId = route.params?.replacedAssetId;
  const { t } = useTranslation();
  const { database, clock, haptics } = useServiceContext();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [color, setColor] = useState(INK_COLORS.navy);
  const [isUploadOpen, setIsUploadOpen] = useState(false);
  const isEmpty = strokes.length === 0;
  const allowLeaving = useLeaveGuard(!isEmpty, t('signaturePad.discardMessage'));
  const maxCanvasSize = {
    width: useContentWidth(),
    height: useWindowDimensions().height * MAX_CANVAS_HEIGHT_FRACTION,
  };
  const canvasWidth = containInBox(INK_CANVAS_SIZE, { x: 0, y: 0, ...maxCanvasSize }).width;

  function leaveAfterSave(): void {
    haptics.signalSuccess();
    allowLeaving();
    // An upload can finish after the user has left.
    if (navigation.isFocused()) navigation.goBack();
  }

  const save = useAction(() => {
    // The screen still takes taps while it slides away after a save.
    if (!navigation.isFocused()) return;
    saveAsset(
      database,
      { kind: 'signature', artwork: createInkArtwork(strokes, color), replacedAssetId },
      clock.getTime(),
    );
    leaveAfterSave();
  });

  return (
    <ScrollLayout
      title={t(replacedAssetId ? 'signaturePad.replaceTitle' : 'signaturePad.title')}
      pinned={<InkCanvas width={canvasWidth} strokes={strokes} color={color} onChange={setStrokes} />}
      footer={<Button label={t('signaturePad.save')} isDisabled={isEmpty} onPress={save.run} />}
    >
      <ActionTiles
        actions={[
          {
            icon: 'arrow-undo-outline',
            label: t('common.undo'),
            isDisabled: isEmpty,
            onPress: () => setStrokes(strokes.slice(0, -1)),
          },
          {
            icon: 'trash-outline',
            label: t('signaturePad.clear'),
            isDisabled: isEmpty,
            onPress: () => setStrokes([]),
          },
        ]}
      />
      <RowGroup>
        <ListRow
          icon="color-palette-outline"
          title={t('common.colour')}
          trailing={<InkSwatches inkNames={SIGNATURE_INK_NAMES} value={color} onChange={setColor} />}
        />
        <ListRow
          icon="image-outline"
          title={t('assets.upload')}
          subtitle={t('signaturePad.uploadHint')}
          onPress={() => setIsUploadOpen(true)}
        />
      </RowGroup>
      <AssetUploadSheet
        isOpen={isUploadOpen}
        kind="signature"
        replacedAssetId={replacedAssetId}
        onClose={() => setIsUploadOpen(false)}
        onSaved={leaveAfterSave}
      />
    </ScrollLayout>
  );
}
