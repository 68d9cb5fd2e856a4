import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_MIN_BOX_SIZE, moveBox, resizeFromCenter, type ResizeLimits } from '../domain/boxEditing';
import type { Point, RelativeBox } from '../domain/geometry';
import { useTranslation } from '../hooks/useTranslation';
import { COMPACT_FONT_SCALE, SPACING } from '../theme';
import { AppText } from './AppText';
import { RepeatButton } from './RepeatButton';
import { StepperRow } from './StepperRow';

interface NudgePadProps extends Partial<ResizeLimits> {
  box: RelativeBox;
  onChange: (box: RelativeBox) => void;
}

// Fractions of the container.
const MOVE_STEP = 0.005;
const RESIZE_STEP = 0.01;

const MOVES = [
  { direction: 'left', icon: 'caret-back', offset: { x: -MOVE_STEP, y: 0 } },
  { direction: 'up', icon: 'caret-up', offset: { x: 0, y: -MOVE_STEP } },
  { direction: 'down', icon: 'caret-down', offset: { x: 0, y: MOVE_STEP } },
  { direction: 'right', icon: 'caret-forward', offset: { x: MOVE_STEP, y: 0 } },
] as const;

/** Buttons that do what dragging a DraggableBox does. */
export function NudgePad({
  box,
  onChange,
  isAspectLocked = false,
  minSize = DEFAULT_MIN_BOX_SIZE,
}: NudgePadProps): ReactElement {
  const { t } = useTranslation();
  const formatFraction = (fraction: number): string =>
    t('common.percent', { percent: Math.round(100 * fraction) });
  const resizeBox = (growth: Point): void =>
    onChange(resizeFromCenter(box, growth, { minSize, isAspectLocked }));
  const heightPerWidth = isAspectLocked ? box.height / box.width : 0;

  return (
    <View style={styles.pad}>
      <View style={styles.positionRow}>
        <AppText variant="label" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('nudge.position')}
        </AppText>
        <View style={styles.arrows}>
          {MOVES.map(({ direction, icon, offset }) => (
            <RepeatButton
              key={direction}
              icon={icon}
              label={t(`nudge.${direction}`)}
              onPress={() => onChange(moveBox(box, offset))}
            />
          ))}
        </View>
      </View>
      <StepperRow
        label={t(isAspectLocked ? 'nudge.size' : 'nudge.width')}
        valueText={formatFraction(box.width)}
        onStep={(sign) => resizeBox({ x: sign * RESIZE_STEP, y: sign * RESIZE_STEP * heightPerWidth })}
      />
      {!isAspectLocked && (
        <StepperRow
          label={t('nudge.height')}
          valueText={formatFraction(box.height)}
          onStep={(sign) => resizeBox({ x: 0, y: sign * RESIZE_STEP })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: SPACING.sm },
  positionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  // The arrows are physical directions, so their order is not mirrored.
  arrows: { direction: 'ltr', flexDirection: 'row', gap: SPACING.xs },
});
