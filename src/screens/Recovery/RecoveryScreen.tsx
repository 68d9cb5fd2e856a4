import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ScreenBackground } from '../../components/layouts/ScreenBackground';
import { Notice } from '../../components/Notice';
import { EmptyView } from '../../components/states/EmptyView';
import { showToast } from '../../components/ToastHost';
import { AppError } from '../../domain/errors';
import { useSidePadding } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { SIZES, SPACING } from '../../theme';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

type FailureCause = 'databaseNewerVersion' | 'diskFull' | 'unknown';

const CAUSE_ICONS: Record<FailureCause, IconName> = {
  databaseNewerVersion: 'arrow-up-circle-outline',
  diskFull: 'pie-chart-outline',
  unknown: 'file-tray-full-outline',
};

function getFailureCause(error: unknown): FailureCause {
  const code = error instanceof AppError ? error.code : null;
  return code === 'databaseNewerVersion' || code === 'diskFull' ? code : 'unknown';
}

/** Replaces the app if the database cannot be opened or migrated. It has no navigator and no ServiceContext. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useSidePadding();
  const cause = getFailureCause(error);
  const [firstError] = useState(error);

  // A failed retry renders the same screen, so it needs feedback of its own.
  useEffect(() => {
    if (error !== firstError) showToast('danger', t('recovery.retryFailed'));
  }, [error, firstError, t]);

  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal }]}>
        <View style={styles.brand}>
          <BrandMark size={SPACING.xxl} />
          <AppText variant="heading">{t('common.appName')}</AppText>
        </View>
        <EmptyView
          icon={CAUSE_ICONS[cause]}
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
        />
        <Notice tone="success" title={t('recovery.nothingDeleted')} message={t('recovery.keepApp')} />
      </ScrollView>
      <View style={{ paddingHorizontal, paddingBottom: bottom + SPACING.md }}>
        <Button label={t('common.retry')} icon="refresh-outline" onPress={onRetry} />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  brand: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
