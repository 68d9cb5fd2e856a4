import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useContentWidth } from '../hooks/useContentWidth';
import { createThemedStyles, RADII, SIZES, SPACING, useColors, type StatusTone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';

const ERROR_DURATION_MS = 6000;
const MESSAGE_DURATION_MS = 2500;

export function showToast(tone: StatusTone, message: string): void {
  const visibilityTime = tone === 'danger' ? ERROR_DURATION_MS : MESSAGE_DURATION_MS;
  Toast.show({ type: 'status', text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

function StatusToast({ tone, message }: { tone: StatusTone; message: string }): ReactElement {
  const styles = useStyles();
  const color = useColors().status[tone].text;
  return (
    <View role="alert" style={[styles.toast, { width: useContentWidth() }]}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <Icon name={TONE_ICONS[tone]} color={color} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  status: ({ text1, props, isVisible }) =>
    isVisible && text1 ? <StatusToast tone={props.tone} message={text1} /> : null,
};

/** A toast covers the header, so it lets touches through to the buttons there. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={TOAST_RENDERERS} type="status" topOffset={top + SPACING.sm} swipeable={false} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  toast: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.field,
    boxShadow: colors.pageShadow,
    pointerEvents: 'none',
  },
  stripe: { width: SPACING.xs, alignSelf: 'stretch', borderRadius: RADII.pill },
  message: { flex: 1 },
}));
