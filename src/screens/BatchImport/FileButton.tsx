import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PressableSurface } from '../../components/PressableSurface';
import { useTranslation } from '../../hooks/useTranslation';
import { createThemedStyles, SIZES, SPACING, useColors } from '../../theme';

export function FileButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <PressableSurface
      aria-label={t('roster.source.chooseFile')}
      aria-busy={isBusy}
      onPress={onPress}
      style={[useCardStyle(), styles.button]}
    >
      {isBusy ? (
        <ActivityIndicator size="large" color={colors.accentText} style={styles.spinner} />
      ) : (
        <IconTile icon="document-attach-outline" size={SIZES.control} />
      )}
      <AppText variant="heading" tone="accent" isCentered style={styles.title}>
        {t(isBusy ? 'roster.source.reading' : 'roster.source.chooseFile')}
      </AppText>
      <AppText variant="detail" tone="secondary" isCentered>
        {t('roster.source.fileTypes')}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: SPACING.xs, borderStyle: 'dashed', borderColor: colors.accentText },
  spinner: { height: SIZES.control },
  title: { paddingTop: SPACING.xs },
}));
