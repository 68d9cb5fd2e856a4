import { getBatch } from '../../src/db/batchRepository';
import { getCertificate } from '../../src/db/certificateRepository';
import { listCustomTemplates } from '../../src/db/templateRepository';
import type { EditorParams } from '../../src/domain/editorDraft';
import { editorDraftSchema } from '../../src/domain/editorDraftSchema';
import { findDraft } from '../../src/db/draftRepository';
import { createCustomTemplate } from '../../src/services/templates/customTemplates';
import { deleteCertificate } from '../../src/services/certificate/deleteCertificate';
import { listEditorDrafts } from '../../src/services/editor/editorDrafts';
import { openEditorSession } from '../../src/services/editor/editorSession';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { saveEditorSession } from '../../src/services/editor/saveEditorSession';
import { createDraftAutosave } from '../../src/stores/draftAutosave';
import { createEditorStore } from '../../src/stores/editorStore';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDesign, buildDraft, buildDraftValues } from '../support/factories';
import { TEST_TIME } from '../support/testTime';

const DEFAULTS = { language: 'en', paper: 'a4', now: TEST_TIME } as const;
const NEW_CERTIFICATE: EditorParams = { mode: 'newCertificate', templateId: 'achievement' };

let context: TestContext;

beforeEach(() => {
  jest.useFakeTimers();
  context = createTestContext();
});
afterEach(() => jest.useRealTimers());

function openEditor(params: EditorParams = NEW_CERTIFICATE) {
  const session = openEditorSession(context.database, params, DEFAULTS)!;
  const store = createEditorStore(session, context.clock);
  return {
    ...store.getState(),
    ...createDraftAutosave(context, session, store),
    session,
    saveContent: () =>
      saveEditorSession(context.database, session, store.getState().history.present, TEST_TIME),
  };
}

function storeDraft(name: string, params?: EditorParams) {
  const editor = openEditor(params);
  editor.typeText('name', name);
  editor.flushChanges();
  return editor;
}

function listDraftNames(): string[] {
  return listEditorDrafts(context.database).map(({ values }) => values.name);
}

describe('opening', () => {
  test('a new certificate has the last organization used', () => {
    issueCertificate(context.database, buildDraft(), TEST_TIME);

    expect(openEditor().session.initialContent.values.organization).toBe('Riverside Academy');
  });

  test('makeAnother clears the name and uses today’s date', () => {
    const values = buildDraftValues({ group: 'Year 6', date: '2026-12-01' });
    const { id } = issueCertificate(context.database, buildDraft({ values }), TEST_TIME);

    expect(openEditor({ mode: 'makeAnother', certificateId: id }).session.initialContent).toEqual({
      design: buildDesign(),
      values: {
        name: '',
        group: 'Year 6',
        organization: 'Riverside Academy',
        date: '2027-03-15',
        signerName: 'Helen Park',
        extra: {},
      },
    });
  });

  test('a correction continues from its draft', () => {
    const params: EditorParams = {
      mode: 'correct',
      certificateId: issueCertificate(context.database, buildDraft(), TEST_TIME).id,
    };
    storeDraft('Amara Obi', params);

    expect(openEditor(params).session.initialContent.values.name).toBe('Amara Obi');
  });

  test('a deleted record has no session', () => {
    expect(
      openEditorSession(context.database, { mode: 'editBatch', batchId: 'deleted' }, DEFAULTS),
    ).toBeNull();
  });
});

describe('drafts', () => {
  test('a burst of keystrokes is one write', () => {
    const editor = openEditor();
    const revision = context.database.getRevision();
    editor.typeText('name', 'A');
    editor.typeText('name', 'Am');

    jest.runAllTimers();

    expect(listDraftNames()).toEqual(['Am']);
    expect(context.database.getRevision() - revision).toBe(1);
  });

  test('a second certificate from one template has its own draft', () => {
    storeDraft('Amara');
    storeDraft('Ben');

    expect(listDraftNames()).toEqual(['Ben', 'Amara']);
  });

  test('undoing every edit deletes the draft', () => {
    const editor = storeDraft('Amara');

    editor.undo();
    editor.flushChanges();

    expect(listDraftNames()).toEqual([]);
  });

  test('a failed autosave is repeated by the next flush', () => {
    context.connection.failNextWrite(/drafts/);
    const editor = storeDraft('Amara');
    expect(listDraftNames()).toEqual([]);

    editor.flushChanges();

    expect(listDraftNames()).toEqual(['Amara']);
  });

  test('stopSaving cancels a pending write', () => {
    const editor = openEditor();
    editor.typeText('name', 'Amara');

    editor.stopSaving();
    jest.runAllTimers();

    expect(listDraftNames()).toEqual([]);
  });

  test('deleting a certificate deletes the draft of its correction', () => {
    const { id } = issueCertificate(context.database, buildDraft(), TEST_TIME);
    storeDraft('Amara Obi', { mode: 'correct', certificateId: id });

    deleteCertificate(context.database, id);

    expect(listDraftNames()).toEqual([]);
  });

  test('editorDraftSchema accepts a stored draft with an invalid name', () => {
    const draft = findDraft(context.database, storeDraft('W'.repeat(81)).session.draftId);

    expect(editorDraftSchema.parse(draft)).toEqual(draft);
  });
});

describe('saving', () => {
  test('issuing deletes the draft', async () => {
    await storeDraft('Amara').saveContent();

    expect(listDraftNames()).toEqual([]);
  });

  test('a failed save keeps the draft', async () => {
    const editor = storeDraft('Amara');
    context.connection.failNextWrite(/logEntries/);

    await expect(editor.saveContent()).rejects.toMatchObject({ code: 'diskFull' });

    expect(listDraftNames()).toEqual(['Amara']);
  });

  test('a correction keeps the serial', async () => {
    const { id } = issueCertificate(context.database, buildDraft(), TEST_TIME);

    await storeDraft('Amara Obi', { mode: 'correct', certificateId: id }).saveContent();

    expect(getCertificate(context.database, id)).toMatchObject({
      name: 'Amara Obi',
      serial: 'No. 2027-0001',
    });
  });

  test('newBatch creates a draft batch with the shared values', async () => {
    const editor = openEditor({ mode: 'newBatch', templateId: 'achievement' });
    editor.typeText('organization', ' Hillside Church ');

    const batch = getBatch(context.database, await editor.saveContent());

    expect(batch).toMatchObject({
      status: 'draft',
      title: 'Achievement',
      sharedValues: { organization: 'Hillside Church' },
    });
  });

  test('editTemplate changes a custom template in place', async () => {
    const { id } = createCustomTemplate(
      context.database,
      { name: 'Choir', design: buildDesign() },
      TEST_TIME,
    );
    const editor = openEditor({ mode: 'editTemplate', templateId: id });
    editor.typeText('title', 'Thank you');

    await editor.saveContent();

    expect(listCustomTemplates(context.database)).toMatchObject([
      { name: 'Choir', design: { wording: { title: 'Thank you' } } },
    ]);
  });
});
