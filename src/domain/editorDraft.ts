import type { CertificateDesign, DraftValues } from './design';

/** What the user edits, and what undo restores. */
export interface EditorContent {
  design: CertificateDesign;
  values: DraftValues;
}

/** What saving creates or changes. */
export type EditorTarget =
  | { mode: 'newCertificate'; templateId: string }
  | { mode: 'newBatch'; templateId: string }
  | { mode: 'editTemplate'; templateId: string }
  | { mode: 'editBatch'; batchId: string }
  | { mode: 'correct'; certificateId: string };

export type EditorParams =
  | EditorTarget
  | { mode: 'editTemplate'; templateId: string; initialTab: 'seals' }
  | { mode: 'editBatch'; batchId: string; initialTab: 'wording' }
  | { mode: 'makeAnother'; certificateId: string }
  | { mode: 'resumeDraft'; draftId: string };

/** The JSON in the `content` column of `drafts`. */
export interface EditorDraft extends EditorContent {
  target: EditorTarget;
  title: string;
  updatedAt: string;
}
