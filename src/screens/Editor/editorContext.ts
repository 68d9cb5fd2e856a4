import { createContext } from 'react';
import { useStore } from 'zustand';
import type { CertificateDesign } from '../../domain/design';
import type { EditorPreview } from '../../editing/preview';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { EditorSession } from '../../services/editor/editorSession';
import type { EditorActions, EditorState, EditorStore } from '../../stores/editorStore';

export interface Editor {
  session: EditorSession;
  store: EditorStore;
}

export const EditorContext = createContext<Editor | null>(null);
export const PreviewContext = createContext<EditorPreview | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, selectValue);
}

export function useEditorActions(): EditorActions {
  return useEditor().store.getState();
}

export function useDesign(): CertificateDesign {
  return useEditorState(({ history }) => history.present.design);
}

export function usePreview(): EditorPreview {
  return useRequiredContext(PreviewContext, 'PreviewContext');
}
