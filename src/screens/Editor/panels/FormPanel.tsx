import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/ChoiceRows';
import { MaskEditor } from '../../../components/forms/MaskEditor';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import type { ImageBackground, Mask } from '../../../domain/design';
import { FIELD_IDS, type FieldId } from '../../../domain/designOptions';
import { overrideField } from '../../../editing/elementEdits';
import { useTranslation } from '../../../hooks/useTranslation';
import { useDesign, useEditorActions } from '../editorContext';
import { getElementLabel } from '../labels';
import { PaperControl } from './PaperControl';

const HIDEABLE_FIELD_IDS = FIELD_IDS.filter((fieldId) => fieldId !== 'name');

/** Replaces the frame choices when the background is the user's own form. */
export function FormPanel({ background }: { background: ImageBackground }): ReactElement {
  const { t } = useTranslation();
  const { fieldOverrides } = useDesign();
  const { editDesign, selectElement, startAdjusting } = useEditorActions();
  const [isMaskEditorOpen, setIsMaskEditorOpen] = useState(false);
  const closeMaskEditor = (): void => setIsMaskEditorOpen(false);

  function showField(fieldId: FieldId, isShown: boolean): void {
    editDesign((design) => overrideField(design, fieldId, { isHidden: !isShown }));
    selectElement(isShown ? fieldId : null);
  }

  function changeMasks(masks: Mask[]): void {
    editDesign((design) => ({ ...design, background: { ...background, masks } }), 'masks');
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="move-outline"
          title={t('editor.adjust')}
          subtitle={t('editor.adjustHint')}
          onPress={() => startAdjusting('name')}
        />
        <ListRow icon="eye-off-outline" title={t('editor.masks')} onPress={() => setIsMaskEditorOpen(true)} />
      </RowGroup>
      <AppText variant="detail" tone="secondary">
        {t('editor.formHint')}
      </AppText>
      <RowGroup>
        {HIDEABLE_FIELD_IDS.map((fieldId) => (
          <SwitchRow
            key={fieldId}
            title={getElementLabel(t, fieldId)}
            isChecked={!fieldOverrides[fieldId]?.isHidden}
            onChange={(isShown) => showField(fieldId, isShown)}
          />
        ))}
      </RowGroup>
      <Card>
        <PaperControl />
      </Card>
      <Sheet
        isOpen={isMaskEditorOpen}
        title={t('editor.masks')}
        onClose={closeMaskEditor}
        footer={<Button label={t('common.done')} onPress={closeMaskEditor} />}
      >
        <MaskEditor image={background.image} masks={background.masks} onChange={changeMasks} />
      </Sheet>
    </>
  );
}
