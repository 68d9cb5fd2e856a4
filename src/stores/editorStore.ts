import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CertificateDesign } from '../domain/design';
import type { FieldId } from '../domain/designOptions';
import type { EditorContent } from '../domain/editorDraft';
import { hasTextInput, isWordingField, type ElementId, type TextFieldId } from '../editing/elements';
import { getFieldText, getMaxTextLength, setFieldText } from '../editing/elementEdits';
import { createHistory, recordEdit, redoEdit, undoEdit, type History } from '../editing/history';
import { insertPlaceholder, type TextSelection } from '../editing/insertPlaceholder';
import type { Clock } from '../platform/clock';
import type { EditorSession } from '../services/editor/editorSession';

export const EDITOR_TABS = ['details', 'wording', 'frame', 'seals'] as const;
export type EditorTab = (typeof EDITOR_TABS)[number];

interface EditorData {
  history: History<EditorContent>;
  /** True while the content differs from what the Editor opened with. */
  hasChanges: boolean;
  tab: EditorTab;
  selectedId: ElementId | null;
  /** A field without an entry has its cursor at the end. */
  textSelections: Partial<Record<TextFieldId, TextSelection>>;
  /** True while the style and position panel replaces the tabs. */
  isAdjusting: boolean;
  /** The input takes the focus as soon as it is mounted, and then clears the request. */
  focusRequestId: TextFieldId | null;
  /** The input shows its entry of `textSelections` until the user types or moves the cursor. */
  selectionRequestId: TextFieldId | null;
  /** An empty name is an error only after the first attempt to save. */
  isSaveAttempted: boolean;
}

export interface EditorActions {
  /** Consecutive edits with one `groupKey`, such as keystrokes, are undone together. */
  editContent: (edit: (content: EditorContent) => EditorContent, groupKey?: string) => void;
  editDesign: (edit: (design: CertificateDesign) => CertificateDesign, groupKey?: string) => void;
  typeText: (fieldId: TextFieldId, text: string) => void;
  insertPlaceholderAtCursor: (placeholderName: string) => void;
  undo: () => void;
  redo: () => void;
  openTab: (tab: EditorTab) => void;
  selectElement: (elementId: ElementId | null) => void;
  setTextSelection: (fieldId: TextFieldId, selection: TextSelection) => void;
  /** Opens the tab of the element and focuses its input. An element without a text input opens the style panel. */
  revealElement: (elementId: ElementId) => void;
  clearFocusRequest: () => void;
  startAdjusting: (elementId: ElementId) => void;
  stopAdjusting: () => void;
  markSaveAttempted: () => void;
}

export type EditorState = EditorData & EditorActions;
export type EditorStore = StoreApi<EditorState>;

export function getFieldTab(fieldId: FieldId): EditorTab {
  return isWordingField(fieldId) ? 'wording' : 'details';
}

function isSameContent(first: EditorContent, second: EditorContent): boolean {
  return JSON.stringify([first.values, first.design]) === JSON.stringify([second.values, second.design]);
}

export function createEditorStore(
  { initialContent, target }: Pick<EditorSession, 'initialContent' | 'target'>,
  clock: Clock,
): EditorStore {
  return createStore<EditorState>((set, get) => {
    function setHistory(history: History<EditorContent>): void {
      set({ history, hasChanges: !isSameContent(history.present, initialContent), selectionRequestId: null });
    }

    return {
      history: createHistory(initialContent),
      hasChanges: false,
      tab: 'details',
      selectedId: null,
      textSelections: {},
      isAdjusting: false,
      focusRequestId: null,
      selectionRequestId: null,
      isSaveAttempted: false,

      editContent(edit, groupKey) {
        const { history } = get();
        const content = edit(history.present);
        if (isSameContent(content, history.present)) return;
        setHistory(
          recordEdit(history, content, groupKey ? { groupKey, timeMs: clock.getTime().getTime() } : null),
        );
      },
      editDesign: (edit, groupKey) =>
        get().editContent((content) => ({ ...content, design: edit(content.design) }), groupKey),
      typeText: (fieldId, text) =>
        get().editContent((content) => setFieldText(content, fieldId, text), `text:${fieldId}`),
      insertPlaceholderAtCursor(placeholderName) {
        const { history, selectedId: fieldId, textSelections, editContent, setTextSelection } = get();
        if (!fieldId || !isWordingField(fieldId)) return;
        const oldText = getFieldText(history.present, fieldId);
        const selection = textSelections[fieldId] ?? { start: oldText.length, end: oldText.length };
        const { text, cursorIndex } = insertPlaceholder(oldText, selection, placeholderName);
        if (text.length > getMaxTextLength(fieldId)) return;
        editContent((content) => setFieldText(content, fieldId, text));
        setTextSelection(fieldId, { start: cursorIndex, end: cursorIndex });
        set({ focusRequestId: fieldId, selectionRequestId: fieldId });
      },
      undo: () => setHistory(undoEdit(get().history)),
      redo: () => setHistory(redoEdit(get().history)),

      openTab: (tab) => set({ tab, selectedId: null }),
      selectElement: (selectedId) => set({ selectedId }),
      setTextSelection: (fieldId, selection) =>
        set({ textSelections: { ...get().textSelections, [fieldId]: selection }, selectionRequestId: null }),
      revealElement(elementId) {
        if (!hasTextInput(elementId, target.mode)) return get().startAdjusting(elementId);
        set({
          selectedId: elementId,
          tab: getFieldTab(elementId),
          isAdjusting: false,
          focusRequestId: elementId,
        });
      },
      clearFocusRequest: () => set({ focusRequestId: null }),
      startAdjusting: (selectedId) => set({ selectedId, isAdjusting: true }),
      stopAdjusting: () => set({ selectedId: null, isAdjusting: false }),
      markSaveAttempted: () => set({ isSaveAttempted: true }),
    };
  });
}
