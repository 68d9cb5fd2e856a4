import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import { estimateLongestWordWidth } from '../../components/estimateLongestWordWidth';
import { Icon, type IconName } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { COMPACT_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../theme';

interface TemplateSource {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Returns the two ways in which a template joins My forms from outside the app. */
export function useTemplateSources(): TemplateSource[] {
  const { t } = useTranslation();
  const { documentPicker } = useServiceContext();
  const navigation = useStackNavigation();
  const importFile = useAction(async () => {
    const file = await documentPicker.pickDocument();
    if (file) navigation.navigate('ImportTemplate', { uri: file.uri, size: file.size });
  });
  return [
    { icon: 'scan-outline', label: t('templates.addForm'), onPress: () => navigation.navigate('AddForm') },
    { icon: 'download-outline', label: t('templates.importFile'), onPress: importFile.run },
  ];
}

const ICON_SIZE = 20;

function estimateMinSourceWidth(label: string, fontScale: number): number {
  const fontSize = TYPOGRAPHY.labelStrong.fontSize * Math.min(fontScale, COMPACT_FONT_SCALE);
  const labelWidth = estimateLongestWordWidth(label, fontSize);
  return SPACING.sm + ICON_SIZE + SPACING.sm + labelWidth + SPACING.sm;
}

export function TemplateSources({ sources }: { sources: TemplateSource[] }): ReactElement {
  const cardStyle = useCardStyle();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {sources.map(({ icon, label, onPress }) => (
        <PressableSurface
          key={icon}
          aria-label={label}
          onPress={onPress}
          style={[cardStyle, styles.source, { flexBasis: estimateMinSourceWidth(label, fontScale) }]}
        >
          <Icon name={icon} size={ICON_SIZE} tone="accent" />
          <AppText
            variant="labelStrong"
            tone="accent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
  source: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
