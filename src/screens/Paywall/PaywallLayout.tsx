import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/IconButton';
import { ScreenBackground } from '../../components/layouts/ScreenBackground';
import { useSidePadding } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { SIZES, SPACING } from '../../theme';

interface PaywallLayoutProps {
  /** Why the paywall opened. */
  reason?: string;
  footer: ReactNode;
  children: ReactNode;
}

const BRAND_MARK_SIZE = 64;

/** The paywall has a centred heading and a close button instead of a title bar. */
export function PaywallLayout({ reason, footer, children }: PaywallLayoutProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useSidePadding();
  return (
    <ScreenBackground>
      <View style={styles.fill}>
        <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal }]}>
          <View style={styles.header}>
            <BrandMark size={BRAND_MARK_SIZE} />
            <AppText role="heading" variant="largeTitle" isCentered>
              {t('pro.title')}
            </AppText>
            {reason ? (
              <AppText variant="labelStrong" tone="accent" isCentered>
                {reason}
              </AppText>
            ) : null}
            <AppText variant="detail" tone="secondary" isCentered>
              {t('pro.alwaysFree')}
            </AppText>
          </View>
          {children}
        </ScrollView>
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        </View>
      </View>
      <View style={[styles.footer, { paddingHorizontal, paddingBottom: bottom + SPACING.xs }]}>{footer}</View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  header: { alignItems: 'center', gap: SPACING.xs },
  closeButton: { position: 'absolute', top: SPACING.sm, end: SIZES.gutter },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
