import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** A string is shown as the value. */
  children: ReactNode;
}

/** A label and its value, for a RowGroup. */
export function DetailRow({ label, children }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="detail" tone="secondary">
        {label}
      </AppText>
      {typeof children === 'string' ? (
        <AppText variant="bodyStrong" style={styles.value}>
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
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  value: { flexShrink: 1, paddingVertical: SPACING.sm },
});
