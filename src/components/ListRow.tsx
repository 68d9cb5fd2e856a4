import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableSurface } from './PressableSurface';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  /** A description, or the current value of a setting. */
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A badge, a price or a text button in place of the chevron. It moves under the texts if they get narrow. */
  accessory?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const MIN_TEXT_WIDTH = 120;

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  accessory,
  trailing,
  isDestructive,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : undefined} />}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong" tone={isDestructive ? 'danger' : 'primary'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
      {trailing === undefined && !accessory && onPress ? (
        <Icon name="chevron-forward" size={18} tone="secondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableSurface {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
