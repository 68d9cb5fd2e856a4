import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import { PressableSurface } from '../../components/PressableSurface';
import { CertificatePreview } from '../../components/ScenePreview';
import type { CertificateDesign, FieldValues } from '../../domain/design';
import { SPACING } from '../../theme';

interface WorkCardProps {
  design: CertificateDesign;
  values: FieldValues;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  progressBar?: ReactNode;
  onPress: () => void;
}

const THUMBNAIL = { width: 96, height: 76 };

export function WorkCard({
  design,
  values,
  title,
  subtitle,
  badge,
  progressBar,
  onPress,
}: WorkCardProps): ReactElement {
  return (
    <PressableSurface onPress={onPress} style={[useCardStyle(), styles.card]}>
      <View style={styles.thumbnail}>
        <CertificatePreview
          design={design}
          values={values}
          maxWidth={THUMBNAIL.width}
          maxHeight={THUMBNAIL.height}
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" tone="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
        {badge && <View style={styles.badge}>{badge}</View>}
        {progressBar}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  thumbnail: { width: THUMBNAIL.width },
  texts: { flex: 1, gap: SPACING.xs },
  badge: { flexDirection: 'row' },
});
