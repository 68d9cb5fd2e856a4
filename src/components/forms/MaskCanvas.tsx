import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { StoredImage } from '../../domain/assets';
import type { Mask } from '../../domain/design';
import { toAbsoluteBox, type RelativeBox, type Size } from '../../domain/geometry';
import { useImageSource } from '../../hooks/useImageSource';
import { useTranslation } from '../../hooks/useTranslation';
import { getBoxStyle } from '../../rendering/view/getBoxStyle';
import { createThemedStyles, SPACING } from '../../theme';
import { DraggableBox } from '../DraggableBox';

interface MaskCanvasProps {
  image: StoredImage;
  size: Size;
  masks: Mask[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  onMoveSelected: (box: RelativeBox) => void;
}

/** The form with its masks. A tap on a mask selects it, and a tap beside them shows the result without handles. */
export function MaskCanvas({
  image,
  size,
  masks,
  selectedIndex,
  onSelect,
  onMoveSelected,
}: MaskCanvasProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getImageSource = useImageSource();
  const selectedMask = masks.find((_, index) => index === selectedIndex);
  return (
    <View style={[styles.canvas, size]}>
      <Pressable role="img" aria-label={t('forms.imageLabel')} onPress={() => onSelect(null)}>
        <Image source={getImageSource(image.path)} contentFit="contain" cachePolicy="memory" style={size} />
      </Pressable>
      {masks.map(
        ({ box, color }, index) =>
          index !== selectedIndex && (
            <Pressable
              key={index}
              aria-hidden
              hitSlop={SPACING.sm}
              onPress={() => onSelect(index)}
              style={[getBoxStyle(toAbsoluteBox(box, size), 1), { backgroundColor: color }]}
            />
          ),
      )}
      {selectedMask && (
        <DraggableBox
          key={`selected-${selectedIndex}`}
          box={selectedMask.box}
          containerSize={size}
          onChange={onMoveSelected}
        >
          <View style={[StyleSheet.absoluteFill, { backgroundColor: selectedMask.color }]} />
        </DraggableBox>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Under an RTL root, `left` would be mirrored.
  canvas: {
    direction: 'ltr',
    alignSelf: 'center',
    backgroundColor: colors.paper,
    boxShadow: colors.pageShadow,
  },
}));
