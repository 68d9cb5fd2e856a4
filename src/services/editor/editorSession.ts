import { findBatch } from '../../db/batchRepository';
import { findCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { getDesign } from '../../db/designRepository';
import { deleteDraft, findDraft, upsertDraft } from '../../db/draftRepository';
import { getSettings } from '../../db/settingsRepository';
import { toCalendarDate } from '../../domain/calendarDate';
import type { DraftValues } from '../../domain/design';
import type { Paper } from '../../domain/designOptions';
import type { EditorContent, EditorDraft, EditorParams, EditorTarget } from '../../domain/editorDraft';
import { generateId } from '../../domain/ids';
import type { LanguageTag } from '../../domain/languages';
import { clearColumnValues } from '../../domain/placeholders';
import { getPrefilledOrganization } from '../../domain/settings';
import type { PreviewSource } from '../../editing/preview';
import { getGenericDocTitle } from '../../rendering/fieldTexts';
import { getBatchSampleRecipient, listBatchPlaceholders } from '../batch/draftBatch';
import { findTargetSerial } from './editorDrafts';
import { previewSerial } from '../serials';
import { findTemplateListing } from '../templates/templateListings';

/** Everything about one opening of the Editor that editing does not change. */
export interface EditorSession extends SessionSource, PreviewSource {
  templateId: string;
  /** The roster columns that can be placeholders, without braces. */
  columnNames: string[];
}

interface SessionSource {
  draftId: string;
  target: EditorTarget;
  title: string;
  initialContent: EditorContent;
  /** True when `initialContent` comes from a stored draft. */
  isRestored?: boolean;
}

export interface SessionDefaults {
  language: LanguageTag;
  paper: Paper;
  now: Date;
}

function createEmptyValues(now: Date): DraftValues {
  return { name: '', group: '', organization: '', date: toCalendarDate(now), signerName: '', extra: {} };
}

function readDraft(database: Database, draftId: string): SessionSource | null {
  const draft = findDraft(database, draftId);
  if (!draft) return null;
  const { target, title, design, values } = draft;
  return { draftId, target, title, initialContent: { design, values }, isRestored: true };
}

function readTemplate(
  database: Database,
  { mode, templateId }: Extract<EditorTarget, { templateId: string }>,
  { language, paper, now }: SessionDefaults,
): SessionSource | null {
  const listing = findTemplateListing(database, templateId, language, paper);
  if (!listing) return null;
  const organization = getPrefilledOrganization(getSettings(database));
  return {
    draftId: mode === 'editTemplate' ? templateId : generateId(),
    target: { mode, templateId },
    title: listing.name,
    initialContent: { design: listing.design, values: { ...createEmptyValues(now), organization } },
  };
}

function readBatch(database: Database, batchId: string): SessionSource | null {
  const batch = findBatch(database, batchId);
  if (!batch) return null;
  const values = { ...batch.sharedValues, name: '', extra: {} };
  return {
    draftId: batchId,
    target: { mode: 'editBatch', batchId },
    title: batch.title,
    initialContent: { design: getDesign(database, batch.designId), values },
  };
}

function readCertificate(
  database: Database,
  params: Extract<EditorParams, { certificateId: string }>,
  now: Date,
): SessionSource | null {
  const certificate = findCertificate(database, params.certificateId);
  if (!certificate) return null;
  const { id, templateId, docTitle: title, name, group, organization, date, signerName, extra } = certificate;
  const design = getDesign(database, certificate.designId);
  const values = { name, group, organization, date, signerName, extra };
  if (params.mode === 'correct')
    return { draftId: id, target: params, title, initialContent: { design, values } };
  // The extra columns describe the earlier recipient.
  const emptyExtra = clearColumnValues(extra);
  return {
    draftId: generateId(),
    target: { mode: 'newCertificate', templateId },
    title: getGenericDocTitle(design, certificate) || title,
    initialContent: { design, values: { ...values, name: '', date: toCalendarDate(now), extra: emptyExtra } },
  };
}

function readSource(
  database: Database,
  params: EditorParams,
  defaults: SessionDefaults,
): SessionSource | null {
  switch (params.mode) {
    case 'resumeDraft':
      return readDraft(database, params.draftId);
    case 'newCertificate':
    case 'newBatch':
      return readTemplate(database, params, defaults);
    case 'makeAnother':
      return readCertificate(database, params, defaults.now);
    case 'editTemplate':
      return readDraft(database, params.templateId) ?? readTemplate(database, params, defaults);
    case 'editBatch':
      return readDraft(database, params.batchId) ?? readBatch(database, params.batchId);
    case 'correct':
      return readDraft(database, params.certificateId) ?? readCertificate(database, params, defaults.now);
  }
}

function findTemplateId(database: Database, target: EditorTarget): string | undefined {
  if (target.mode === 'editBatch') return findBatch(database, target.batchId)?.templateId;
  if (target.mode === 'correct') return findCertificate(database, target.certificateId)?.templateId;
  return target.templateId;
}

/** Returns null when the record that `params` names has been deleted. */
export function openEditorSession(
  database: Database,
  params: EditorParams,
  defaults: SessionDefaults,
): EditorSession | null {
  const source = readSource(database, params, defaults);
  const templateId = source ? findTemplateId(database, source.target) : undefined;
  if (!source || templateId === undefined) return null;
  const { target, initialContent } = source;
  const isBatch = target.mode === 'editBatch';
  return {
    ...source,
    templateId,
    serial: findTargetSerial(database, target) ?? previewSerial(database, defaults.now),
    isSingleCertificate: target.mode === 'newCertificate' || target.mode === 'correct',
    sampleRecipient: isBatch ? getBatchSampleRecipient(database, target.batchId) : null,
    columnNames: isBatch
      ? listBatchPlaceholders(database, target.batchId)
      : Object.keys(initialContent.values.extra),
  };
}

export function saveSessionDraft(
  database: Database,
  { draftId, target, title }: EditorSession,
  content: EditorContent,
  now: Date,
): void {
  const draft: EditorDraft = { ...content, target, title, updatedAt: now.toISOString() };
  upsertDraft(database, draftId, draft);
}

/** Writes nothing when no draft was stored, so that a full disk cannot prevent leaving the Editor. */
export function discardSessionDraft(database: Database, { draftId }: EditorSession): void {
  if (findDraft(database, draftId)) deleteDraft(database, draftId);
}
