import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { PaperCard } from '../../components/assets/PaperCard';
import { clamp } from '../../domain/clamp';
import type { Point } from '../../domain/geometry';
import { useTranslation } from '../../hooks/useTranslation';
import { buildStrokePath, INK_CANVAS_SIZE, type Stroke } from '../../rendering/artwork/ink';
import { COMPACT_FONT_SCALE, LIGHT_COLORS, SPACING } from '../../theme';

interface InkCanvasProps {
  width: number;
  strokes: Stroke[];
  color: string;
  /** Takes a function, because several touch events can arrive between two renders. */
  onChange: (updateStrokes: (current: Stroke[]) => Stroke[]) => void;
}

const StrokePath = memo(function StrokePath({
  stroke,
  color,
}: {
  stroke: Stroke;
  color: string;
}): ReactElement {
  return <Path d={buildStrokePath(stroke)} fill={color} />;
});

export function InkCanvas({ width, strokes, color, onChange }: InkCanvasProps): ReactElement {
  const { t } = useTranslation();
  const scale = width / INK_CANVAS_SIZE.width;
  const size = { width, height: INK_CANVAS_SIZE.height * scale };

  function toCanvasPoint({ x, y }: Point): Point {
    return { x: clamp(x, 0, size.width) / scale, y: clamp(y, 0, size.height) / scale };
  }

  function startStroke(touch: Point): void {
    onChange((current) => [...current, [toCanvasPoint(touch)]]);
  }

  function extendStroke(touch: Point): void {
    onChange((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), toCanvasPoint(touch)]]);
  }

  const pen = Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke);

  return (
    <PaperCard style={[styles.paper, size]}>
      <View aria-hidden style={styles.signatureLine}>
        <AppText variant="detail" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.prompt}>
          {t('signaturePad.prompt')}
        </AppText>
      </View>
      <GestureDetector gesture={pen}>
        <View accessible role="img" aria-label={t('signaturePad.prompt')} collapsable={false}>
          <Svg {...size} viewBox={`0 0 ${INK_CANVAS_SIZE.width} ${INK_CANVAS_SIZE.height}`}>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} color={color} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center' },
  signatureLine: {
    position: 'absolute',
    top: '76%',
    start: SPACING.xl,
    end: SPACING.xl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.fieldBorder,
  },
  prompt: { color: LIGHT_COLORS.placeholderText },
});
