import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { CertificatePreview } from '../../components/ScenePreview';
import { clamp } from '../../domain/clamp';
import type { CertificateDesign, FieldValues } from '../../domain/design';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';

interface ProofPagerProps {
  design: CertificateDesign;
  values: FieldValues;
  index: number;
  totalCount: number;
  onChangeIndex: (index: number) => void;
}

const MAX_HEIGHT_FRACTION = 0.45;
const MIN_SWIPE_DISTANCE = SPACING.xl;

export function ProofPager({
  design,
  values,
  index,
  totalCount,
  onChangeIndex,
}: ProofPagerProps): ReactElement {
  const { t, direction } = useTranslation();
  const maxWidth = useContentWidth();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const movePage = (offset: number): void => onChangeIndex(clamp(index + offset, 0, totalCount - 1));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      const isForward = direction === 'rtl' ? translationX > 0 : translationX < 0;
      if (isCompleted) movePage(isForward ? 1 : -1);
    });

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <CertificatePreview
            design={design}
            values={values}
            maxWidth={maxWidth}
            maxHeight={maxHeight}
            label={t('roster.proof.preview', { name: values.name })}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('common.previous')}
          isDisabled={index === 0}
          onPress={() => movePage(-1)}
        />
        <View aria-live="polite" style={styles.caption}>
          <AppText variant="heading" isCentered numberOfLines={1}>
            {values.name}
          </AppText>
          <AppText variant="detail" tone="secondary" isCentered>
            {t('common.position', { current: index + 1, total: totalCount })}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('common.next')}
          isDisabled={index === totalCount - 1}
          onPress={() => movePage(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  caption: { flex: 1 },
});
