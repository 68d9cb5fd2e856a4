import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** Without a flex basis, Yoga gives a view whose children grow the whole width of its row. */
function estimatePairWidth(pair: TileAction[], fontScale: number): number {
  const tileWidths = pair.map(({ label }) =>
    Math.max(MIN_TILE_WIDTH, label.length * CHARACTER_WIDTH * fontScale + SPACING.md),
  );
  return tileWidths.reduce((sum, width) => sum + SPACING.sm + width);
}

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
  const { fontScale } = useWindowDimensions();
  const pairs = Array.from({ length: Math.ceil(actions.length / 2) }, (_, index) =>
    actions.slice(2 * index, 2 * index + 2),
  );
  return (
    <View style={styles.row}>
      {pairs.map((pair, index) => (
        <View
          key={index}
          style={[styles.pair, { flexGrow: pair.length, flexBasis: estimatePairWidth(pair, fontScale) }]}
        >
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
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
});
