import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FieldFrame, TextField } from '../../components/TextField';
import { MAX_NEXT_SEQ_NO, SERIAL_WIDTHS, SERIAL_YEAR_DIGITS } from '../../domain/serialForm';
import { useTranslation } from '../../hooks/useTranslation';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme';
import { AffixFields } from './AffixFields';
import { useSerialForm } from './useSerialForm';

/** In a shorter window, a pinned example and the keyboard would leave no space for the focused field. */
const MIN_PINNING_WINDOW_HEIGHT = 660;

export function SerialFormatScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSerialForm();
  const isExamplePinned = useWindowDimensions().height >= MIN_PINNING_WINDOW_HEIGHT;
  const exampleCard = (
    <Card style={styles.example}>
      <AppText variant="caption" tone="secondary" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('serialFormat.example')}
      </AppText>
      <AppText
        aria-live="polite"
        variant="title"
        tone="accent"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {form.example}
      </AppText>
    </Card>
  );
  return (
    <ScrollLayout
      title={t('serialFormat.title')}
      pinned={isExamplePinned && exampleCard}
      footer={<Button label={t('common.save')} isDisabled={!form.canSave} onPress={form.saveChanges} />}
    >
      {!isExamplePinned && exampleCard}
      <AffixFields form={form} />
      <FieldFrame label={t('serialFormat.year')}>
        <SegmentedControl
          options={SERIAL_YEAR_DIGITS.map((value) => ({ value, label: String(form.year).slice(-value) }))}
          value={form.format.yearDigits}
          onChange={(yearDigits) => form.changeFormat({ yearDigits })}
        />
      </FieldFrame>
      <FieldFrame label={t('serialFormat.width')}>
        <SegmentedControl
          options={SERIAL_WIDTHS.map((value) => ({ value, label: String(value) }))}
          value={form.format.width}
          onChange={(width) => form.changeFormat({ width })}
        />
      </FieldFrame>
      <TextField
        label={t('serialFormat.nextNumber')}
        hint={t('serialFormat.nextNumberHint')}
        value={form.seqNoText}
        error={
          form.problems.nextSeqNo &&
          t(`errors.${form.problems.nextSeqNo}`, { min: form.minSeqNo, max: MAX_NEXT_SEQ_NO })
        }
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={form.setSeqNoText}
      />
      <Notice tone="info" message={t('serialFormat.issuedUnchanged')} />
    </ScrollLayout>
  );
}

const styles = StyleSheet.create({ example: { gap: SPACING.xs, paddingVertical: SPACING.md } });
