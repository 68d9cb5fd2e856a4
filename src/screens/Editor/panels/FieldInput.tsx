import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { TextField } from '../../../components/TextField';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { findNameProblem } from '../../../domain/recipientName';
import { getFieldText, getMaxTextLength } from '../../../editing/elementEdits';
import { isWordingField, type TextFieldId } from '../../../editing/elements';
import { isWarning } from '../../../editing/problems';
import { useTranslation } from '../../../hooks/useTranslation';
import { SIZES } from '../../../theme';
import { useDesign, useEditorActions, useEditorState, usePreview } from '../editorContext';
import { describeProblem, getElementLabel } from '../labels';

interface FieldInputProps {
  fieldId: TextFieldId;
  /** Where the return key leads. Without it, the key closes the keyboard. */
  nextFieldId?: TextFieldId;
  isOptional?: boolean;
  inputHeight?: number;
}

function useFieldNote(fieldId: TextFieldId, text: string): { error?: string; hint?: string } {
  const { t } = useTranslation();
  const isSaveAttempted = useEditorState((state) => state.isSaveAttempted);
  const isHidden = useDesign().fieldOverrides[fieldId]?.isHidden;
  const problem = usePreview().problems.find((candidate) => candidate.fieldId === fieldId);
  const nameProblem = fieldId === 'name' ? findNameProblem(text) : null;

  if (nameProblem === 'nameTooLong' || (nameProblem && isSaveAttempted)) {
    return { error: t(`errors.${nameProblem}`, { limit: MAX_NAME_LENGTH }) };
  }
  if (problem)
    return isWarning(problem)
      ? { error: describeProblem(t, problem) }
      : { hint: describeProblem(t, problem) };
  return isHidden ? { hint: t('editor.hidden') } : {};
}

export function FieldInput({ fieldId, nextFieldId, isOptional, inputHeight }: FieldInputProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const text = useEditorState(({ history }) => getFieldText(history.present, fieldId));
  const isFocusRequested = useEditorState(({ focusRequestId }) => focusRequestId === fieldId);
  const requestedSelection = useEditorState(({ textSelections, selectionRequestId }) =>
    selectionRequestId === fieldId ? textSelections[fieldId] : undefined,
  );
  const { typeText, selectElement, setTextSelection, clearFocusRequest, revealElement, startAdjusting } =
    useEditorActions();
  const note = useFieldNote(fieldId, text);
  // A native input ignores `focus()` until it is attached to a window, and `autoFocus` waits for that.
  const [isFocusedOnMount] = useState(isFocusRequested);
  const isBody = fieldId === 'body';

  useEffect(() => {
    if (!isFocusRequested) return;
    inputRef.current?.focus();
    clearFocusRequest();
  }, [isFocusRequested, clearFocusRequest]);

  function openStylePanel(): void {
    Keyboard.dismiss();
    startAdjusting(fieldId);
  }

  const returnKeyProps = nextFieldId
    ? ({
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => revealElement(nextFieldId),
      } as const)
    : ({ returnKeyType: isBody ? 'default' : 'done' } as const);
  return (
    <TextField
      {...note}
      {...returnKeyProps}
      ref={inputRef}
      label={getElementLabel(t, fieldId)}
      placeholder={isOptional ? t('editor.optional') : undefined}
      value={text}
      autoFocus={isFocusedOnMount}
      selection={requestedSelection}
      maxLength={getMaxTextLength(fieldId)}
      multiline={isBody}
      inputHeight={inputHeight}
      autoCapitalize={isWordingField(fieldId) ? 'sentences' : 'words'}
      autoCorrect={isWordingField(fieldId)}
      onChangeText={(newText) => typeText(fieldId, newText)}
      onFocus={() => selectElement(fieldId)}
      onSelectionChange={({ nativeEvent }) => setTextSelection(fieldId, nativeEvent.selection)}
      trailing={
        <PressableSurface
          aria-label={t('editor.adjust')}
          accessibilityHint={getElementLabel(t, fieldId)}
          testID={`adjust-${fieldId}`}
          onPress={openStylePanel}
          style={styles.styleButton}
        >
          <Icon name="text-outline" size={20} tone="accent" />
        </PressableSurface>
      }
    />
  );
}

const styles = StyleSheet.create({
  styleButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
