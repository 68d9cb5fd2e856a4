import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { containInBox, type Size } from '../domain/geometry';
import { useTranslation } from '../hooks/useTranslation';
import { MAX_ZOOM, MIN_ZOOM, useZoomGesture } from '../hooks/useZoomGesture';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ZoomableViewProps {
  /** Only its aspect ratio is used. */
  contentSize: Size;
  /** `width` grows with the zoom, so that vector content stays sharp. */
  renderContent: (width: number) => ReactNode;
}

const BUTTON_ZOOM_STEP = 1;

/** Fills its parent, and zooms its content by pinch, double tap or buttons. */
export function ZoomableView({ contentSize, renderContent }: ZoomableViewProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const { width, height } = containInBox(contentSize, {
    x: 0,
    y: 0,
    width: viewport.width - 2 * SPACING.sm,
    height: viewport.height - 2 * SPACING.sm,
  });
  const { gesture, animatedStyle, settledZoom, layoutScale, changeZoom } = useZoomGesture(
    { width, height },
    viewport,
  );

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          testID="zoom-viewport"
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={[styles.viewport, styles.centered]}
        >
          {width > 0 && (
            <Animated.View style={[styles.centered, { width, height }, animatedStyle]}>
              <View style={{ width: width * layoutScale, transform: [{ scale: 1 / layoutScale }] }}>
                {renderContent(width * layoutScale)}
              </View>
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View style={[styles.controls, styles.centered]}>
        <IconButton
          icon="remove"
          label={t('zoom.out')}
          isDisabled={settledZoom <= MIN_ZOOM}
          onPress={() => changeZoom(settledZoom - BUTTON_ZOOM_STEP)}
        />
        <AppText
          variant="labelStrong"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.percent}
        >
          {t('common.percent', { percent: Math.round(settledZoom * 100) })}
        </AppText>
        <IconButton
          icon="add"
          label={t('zoom.in')}
          isDisabled={settledZoom >= MAX_ZOOM}
          onPress={() => changeZoom(settledZoom + BUTTON_ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  controls: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  percent: { minWidth: SIZES.control },
});
