import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DraggableBox } from '../../components/DraggableBox';
import type { StoredImage } from '../../domain/assets';
import { containInBox, toAbsoluteBox, type RelativeBox, type Size } from '../../domain/geometry';
import { MIN_CROP_SIZE, rotateSize, type ImageCrop } from '../../domain/imageCrop';
import { useImageSource } from '../../hooks/useImageSource';
import { useTranslation } from '../../hooks/useTranslation';
import { createThemedStyles } from '../../theme';

interface CropCanvasProps {
  image: StoredImage;
  crop: ImageCrop;
  maxSize: Size;
  onChangeBox: (box: RelativeBox) => void;
}

export function CropCanvas({ image, crop, maxSize, onChangeBox }: CropCanvasProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getImageSource = useImageSource();
  const { width, height } = containInBox(rotateSize(image, crop.rotation), { x: 0, y: 0, ...maxSize });
  const size = { width, height };
  const box = toAbsoluteBox(crop.box, size);
  const shadedMargins = {
    borderLeftWidth: Math.max(box.x, 0),
    borderTopWidth: Math.max(box.y, 0),
    borderRightWidth: Math.max(width - box.x - box.width, 0),
    borderBottomWidth: Math.max(height - box.y - box.height, 0),
  };
  return (
    <View style={[styles.canvas, size]}>
      <Image
        accessible
        accessibilityLabel={t('forms.imageLabel')}
        source={getImageSource(image.path)}
        contentFit="contain"
        cachePolicy="memory"
        style={[rotateSize(size, crop.rotation), { transform: [{ rotate: `${crop.rotation}deg` }] }]}
      />
      <View style={[StyleSheet.absoluteFill, styles.shade, shadedMargins]} />
      <DraggableBox
        box={crop.box}
        containerSize={size}
        minSize={MIN_CROP_SIZE}
        onDrag={onChangeBox}
        onChange={onChangeBox}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: {
    // Under an RTL root, the left and right borders would be swapped.
    direction: 'ltr',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.paper,
    boxShadow: colors.pageShadow,
  },
  shade: { borderColor: colors.scrim, pointerEvents: 'none' },
}));
