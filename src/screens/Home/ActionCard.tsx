import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PressableSurface } from '../../components/PressableSurface';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ActionCard({ icon, title, subtitle, onPress }: ActionCardProps): ReactElement {
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  return (
    <PressableSurface
      aria-label={title}
      onPress={onPress}
      style={[useCardStyle(), styles.card, { flexBasis }]}
    >
      <IconTile icon={icon} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" tone="secondary" numberOfLines={3}>
          {subtitle}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: SPACING.sm, padding: 14 } });
