import { useCallback } from 'react';
import type { CertificateDesign } from '../../../domain/design';
import { isTextField } from '../../../editing/elements';
import { buildPreview, type EditorPreview } from '../../../editing/preview';
import { useTranslation } from '../../../hooks/useTranslation';
import { useEditor, useEditorState } from '../editorContext';
import { getElementLabel } from '../labels';

/** Returns the function that previews a design with the current values. An empty selected field shows its label. */
export function usePreviewBuilder(): (design: CertificateDesign) => EditorPreview {
  const { t } = useTranslation();
  const { session } = useEditor();
  const values = useEditorState(({ history }) => history.present.values);
  const fieldId = useEditorState(({ selectedId }) =>
    selectedId && isTextField(selectedId) ? selectedId : undefined,
  );
  return useCallback(
    (design) =>
      buildPreview({ design, values }, session, fieldId && { fieldId, text: getElementLabel(t, fieldId) }),
    [values, session, fieldId, t],
  );
}
