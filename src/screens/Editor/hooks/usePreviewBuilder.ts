import { useCallback } from 'react';
import type { CertificateDesign } from '../../../domain/design';
import { isTextField, type TextFieldId } from '../../../editing/elements';
import { buildPreview, type EditorPreview } from '../../../editing/preview';
import { useTranslation } from '../../../hooks/useTranslation';
import { useEditor, useEditorState } from '../editorContext';
import { getElementLabel } from '../labels';

/**
 * Returns the function that previews a design with the current values. An empty field shows its label while
 * it is selected, or while the fields of a form are being placed.
 */
export function usePreviewBuilder(): (design: CertificateDesign) => EditorPreview {
  const { t } = useTranslation();
  const { session } = useEditor();
  const values = useEditorState(({ history }) => history.present.values);
  const selectedId = useEditorState((state) => state.selectedId);
  return useCallback(
    (design) => {
      const isFormTemplate = session.target.mode === 'editTemplate' && design.background.kind === 'image';
      const fieldIds: TextFieldId[] = isFormTemplate ? ['group', 'signerName'] : [];
      if (selectedId && isTextField(selectedId)) fieldIds.push(selectedId);
      const hints = fieldIds.map((fieldId) => ({ fieldId, text: getElementLabel(t, fieldId) }));
      return buildPreview({ design, values }, session, hints);
    },
    [values, session, selectedId, t],
  );
}
