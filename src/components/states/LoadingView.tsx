import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING, useColors } from '../../theme';
import { AppText } from '../AppText';

export function LoadingView({ message }: { message?: string }): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.view}>
      <ActivityIndicator size="large" color={colors.accentText} />
      <AppText tone="secondary" isCentered>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
