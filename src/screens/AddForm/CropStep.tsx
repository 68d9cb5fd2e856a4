import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionTiles } from '../../components/ActionTiles';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { NudgePad } from '../../components/NudgePad';
import type { StoredImage } from '../../domain/assets';
import type { RelativeBox } from '../../domain/geometry';
import { FULL_IMAGE_CROP, MIN_CROP_SIZE, rotateCrop, type ImageCrop } from '../../domain/imageCrop';
import type { Action } from '../../hooks/useAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';
import { CropCanvas } from './CropCanvas';

interface CropStepProps {
  image: StoredImage;
  crop: ImageCrop;
  applyCrop: Action;
  onChange: (crop: ImageCrop) => void;
  onBack: () => void;
}

const CANVAS_HEIGHT_FRACTION = 0.46;
const CANVAS_HEIGHT_FRACTION_WITH_PAD = 0.32;

export function CropStep({ image, crop, applyCrop, onChange, onBack }: CropStepProps): ReactElement {
  const { t } = useTranslation();
  const [isPadVisible, setIsPadVisible] = useState(false);
  // The inset keeps the corner handles away from the back gesture at the edges of the screen.
  const maxSize = {
    width: useContentWidth() - 2 * SPACING.md,
    height:
      useWindowDimensions().height *
      (isPadVisible ? CANVAS_HEIGHT_FRACTION_WITH_PAD : CANVAS_HEIGHT_FRACTION),
  };
  const changeBox = (box: RelativeBox): void => onChange({ ...crop, box });

  return (
    <ScrollLayout
      overline={t('templates.addForm')}
      title={t('forms.cropTitle')}
      onBack={onBack}
      footer={<Button label={t('common.continue')} isBusy={applyCrop.isRunning} onPress={applyCrop.run} />}
    >
      <View style={styles.canvasArea}>
        <CropCanvas image={image} crop={crop} maxSize={maxSize} onChangeBox={changeBox} />
        <AppText variant="detail" tone="secondary" isCentered style={styles.hint}>
          {t('forms.cropHint')}
        </AppText>
      </View>
      {isPadVisible && (
        <Card>
          <NudgePad box={crop.box} minSize={MIN_CROP_SIZE} onChange={changeBox} />
        </Card>
      )}
      <ActionTiles
        actions={[
          { icon: 'reload-outline', label: t('forms.rotate'), onPress: () => onChange(rotateCrop(crop)) },
          {
            icon: 'options-outline',
            label: t('forms.adjust'),
            onPress: () => setIsPadVisible(!isPadVisible),
          },
          { icon: 'expand-outline', label: t('forms.reset'), onPress: () => onChange(FULL_IMAGE_CROP) },
        ]}
      />
    </ScrollLayout>
  );
}

const styles = StyleSheet.create({
  canvasArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  hint: { pointerEvents: 'none' },
});
