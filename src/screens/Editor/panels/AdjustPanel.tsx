import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/ChoiceRows';
import { ListRow } from '../../../components/ListRow';
import { NudgePad } from '../../../components/NudgePad';
import { RowGroup } from '../../../components/RowGroup';
import type { AssetKind } from '../../../domain/assets';
import type { FieldId } from '../../../domain/designOptions';
import { toRelativeBox } from '../../../domain/geometry';
import { overrideField, setMovedBox, setSlotAsset } from '../../../editing/elementEdits';
import { findElementBox, isAssetKind, type ElementId } from '../../../editing/elements';
import { useTranslation } from '../../../hooks/useTranslation';
import { useDesign, useEditor, useEditorActions, usePreview } from '../editorContext';
import { DateInput } from './DateInput';
import { TextStyleCard } from './TextStyleCard';

function PositionCard({ elementId }: { elementId: ElementId }): ReactElement | null {
  const { t } = useTranslation();
  const { scene } = usePreview();
  const { editDesign } = useEditorActions();
  const box = findElementBox(scene, useDesign(), elementId);
  if (!box) return null;
  return (
    <Card>
      <NudgePad
        box={toRelativeBox(box, scene)}
        isAspectLocked={isAssetKind(elementId)}
        onChange={(newBox) =>
          editDesign((design) => setMovedBox(design, elementId, newBox), `nudge:${elementId}`)
        }
      />
      <AppText variant="detail" tone="secondary">
        {t('editor.adjustHint')}
      </AppText>
    </Card>
  );
}

function AssetControls({ assetKind }: { assetKind: AssetKind }): ReactElement {
  const { t } = useTranslation();
  const { editDesign, stopAdjusting } = useEditorActions();

  function removeAsset(): void {
    editDesign((design) => setSlotAsset(design, assetKind, null));
    stopAdjusting();
  }

  return (
    <>
      <PositionCard elementId={assetKind} />
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title={t('common.remove')}
          trailing={null}
          isDestructive
          onPress={removeAsset}
        />
      </RowGroup>
    </>
  );
}

function FieldControls({ fieldId }: { fieldId: FieldId }): ReactElement {
  const { t } = useTranslation();
  const field = usePreview().scene.fields[fieldId];
  const isTemplate = useEditor().session.target.mode === 'editTemplate';
  const isHidden = useDesign().fieldOverrides[fieldId]?.isHidden;
  const { editDesign } = useEditorActions();
  return (
    <>
      {fieldId === 'date' && !isTemplate && (
        <Card>
          <DateInput />
        </Card>
      )}
      {field && <TextStyleCard fieldId={fieldId} field={field} />}
      <PositionCard elementId={fieldId} />
      {fieldId !== 'name' && (
        <RowGroup>
          <SwitchRow
            title={t('editor.showField')}
            isChecked={!isHidden}
            onChange={(isShown) =>
              editDesign((design) => overrideField(design, fieldId, { isHidden: !isShown }))
            }
          />
        </RowGroup>
      )}
    </>
  );
}

/** The style and position of one element. */
export function AdjustPanel({ elementId }: { elementId: ElementId }): ReactElement {
  return isAssetKind(elementId) ? (
    <AssetControls assetKind={elementId} />
  ) : (
    <FieldControls fieldId={elementId} />
  );
}
