import type { ReactElement } from 'react';
import { TextField } from '../../../components/TextField';
import { MAX_BODY_LENGTH } from '../../../domain/limits';
import { useEditorActions, useEditorState } from '../editorContext';

/** The values that a certificate of a batch took from extra roster columns, such as {Award}. */
export function ColumnInputs(): ReactElement[] {
  const extra = useEditorState(({ history }) => history.present.values.extra);
  const { editContent, selectElement } = useEditorActions();

  function changeValue(columnName: string, text: string): void {
    editContent(
      ({ design, values }) => ({
        design,
        values: { ...values, extra: { ...values.extra, [columnName]: text } },
      }),
      `column:${columnName}`,
    );
  }

  return Object.entries(extra).map(([columnName, value]) => (
    <TextField
      key={columnName}
      label={columnName}
      value={value}
      maxLength={MAX_BODY_LENGTH}
      onFocus={() => selectElement(null)}
      onChangeText={(text) => changeValue(columnName, text)}
    />
  ));
}
