import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipScroller } from '../../../components/Chip';
import { ColorSwatches } from '../../../components/ColorSwatches';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StepperRow } from '../../../components/StepperRow';
import type { FieldOverride } from '../../../domain/design';
import { FONT_IDS, TEXT_ALIGNMENTS, type FieldId } from '../../../domain/designOptions';
import { overrideField, stepFontSize } from '../../../editing/elementEdits';
import { listTextColors } from '../../../editing/textColors';
import { useTranslation } from '../../../hooks/useTranslation';
import type { FieldPlacement } from '../../../rendering/scene';
import { FONT_LABELS } from '../../../rendering/text/faces';
import { RADII } from '../../../theme';
import { useDesign, useEditorActions } from '../editorContext';
import { OptionStrip } from './OptionStrip';
import { FONT_TILE_WIDTH, FontTile } from './optionTiles';

export function TextStyleCard({ fieldId, field }: { fieldId: FieldId; field: FieldPlacement }): ReactElement {
  const { t } = useTranslation();
  const design = useDesign();
  const { editDesign } = useEditorActions();

  function changeStyle(changes: FieldOverride, groupKey?: string): void {
    editDesign((current) => overrideField(current, fieldId, changes), groupKey);
  }

  const fontSize = design.fieldOverrides[fieldId]?.fontSize ?? field.fontSize;
  const colorOptions = listTextColors(design, field).map((color, index) => ({
    color,
    label: t('editor.option', { label: t('common.colour'), number: index + 1 }),
  }));
  return (
    <Card>
      <OptionStrip
        key={fieldId}
        label={t('editor.font')}
        options={FONT_IDS}
        value={field.fontId}
        onChange={(fontId) => changeStyle({ fontId })}
        optionWidth={FONT_TILE_WIDTH}
        optionRadius={RADII.tile}
        getOptionLabel={(fontId) => FONT_LABELS[fontId]}
        renderOption={(fontId) => <FontTile fontIds={[fontId]} />}
      />
      <StepperRow
        label={t('nudge.size')}
        valueText={String(Math.round(fontSize))}
        onStep={(direction) =>
          changeStyle({ fontSize: stepFontSize(fontSize, direction) }, `fontSize:${fieldId}`)
        }
      />
      <ChipScroller>
        <ColorSwatches
          options={colorOptions}
          value={field.color}
          onChange={(color) => changeStyle({ color })}
        />
      </ChipScroller>
      <View style={styles.physicalOrder}>
        <SegmentedControl
          options={TEXT_ALIGNMENTS.map((value) => ({ value, label: t(`editor.alignments.${value}`) }))}
          value={field.align}
          onChange={(align) => changeStyle({ align })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ physicalOrder: { direction: 'ltr' } });
