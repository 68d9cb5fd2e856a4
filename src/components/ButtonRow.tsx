import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme';
import { Button, estimateMinButtonWidth, type ButtonProps } from './Button';

/** Gives buttons with short words the same width. */
const MIN_FLEX_BASIS = 112;

/** Buttons side by side, the primary one last. Their labels wrap, and they stack only if a word would break. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {buttons.map((button) => {
        const flexBasis = Math.max(MIN_FLEX_BASIS, estimateMinButtonWidth(button, fontScale));
        return <Button key={button.label} {...button} style={[styles.button, { flexBasis }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
