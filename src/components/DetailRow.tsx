import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** A string is shown as the value. */
  children: ReactNode;
}

/** A label and its value, for a RowGroup. A value that does not fit moves under the label. */
export function DetailRow({ label, children }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="detail" tone="secondary" style={styles.text}>
        {label}
      </AppText>
      {typeof children === 'string' ? (
        <AppText variant="bodyStrong" style={styles.text}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  text: { flexShrink: 1, paddingVertical: SPACING.xs },
});
