import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLayout } from '../../components/layouts/ScreenLayout';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { useSidePadding } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import { SIZES, SPACING } from '../../theme';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorActionButtons } from './EditorActionButtons';
import { useEditor, usePreview } from './editorContext';
import { EditorFooter } from './EditorFooter';
import { EditorPanels } from './EditorPanels';
import { useEditorExit } from './hooks/useEditorExit';
import { useEditorSave } from './hooks/useEditorSave';
import { useWorkspaceLayout } from './hooks/useWorkspaceLayout';
import { LeaveSheet } from './LeaveSheet';

export function EditorWorkspace(): ReactElement {
  const { t } = useTranslation();
  const { title, isRestored } = useEditor().session;
  const { isSideBySide, isCompact, canvasSize, formHeight } = useWorkspaceLayout(usePreview().scene);
  const paddingHorizontal = useSidePadding(isSideBySide);
  const exit = useEditorExit();
  const save = useEditorSave(exit.endSession);
  return (
    <ScreenLayout
      title={title}
      overline={isRestored ? t('editor.draft') : undefined}
      isWide={isSideBySide}
      actions={<EditorActionButtons onDiscard={exit.discardDraft} />}
      footer={<EditorFooter save={save} isCompact={isCompact} />}
    >
      <View
        style={[
          styles.workspace,
          isCompact && styles.compact,
          isSideBySide && styles.sideBySide,
          { paddingHorizontal },
        ]}
      >
        <EditorCanvas size={canvasSize} isCropped={isCompact} />
        <EditorPanels isCompact={isCompact} height={formHeight} />
      </View>
      <LeaveSheet exit={exit} />
      <ProgressSheet title={t('editor.batch.progress')} task={save.task} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, gap: SPACING.md },
  compact: { gap: SPACING.xs },
  sideBySide: { flexDirection: 'row', gap: SIZES.gutter },
});
