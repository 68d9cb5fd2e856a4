import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StoredImage } from '../../domain/assets';
import { moveBox } from '../../domain/boxEditing';
import type { Mask } from '../../domain/design';
import { containInBox, type RelativeBox } from '../../domain/geometry';
import { useAction } from '../../hooks/useAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import { SPACING } from '../../theme';
import { Card } from '../Card';
import { NudgePad } from '../NudgePad';
import { MaskCanvas } from './MaskCanvas';
import { MaskColorControls } from './MaskColorControls';
import { MaskToolbar } from './MaskToolbar';
import { usePaperSampler } from './usePaperSampler';

interface MaskEditorProps {
  image: StoredImage;
  masks: Mask[];
  onChange: (masks: Mask[]) => void;
}

/** Leaves space for the position buttons below the form. */
const CANVAS_HEIGHT_FRACTION = 0.46;
/** Where a form usually has the name of the recipient. */
const FIRST_MASK_BOX: RelativeBox = { x: 0.28, y: 0.42, width: 0.44, height: 0.12 };
const NEW_MASK_OFFSETS = [0, 0.26, -0.26, 0.13, -0.13];

/** Covers areas of a form image with rectangles in the colour of its paper. Put it in a scroll view. */
export function MaskEditor({ image, masks, onChange }: MaskEditorProps): ReactElement {
  const { getPaperColor, waitForPaperColor } = usePaperSampler(image.path);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [availableWidth, setAvailableWidth] = useState(useContentWidth());
  const maxHeight = useWindowDimensions().height * CANVAS_HEIGHT_FRACTION;
  const { width, height } = containInBox(image, { x: 0, y: 0, width: availableWidth, height: maxHeight });
  const selectedMask = masks.find((_, index) => index === selectedIndex);

  const addMask = useAction(async () => {
    const box = moveBox(FIRST_MASK_BOX, {
      x: 0,
      y: NEW_MASK_OFFSETS[masks.length % NEW_MASK_OFFSETS.length],
    });
    onChange([...masks, { box, color: await waitForPaperColor(box) }]);
    setSelectedIndex(masks.length);
  });

  function updateSelectedMask(updateMask: (mask: Mask) => Mask): void {
    onChange(masks.map((mask, index) => (index === selectedIndex ? updateMask(mask) : mask)));
  }

  /** Light varies across a photo, so the colour follows the paper unless the user has changed it. */
  function moveSelectedMask(box: RelativeBox): void {
    updateSelectedMask((mask) => ({
      box,
      color: mask.color === getPaperColor(mask.box) ? getPaperColor(box) : mask.color,
    }));
  }

  function removeSelectedMask(): void {
    onChange(masks.filter((_, index) => index !== selectedIndex));
    setSelectedIndex(null);
  }

  return (
    <View style={styles.editor} onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      <MaskCanvas
        image={image}
        size={{ width, height }}
        masks={masks}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        onMoveSelected={moveSelectedMask}
      />
      <MaskToolbar
        maskCount={masks.length}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        onAdd={addMask.run}
        onRemoveSelected={removeSelectedMask}
      />
      {selectedMask && (
        <Card style={styles.controls}>
          <NudgePad box={selectedMask.box} onChange={moveSelectedMask} />
          <MaskColorControls
            color={selectedMask.color}
            paperColor={getPaperColor(selectedMask.box)}
            onChange={(color) => updateSelectedMask((mask) => ({ ...mask, color }))}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md },
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
