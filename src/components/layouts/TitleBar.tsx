import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useTranslation } from '../../hooks/useTranslation';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface TitleBarProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  /** Replaces going back, for a screen with steps. Android's back button calls it too. */
  onBack?: () => void;
}

/** A tab has a large title; any other screen has a back button. */
export function TitleBar({
  title,
  overline,
  actions,
  onBack,
  isTab,
}: TitleBarProps & { isTab: boolean }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useBackButton(isFocused && onBack !== undefined, onBack);
  return (
    <View style={styles.bar}>
      {!isTab && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
      )}
      <View style={styles.titles}>
        {overline ? (
          <AppText
            variant="detail"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={isTab ? 'largeTitle' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
