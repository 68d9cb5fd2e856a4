import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSidePadding } from '../../hooks/useContentWidth';
import { SPACING } from '../../theme';
import { ScreenBackground } from './ScreenBackground';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface LayoutProps extends TitleBarProps {
  /** Stays under the title while the content scrolls: a search field, a step indicator or a live preview. */
  pinned?: ReactNode;
  /** Buttons that stay at the bottom, above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Uses the wider of the two content widths on a tablet. */
  isWide?: boolean;
}

/** Returns the padding that keeps scrolling content inside the gutters and clear of the bottom bars. */
export function useContentPadding({ footer, isWide }: Pick<LayoutProps, 'footer' | 'isWide'>): ViewStyle {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  const coveredHeight = footer ? 0 : (tabBarHeight ?? bottom);
  return {
    flexGrow: 1,
    paddingTop: SPACING.xs,
    paddingHorizontal: useSidePadding(isWide),
    paddingBottom: coveredHeight + SPACING.lg,
  };
}

/** The background, title bar and footer around content that has the full width and ends above the keyboard. */
export function ScreenLayout({
  pinned,
  footer,
  isWide,
  children,
  ...titleBarProps
}: LayoutProps & { children: ReactNode }): ReactElement {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useSidePadding(isWide);
  const footerPadding = useSidePadding();
  return (
    <ScreenBackground>
      {/* The keyboard covers the bottom inset, so the offset takes that padding back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={[styles.header, { paddingHorizontal }]}>
          <TitleBar {...titleBarProps} isTab={isTab} />
          {pinned}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View
            style={[styles.footer, { paddingHorizontal: footerPadding, paddingBottom: bottom + SPACING.md }]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
