import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { TextButton } from '../../../components/TextButton';
import { isElementCustomized, resetElement } from '../../../editing/elementEdits';
import { ELEMENT_IDS, isAssetKind, type ElementId } from '../../../editing/elements';
import { useTranslation } from '../../../hooks/useTranslation';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '../../../theme';
import { useDesign, useEditorActions } from '../editorContext';
import { getElementLabel } from '../labels';

/** Names the element under adjustment, and selects another without a tap on the canvas. */
export function AdjustHeader({ elementId }: { elementId: ElementId }): ReactElement {
  const { t } = useTranslation();
  const design = useDesign();
  const { editDesign, selectElement } = useEditorActions();
  const [isListOpen, setIsListOpen] = useState(false);
  const options = ELEMENT_IDS.filter((id) => !isAssetKind(id) || design.slots[id].asset).map((value) => ({
    value,
    title: getElementLabel(t, value),
  }));
  return (
    <View style={styles.header}>
      <PressableSurface
        aria-expanded={isListOpen}
        onPress={() => setIsListOpen(true)}
        style={styles.selector}
      >
        <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
          {getElementLabel(t, elementId)}
        </AppText>
        <Icon name="chevron-down" size={18} tone="accent" />
      </PressableSurface>
      {isElementCustomized(design, elementId) && (
        <TextButton
          label={t('editor.reset')}
          onPress={() => editDesign((current) => resetElement(current, elementId))}
        />
      )}
      <OptionSheet
        isOpen={isListOpen}
        title={t('editor.adjust')}
        options={options}
        value={elementId}
        onChange={selectElement}
        onClose={() => setIsListOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  selector: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
