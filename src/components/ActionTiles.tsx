import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContentWidth } from '../hooks/useContentWidth';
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
const MIN_TILE_WIDTH = 60;
/** The average advance of a letter in a label, in points. */
const CHARACTER_WIDTH = 6.6;

function estimateRowWidth(actions: TileAction[], fontScale: number): number {
  const tileWidths = actions.map(({ label }) =>
    Math.max(MIN_TILE_WIDTH, label.length * CHARACTER_WIDTH * fontScale + SPACING.md),
  );
  return tileWidths.reduce((sum, width) => sum + SPACING.sm + width);
}

function ActionTile({
  icon,
  label,
  onPress,
  isBusy,
  isDisabled,
  isInGrid,
}: TileAction & { isInGrid: boolean }): ReactElement {
  const cardStyle = useCardStyle();
  const colors = useColors();
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[cardStyle, styles.tile, isInGrid && styles.gridTile]}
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

/** A row of icon tiles with the width of the content. They form two equal columns when their labels need the space. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isGrid = estimateRowWidth(actions, fontScale) > useContentWidth();
  return (
    <View style={[styles.row, isGrid && styles.grid]}>
      {actions.map((action) => (
        <ActionTile key={action.icon} {...action} isInGrid={isGrid} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  grid: { flexWrap: 'wrap' },
  gridTile: { flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
});
