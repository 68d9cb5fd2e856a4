import { useMemo, useState, type ReactElement } from 'react';
import { DeletedRecordLayout } from '../../components/layouts/DeletedRecordLayout';
import type { EditorParams } from '../../domain/editorDraft';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useDefaultPaper } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import type { Clock } from '../../platform/clock';
import { openEditorSession, type EditorSession } from '../../services/editor/editorSession';
import { createEditorStore } from '../../stores/editorStore';
import { EditorContext, PreviewContext, useDesign, type Editor } from './editorContext';
import { EditorWorkspace } from './EditorWorkspace';
import { usePreviewBuilder } from './hooks/usePreviewBuilder';

/** Starts where the user most likely continues. */
function createEditor(session: EditorSession, params: EditorParams, clock: Clock): Editor {
  const { design, values } = session.initialContent;
  const store = createEditorStore(session, clock);
  const { openTab, revealElement } = store.getState();
  if ('initialTab' in params) openTab(params.initialTab);
  else if (session.target.mode === 'editTemplate')
    openTab(design.background.kind === 'image' ? 'frame' : 'wording');
  if (session.isSingleCertificate && values.name === '') revealElement('name');
  return { session, store };
}

function PreviewedWorkspace(): ReactElement {
  const design = useDesign();
  const buildDesignPreview = usePreviewBuilder();
  const preview = useMemo(() => buildDesignPreview(design), [buildDesignPreview, design]);
  return (
    <PreviewContext value={preview}>
      <EditorWorkspace />
    </PreviewContext>
  );
}

function SessionEditor({ params }: { params: EditorParams }): ReactElement {
  const { t, language } = useTranslation();
  const { database, clock } = useServiceContext();
  const paper = useDefaultPaper();
  const [editor] = useState(() => {
    const session = openEditorSession(database, params, { language, paper, now: clock.getTime() });
    return session && createEditor(session, params, clock);
  });

  if (!editor) {
    return <DeletedRecordLayout title={t('editor.draft')} heading={t('editor.missing')} />;
  }
  return (
    <EditorContext value={editor}>
      <PreviewedWorkspace />
    </EditorContext>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  return <SessionEditor key={JSON.stringify(route.params)} params={route.params} />;
}
