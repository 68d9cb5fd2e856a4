import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { InkSwatches } from '../../components/assets/InkSwatches';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { LabeledControl } from '../../components/LabeledControl';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { SEAL_BORDERS } from '../../domain/assets';
import { SEAL_INK_NAMES } from '../../domain/inkColors';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import { useTranslation } from '../../hooks/useTranslation';
import { findSealLineError } from '../../services/assetLibrary';
import { SPACING } from '../../theme';
import type { SealDraft } from './sealDraft';

interface SealFieldsProps {
  draft: SealDraft;
  onChange: (changes: Partial<SealDraft>) => void;
}

export function SealFields({ draft, onChange }: SealFieldsProps): ReactElement {
  const { t, describeError } = useTranslation();
  const centerInputRef = useRef<TextInput>(null);
  const bottomInputRef = useRef<TextInput>(null);

  function getLineProps(lineIndex: number): Omit<TextFieldProps, 'label'> {
    const error = findSealLineError(draft.lines[lineIndex]);
    return {
      value: draft.lines[lineIndex],
      error: error && describeError(error),
      // `maxLength` counts code units, so the limit in graphemes is shown as an error instead.
      maxLength: MAX_LINE_LENGTH,
      autoCapitalize: 'characters',
      onChangeText: (text) =>
        onChange({ lines: draft.lines.map((line, index) => (index === lineIndex ? text : line)) }),
    };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <TextField
          {...getLineProps(0)}
          label={t('sealMaker.topLine')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => centerInputRef.current?.focus()}
          style={styles.topField}
        />
        <TextField
          {...getLineProps(1)}
          ref={centerInputRef}
          label={t('sealMaker.centreLine')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => bottomInputRef.current?.focus()}
          style={styles.centerField}
        />
      </View>
      <TextField
        {...getLineProps(2)}
        ref={bottomInputRef}
        label={t('sealMaker.bottomLine')}
        returnKeyType="done"
      />
      <View>
        <LabeledControl label={t('common.colour')}>
          <InkSwatches
            inkNames={SEAL_INK_NAMES}
            value={draft.color}
            onChange={(color) => onChange({ color })}
          />
        </LabeledControl>
        <LabeledControl label={t('sealMaker.border')}>
          <ChipGroup>
            {SEAL_BORDERS.map((border) => (
              <Chip
                key={border}
                label={t(`sealMaker.borders.${border}`)}
                isSelected={border === draft.border}
                onPress={() => onChange({ border })}
              />
            ))}
          </ChipGroup>
        </LabeledControl>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  topField: { flex: 3 },
  centerField: { flex: 2 },
});
