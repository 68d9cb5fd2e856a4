import { findCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { listDrafts } from '../../db/draftRepository';
import type { CertificateDesign, FieldValues } from '../../domain/design';
import type { EditorTarget } from '../../domain/editorDraft';

export interface EditorDraftSummary {
  id: string;
  title: string;
  design: CertificateDesign;
  values: FieldValues;
  updatedAt: string;
}

/** Returns the serial of the certificate under correction. No other target has one. */
export function findTargetSerial(database: Database, target: EditorTarget): string | undefined {
  return target.mode === 'correct' ? findCertificate(database, target.certificateId)?.serial : undefined;
}

/** Returns the most recently changed draft first. */
export function listEditorDrafts(database: Database): EditorDraftSummary[] {
  return listDrafts(database).map(({ id, title, target, design, values, updatedAt }) => ({
    id,
    title,
    design,
    values: { ...values, serial: findTargetSerial(database, target) ?? '' },
    updatedAt,
  }));
}
