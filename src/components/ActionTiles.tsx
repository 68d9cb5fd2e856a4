import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../theme';
import { AppText } from './AppText';
import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

export interface TileAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const ICON_SIZE = 24;

/** A row of icon tiles. Tiles wrap when their labels need the room. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement {
  const cardStyle = useCardStyle();
  const colors = useColors();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress, isBusy, isDisabled }) => (
        <PressableSurface
          key={icon}
          aria-label={label}
          aria-busy={isBusy}
          disabled={isBusy || isDisabled}
          onPress={onPress}
          style={[cardStyle, styles.tile]}
        >
          <View style={styles.icon}>
            {isBusy ? (
              <ActivityIndicator color={colors.accentText} />
            ) : (
              <Icon name={icon} size={ICON_SIZE} tone="accent" />
            )}
          </View>
          <AppText variant="captionStrong" isCentered>
            {label}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
});
