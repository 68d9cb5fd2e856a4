import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card. A virtualized list uses it directly, so that its rows look like a RowGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card whose children are separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: RADII.card, boxShadow: colors.cardShadow },
  row: {
    paddingHorizontal: SPACING.lg,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  lastRow: { borderBottomWidth: 1, borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
  divider: { height: 1, backgroundColor: colors.divider },
}));
