import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../hooks/useTranslation';
import type { Scene } from '../rendering/scene';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenBackground } from './layouts/ScreenBackground';
import { PressableSurface } from './PressableSurface';
import { ScenePreview } from './ScenePreview';
import { ZoomableView } from './ZoomableView';

interface ZoomablePreviewProps {
  scene: Scene;
  /** Names the preview for screen readers, and is the title of the full-screen view. */
  label: string;
  maxWidth: number;
  maxHeight?: number;
}

/** A page that opens full screen on a tap, where it can be zoomed. */
export function ZoomablePreview({ scene, label, maxWidth, maxHeight }: ZoomablePreviewProps): ReactElement {
  const { t, direction } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeModal = (): void => setIsOpen(false);
  return (
    <>
      <PressableSurface
        aria-label={label}
        accessibilityHint={t('zoom.openHint')}
        onPress={() => setIsOpen(true)}
        style={styles.preview}
      >
        <ScenePreview scene={scene} maxWidth={maxWidth} maxHeight={maxHeight} />
      </PressableSurface>
      <Modal
        visible={isOpen}
        animationType="fade"
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeModal}
      >
        {/* A modal is a native root, which inherits neither gesture handling nor the layout direction. */}
        <GestureHandlerRootView style={[styles.fill, { direction }]}>
          <ScreenBackground>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.fill}
              >
                {label}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={closeModal} />
            </View>
            <View style={[styles.fill, { paddingBottom: bottom }]}>
              <ZoomableView
                contentSize={scene}
                renderContent={(width) => <ScenePreview scene={scene} maxWidth={width} />}
              />
            </View>
          </ScreenBackground>
        </GestureHandlerRootView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: SPACING.sm,
  },
});
