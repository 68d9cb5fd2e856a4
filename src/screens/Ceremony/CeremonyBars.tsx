import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../hooks/useTranslation';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '../../theme';

interface CeremonyHeaderProps {
  title: string;
  position: number;
  totalCount: number;
  onClose: () => void;
  onChooseOrder: () => void;
  onJump: () => void;
}

interface CeremonyFooterProps {
  isFirst: boolean;
  /** Absent at the last name. */
  nextName?: string;
  onStep: (step: number) => void;
}

const TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export function CeremonyHeader({
  title,
  position,
  totalCount,
  onClose,
  onChooseOrder,
  onJump,
}: CeremonyHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View style={styles.texts}>
        <AppText {...TEXT_PROPS} variant="label" tone="accent" numberOfLines={2}>
          {title}
        </AppText>
        <AppText {...TEXT_PROPS} variant="labelStrong">
          {t('common.position', { current: position, total: totalCount })}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <IconButton icon="swap-vertical" label={t('ceremony.order')} onPress={onChooseOrder} />
        <IconButton icon="search" label={t('ceremony.jump')} onPress={onJump} />
      </View>
    </View>
  );
}

export function CeremonyFooter({ isFirst, nextName, onStep }: CeremonyFooterProps): ReactElement {
  const { t } = useTranslation();
  const isLast = nextName === undefined;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('common.previous')}
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <View style={styles.texts}>
        <AppText {...TEXT_PROPS} tone="accent" numberOfLines={2}>
          {isLast ? t('ceremony.lastName') : t('ceremony.nextName', { name: nextName })}
        </AppText>
        {isFirst && !isLast && (
          <AppText {...TEXT_PROPS} variant="caption" tone="secondary">
            {t('ceremony.hint')}
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('common.next')}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: { width: 2 * SIZES.touchTarget + SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
});
