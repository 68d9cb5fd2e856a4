import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADII, SPACING, useColors, type StatusTone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  tone: StatusTone;
  title?: string;
  message?: string;
  action?: TextButtonProps;
}

export const TONE_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** With less width beside it, the action moves under the texts. */
const MIN_TEXT_WIDTH = 190;

/** An inline message that stays until its cause is gone. */
export function Notice({ tone, title, message, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const { text, tint } = useColors().status[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={TONE_ICONS[tone]} color={text} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title ? <AppText variant="labelStrong">{title}</AppText> : null}
          {message ? (
            <AppText variant="detail" tone={title ? 'secondary' : 'primary'}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: SPACING.sm },
}));
