import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CertificateStatus } from '../domain/records';
import { useTranslation } from '../hooks/useTranslation';
import { COMPACT_FONT_SCALE, RADII, SPACING, useColors, type StatusTone } from '../theme';
import { AppText } from './AppText';

const STATUS_TONES: Record<CertificateStatus, StatusTone> = {
  saved: 'neutral',
  sent: 'info',
  delivered: 'success',
  skipped: 'warning',
};

export function StatusBadge({ label, tone }: { label: string; tone: StatusTone }): ReactElement {
  const { text, tint } = useColors().status[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

export function CertificateStatusBadge({ status }: { status: CertificateStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
