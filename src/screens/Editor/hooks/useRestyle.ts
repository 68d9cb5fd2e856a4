import { showToast } from '../../../components/ToastHost';
import { listMovedElements, restyleDesign, type StyleChanges } from '../../../editing/restyleDesign';
import { useTranslation } from '../../../hooks/useTranslation';
import { useDesign, useEditorActions, usePreview } from '../editorContext';

/** Returns the function that changes the style of the page, and says so when that undoes a move. */
export function useRestyle(): (changes: StyleChanges) => void {
  const { t } = useTranslation();
  const design = useDesign();
  const { values } = usePreview();
  const { editDesign } = useEditorActions();
  return (changes) => {
    const newDesign = restyleDesign(design, changes, values);
    editDesign(() => newDesign);
    if (listMovedElements(newDesign).length < listMovedElements(design).length)
      showToast('info', t('editor.positionsReset'));
  };
}
