import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { VALUE_FIELD_IDS } from '../../domain/designOptions';
import type { EditorTarget } from '../../domain/editorDraft';
import { isWordingField } from '../../editing/elements';
import { useTranslation } from '../../hooks/useTranslation';
import type { TranslationKey } from '../../i18n/translator';
import { SPACING } from '../../theme';
import { useEditor, useEditorActions, useEditorState } from './editorContext';
import type { EditorSave } from './hooks/useEditorSave';

const SAVE_LABEL_KEYS: Record<EditorTarget['mode'], TranslationKey> = {
  newCertificate: 'editor.saveCertificate',
  correct: 'editor.saveCorrection',
  newBatch: 'common.continue',
  editBatch: 'editor.saveChanges',
  editTemplate: 'editor.saveTemplate',
};

function PlaceholderChips(): ReactElement {
  const { columnNames } = useEditor().session;
  const { insertPlaceholderAtCursor } = useEditorActions();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.fill}
      contentContainerStyle={styles.row}
    >
      {[...new Set([...columnNames, ...VALUE_FIELD_IDS])].map((name) => (
        <Chip key={name} label={`{${name}}`} onPress={() => insertPlaceholderAtCursor(name)} />
      ))}
    </ScrollView>
  );
}

/** The primary action, which shares its row with the placeholder chips while wording is edited. */
export function EditorFooter({ save, isCompact }: { save: EditorSave; isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mode } = useEditor().session.target;
  const isAdjusting = useEditorState((state) => state.isAdjusting);
  const hasSelection = useEditorState(({ selectedId }) => selectedId !== null);
  const isWordingSelected = useEditorState(
    ({ tab, selectedId }) => tab === 'wording' && selectedId !== null && isWordingField(selectedId),
  );
  const { stopAdjusting, selectElement } = useEditorActions();

  function finishTyping(): void {
    Keyboard.dismiss();
    selectElement(null);
  }

  if (isAdjusting) return <Button label={t('common.done')} onPress={stopAdjusting} />;
  const shortLabelKey = mode === 'newBatch' ? 'common.continue' : 'common.save';
  const labelKey = isWordingSelected ? shortLabelKey : SAVE_LABEL_KEYS[mode];
  return (
    <>
      {save.errorMessage && !(isCompact && hasSelection) && (
        <Notice tone="danger" title={t('editor.saveFailed')} message={save.errorMessage} />
      )}
      <View style={styles.row}>
        {isCompact && (
          <IconButton icon="chevron-down" label={t('editor.hideKeyboard')} onPress={finishTyping} />
        )}
        {isWordingSelected && <PlaceholderChips />}
        <Button
          label={t(save.errorMessage ? 'common.retry' : labelKey)}
          onPress={save.saveContent}
          style={isWordingSelected ? styles.shortButton : styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  shortButton: { maxWidth: '40%', paddingHorizontal: SPACING.lg },
});
