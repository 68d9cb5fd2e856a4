import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import type { TemplatePurpose } from '../../navigation/routes';
import { COMPACT_FONT_SCALE, createThemedStyles, RADII, SIZES, SPACING, useColors } from '../../theme';
import { ActionCard } from './ActionCard';
import { NextBatchCard } from './NextBatchCard';
import { ShowcaseCertificate } from './ShowcaseCertificate';

const MAX_SHOWCASE_WIDTH = 240;

function NewCertificateCard({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const showcaseWidth = Math.min(useContentWidth() * 0.52, MAX_SHOWCASE_WIDTH);
  return (
    <PressableSurface aria-label={t('home.newCertificate')} onPress={onPress} style={styles.heroShadow}>
      <View style={styles.hero}>
        <LinearGradient
          colors={colors.heroGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <ShowcaseCertificate templateId="achievement" width={showcaseWidth} style={styles.showcase} />
        <View style={styles.heroTexts}>
          <AppText variant="subtitle" tone="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('home.newCertificate')}
          </AppText>
          <AppText variant="detail" tone="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('home.newCertificateHint')}
          </AppText>
        </View>
        <View style={styles.plus}>
          <Icon name="add" size={26} color={colors.accent} />
        </View>
      </View>
    </PressableSurface>
  );
}

export function QuickActions({ onCreate }: { onCreate: (purpose: TemplatePurpose) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <NewCertificateCard onPress={() => onCreate('certificate')} />
      <View style={styles.cards}>
        <ActionCard
          icon="people-outline"
          title={t('home.newBatch')}
          subtitle={t('home.newBatchHint')}
          onPress={() => onCreate('batch')}
        />
        <NextBatchCard onCreateBatch={() => onCreate('batch')} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heroShadow: { borderRadius: RADII.card, boxShadow: colors.accentShadow },
  hero: {
    minHeight: 156,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
  heroTexts: { width: '50%', gap: SPACING.xs },
  showcase: {
    position: 'absolute',
    end: -SPACING.xxl,
    bottom: -SPACING.sm,
    transform: [{ rotate: '-9deg' }],
  },
  plus: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
  },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
}));
