import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';

const TOPICS = [
  { name: 'storage', icon: 'lock-closed-outline' },
  { name: 'sharing', icon: 'share-outline' },
  { name: 'photos', icon: 'camera-outline' },
  { name: 'backups', icon: 'archive-outline' },
  { name: 'purchases', icon: 'card-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollLayout title={t('privacy.title')}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <View style={styles.header}>
            <IconTile icon={icon} />
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {t(`privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText tone="secondary">{t(`privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </ScrollLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
