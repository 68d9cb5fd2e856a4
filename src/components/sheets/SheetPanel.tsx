import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useTranslation } from '../../hooks/useTranslation';
import { COMPACT_FONT_SCALE, createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';

export interface SheetContent {
  title: string;
  /** Called by the close button, the scrim and Android's back button. Without it, those do nothing. */
  onClose?: () => void;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for children that are a virtualized list. */
  hasList?: boolean;
  children?: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  id: string;
  isOpen: boolean;
  onExited: (id: string) => void;
}

const SLIDE_DURATION_MS = 240;

export function SheetPanel({
  id,
  isOpen,
  onExited,
  title,
  onClose,
  footer,
  hasList,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [visibility] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(visibility, {
      toValue: isOpen ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) onExited(id);
    });
    return () => animation.stop();
  }, [visibility, isOpen, duration, onExited, id]);

  useBackButton(isOpen, onClose);

  const translateY = visibility.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  return (
    <View aria-hidden={!isOpen} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: visibility }]}>
        <Pressable aria-hidden focusable={false} disabled={!isOpen} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: top + SPACING.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            hasList && styles.fill,
            !isOpen && styles.closing,
            { paddingBottom: bottom + SPACING.sm, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="subtitle"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.fill}
            >
              {title}
            </AppText>
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          </View>
          {hasList ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <FormScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.sheet,
  },
  closing: { pointerEvents: 'none' },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  scrollView: { flexGrow: 0 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.xs },
}));
