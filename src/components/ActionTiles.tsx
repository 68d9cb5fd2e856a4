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

function ActionTile({ icon, label, onPress, isBusy, isDisabled }: TileAction): ReactElement {
  const cardStyle = useCardStyle();
  const colors = useColors();
  return (
    <PressableSurface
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
  );
}

/** A row of icon tiles. They wrap in pairs when their labels need the space, so that four form a grid. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement {
  const pairs = Array.from({ length: Math.ceil(actions.length / 2) }, (_, index) =>
    actions.slice(2 * index, 2 * index + 2),
  );
  return (
    <View style={styles.row}>
      {pairs.map((pair, index) => (
        <View key={index} style={[styles.pair, { flexGrow: pair.length }]}>
          {pair.map((action) => (
            <ActionTile key={action.icon} {...action} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pair: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
});
