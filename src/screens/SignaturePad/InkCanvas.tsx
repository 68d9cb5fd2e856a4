import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { PaperCard } from '../../components/assets/PaperCard';
import { useTranslation } from '../../hooks/useTranslation';
import { buildStrokePath, INK_CANVAS_SIZE, type Stroke } from '../../rendering/artwork/ink';
import type { Point } from '../../rendering/geometry';
import { COMPACT_FONT_SCALE, LIGHT_COLORS, SPACING } from '../../theme';

interface InkCanvasProps {
  width: number;
  strokes: Stroke[];
  color: string;
  onAddStroke: (stroke: Stroke) => void;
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

export function InkCanvas({ width, strokes, color, onAddStroke }: InkCanvasProps): ReactElement {
  const { t } = useTranslation();
  // Touch events can outpace renders, so the ref collects the points and the state draws them.
  const pointsRef = useRef<Stroke>([]);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  const scale = width / INK_CANVAS_SIZE.width;
  const size = { width, height: INK_CANVAS_SIZE.height * scale };

  function addPoint({ x, y }: Point): void {
    const point = { x: clamp(x, 0, size.width) / scale, y: clamp(y, 0, size.height) / scale };
    pointsRef.current = [...pointsRef.current, point];
    setActiveStroke(pointsRef.current);
  }

  function finishStroke(): void {
    if (pointsRef.current.length > 0) onAddStroke(pointsRef.current);
    pointsRef.current = [];
    setActiveStroke([]);
  }

  const pen = Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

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
            {activeStroke.length > 0 && <StrokePath stroke={activeStroke} color={color} />}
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
