import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { BrandMark } from '../BrandMark';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';

interface TransferIntroProps {
  direction: 'toFile' | 'toPhone';
  title: string;
  message: string;
}

const DOT_OPACITIES = [0.25, 0.5, 0.75];
/** In a shorter window, the picture would push the controls out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

/** A heading under a picture of data that moves between a phone and a backup file. */
export function TransferIntro({ direction, title, message }: TransferIntroProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const phone: ReactNode = (
    <View style={styles.phone}>
      <View style={styles.phoneBar} />
      <BrandMark size={SIZES.touchTarget} />
      <View style={[styles.phoneBar, styles.homeIndicator]} />
    </View>
  );
  const file: ReactNode = (
    <Card style={styles.file}>
      <IconTile icon="archive-outline" size={SIZES.control} />
    </Card>
  );
  return (
    <View style={[styles.intro, width >= SIZES.tabletWidth && styles.tabletIntro]}>
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <View aria-hidden style={styles.illustration}>
          {direction === 'toFile' ? phone : file}
          <View style={styles.arrow}>
            {DOT_OPACITIES.map((opacity) => (
              <View key={opacity} style={[styles.dot, { opacity }]} />
            ))}
            <Icon name="arrow-forward" tone="accent" size={SPACING.xl} />
          </View>
          {direction === 'toFile' ? file : phone}
        </View>
      )}
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  tabletIntro: { flexGrow: 0, marginVertical: SPACING.xxxl },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginBottom: SPACING.md },
  phone: {
    width: 76,
    height: 132,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: colors.accentText,
    backgroundColor: colors.field,
    boxShadow: colors.accentShadow,
  },
  phoneBar: { width: SPACING.xl, height: 6, borderRadius: RADII.pill, backgroundColor: colors.accentText },
  homeIndicator: { height: 3, backgroundColor: colors.track },
  file: { padding: SPACING.md, borderRadius: RADII.sheet },
  arrow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.accentText },
}));
