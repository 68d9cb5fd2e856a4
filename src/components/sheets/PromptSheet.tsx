import { useState, type ReactElement } from 'react';
import { normalizeLine } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from '../TextField';
import { Sheet } from './Sheet';

interface PromptProps extends Pick<TextFieldProps, 'label' | 'hint' | 'maxLength' | 'inputMode'> {
  initialValue: string;
  isEmptyAllowed?: boolean;
  /** Receives the trimmed text. If it throws, the sheet stays open and shows the error under the field. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

function PromptForm({
  initialValue,
  isEmptyAllowed,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptProps): ReactElement {
  const { t, describeError } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  const submit = useAction(
    async () => {
      const trimmedText = normalizeLine(text);
      if (trimmedText === '' && !isEmptyAllowed) return setError(t('common.required'));
      await onSubmit(trimmedText);
      onClose();
    },
    (failure) => setError(describeError(failure)),
  );

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        error={error}
        onChangeText={changeText}
        returnKeyType="done"
        onSubmitEditing={() => submit.run()}
      />
      <Button label={t('common.save')} isBusy={submit.isRunning} onPress={submit.run} />
    </>
  );
}

/** Asks for one line of text, such as a new name. */
export function PromptSheet({
  isOpen,
  title,
  ...promptProps
}: PromptProps & { isOpen: boolean; title: string }): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={promptProps.onClose}>
      <PromptForm {...promptProps} />
    </Sheet>
  );
}
