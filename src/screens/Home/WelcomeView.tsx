import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import type { TemplatePurpose } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { ShowcaseCertificate } from './ShowcaseCertificate';

function CertificateFan(): ReactElement {
  const { height } = useWindowDimensions();
  const width = Math.min(useContentWidth() * 0.68, (height - 320) * 0.5);
  const offset = width * 0.26;
  return (
    <View style={[styles.fan, { height: width * 0.86 }]}>
      <ShowcaseCertificate
        templateId="firstPlace"
        width={width * 0.86}
        style={[
          styles.page,
          { transform: [{ translateX: -offset }, { translateY: -offset / 3 }, { rotate: '-10deg' }] },
        ]}
      />
      <ShowcaseCertificate
        templateId="annualExcellence"
        width={width * 0.86}
        style={[
          styles.page,
          { transform: [{ translateX: offset }, { translateY: -offset / 3 }, { rotate: '10deg' }] },
        ]}
      />
      <ShowcaseCertificate
        templateId="achievement"
        width={width}
        style={[styles.page, { transform: [{ translateY: offset / 6 }] }]}
      />
    </View>
  );
}

/** Home before the first certificate. */
export function WelcomeView({ onCreate }: { onCreate: (purpose: TemplatePurpose) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.view}>
      <CertificateFan />
      <AppText role="heading" variant="title" isCentered>
        {t('home.emptyTitle')}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {t('home.emptyMessage')}
      </AppText>
      <Button
        label={t('home.newCertificate')}
        icon="ribbon-outline"
        onPress={() => onCreate('certificate')}
      />
      <Button
        label={t('home.newBatch')}
        icon="people-outline"
        variant="secondary"
        onPress={() => onCreate('batch')}
      />
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={16} tone="secondary" />
        <AppText variant="detail" tone="secondary" style={styles.privacyText}>
          {t('home.privacyNote')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  fan: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  page: { position: 'absolute' },
  message: { marginBottom: SPACING.sm, marginHorizontal: SPACING.lg },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  privacyText: { flexShrink: 1 },
});
