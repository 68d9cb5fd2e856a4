import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../components/FormScrollView';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { hasTextInput, isTextField } from '../../editing/elements';
import { useTranslation } from '../../hooks/useTranslation';
import { EDITOR_TABS, getFieldTab, type EditorTab } from '../../stores/editorStore';
import { SIZES, SPACING } from '../../theme';
import { useDesign, useEditor, useEditorActions, useEditorState, usePreview } from './editorContext';
import { describeProblem } from './labels';
import { AdjustHeader } from './panels/AdjustHeader';
import { AdjustPanel } from './panels/AdjustPanel';
import { DetailsPanel } from './panels/DetailsPanel';
import { FormPanel } from './panels/FormPanel';
import { FramePanel } from './panels/FramePanel';
import { SealsPanel } from './panels/SealsPanel';
import { WordingPanel } from './panels/WordingPanel';

function TabControl({ tab }: { tab: EditorTab }): ReactElement {
  const { t } = useTranslation();
  const { openTab } = useEditorActions();
  const isForm = useDesign().background.kind === 'image';
  const options = EDITOR_TABS.map((value) => ({
    value,
    label: t(`editor.tabs.${value === 'frame' && isForm ? 'form' : value}`),
  }));
  return <SegmentedControl role="tab" options={options} value={tab} onChange={openTab} />;
}

function TabPanel({ tab, height }: { tab: EditorTab; height: number }): ReactElement {
  const { background } = useDesign();
  switch (tab) {
    case 'details':
      return <DetailsPanel />;
    case 'wording':
      return <WordingPanel visibleHeight={height} />;
    case 'frame':
      return background.kind === 'image' ? (
        <FormPanel background={background} />
      ) : (
        <FramePanel patternId={background.patternId} />
      );
    case 'seals':
      return <SealsPanel />;
  }
}

/** Names an overflowing field, unless its own input is on `visibleTab` and says so already. */
function OverflowNotice({ visibleTab }: { visibleTab: EditorTab | null }): ReactElement | null {
  const { t } = useTranslation();
  const { mode } = useEditor().session.target;
  const { revealElement } = useEditorActions();
  const problem = usePreview().problems.find(
    ({ kind, fieldId }) =>
      kind === 'overflow' && !(hasTextInput(fieldId, mode) && getFieldTab(fieldId) === visibleTab),
  );
  if (!problem) return null;
  return (
    <Notice
      tone="warning"
      message={describeProblem(t, problem)}
      action={{ label: t('editor.problems.fix'), onPress: () => revealElement(problem.fieldId) }}
    />
  );
}

/** With `isCompact`, a selected field takes the space of the tabs. */
export function EditorPanels({ isCompact, height }: { isCompact: boolean; height: number }): ReactElement {
  const tab = useEditorState((state) => state.tab);
  const adjustedId = useEditorState(({ isAdjusting, selectedId }) => (isAdjusting ? selectedId : null));
  const isTyping = useEditorState(
    ({ isAdjusting, selectedId }) => !isAdjusting && selectedId !== null && isTextField(selectedId),
  );
  const header = adjustedId ? <AdjustHeader elementId={adjustedId} /> : <TabControl tab={tab} />;
  return (
    <View style={styles.panels}>
      {!(isCompact && isTyping) && <View style={styles.header}>{header}</View>}
      <FormScrollView key={adjustedId ? 'adjust' : tab} contentContainerStyle={styles.content}>
        <OverflowNotice visibleTab={adjustedId ? null : tab} />
        {adjustedId ? <AdjustPanel elementId={adjustedId} /> : <TabPanel tab={tab} height={height} />}
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin lets the shadows of cards reach into the gutters.
  panels: { flex: 1, marginHorizontal: -SIZES.gutter },
  header: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.sm },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
