import { addSeconds } from 'date-fns/addSeconds';
import { createEditorStore } from '../../../src/stores/editorStore';
import { createFakeClock } from '../../fakes/fakeSystem';
import { buildDesign, buildDraftValues } from '../../support/factories';
import { TEST_TIME } from '../../support/testTime';

function createEditor(mode: 'newCertificate' | 'newBatch' = 'newCertificate') {
  const clock = createFakeClock(TEST_TIME);
  const initialContent = { design: buildDesign(), values: buildDraftValues({ name: '' }) };
  const store = createEditorStore({ initialContent, target: { mode, templateId: 'achievement' } }, clock);
  return { clock, store, actions: store.getState(), getContent: () => store.getState().history.present };
}

test('continuous typing is one undo step', () => {
  const { actions, getContent } = createEditor();
  actions.typeText('name', 'A');
  actions.typeText('name', 'Am');

  actions.undo();

  expect(getContent().values.name).toBe('');
});

test('a pause in typing starts a new undo step', () => {
  const { actions, clock, getContent } = createEditor();
  actions.typeText('name', 'Amara');
  clock.setTime(addSeconds(TEST_TIME, 2));
  actions.typeText('name', 'Amara Okafor');

  actions.undo();

  expect(getContent().values.name).toBe('Amara');
});

test('typing in another field starts a new undo step', () => {
  const { actions, getContent } = createEditor();
  actions.typeText('name', 'Amara');
  actions.typeText('group', 'Year 6');

  actions.undo();

  expect(getContent().values).toMatchObject({ name: 'Amara', group: '' });
});

test('redo restores an undone edit', () => {
  const { actions, getContent } = createEditor();
  actions.typeText('name', 'Amara');
  actions.undo();

  actions.redo();

  expect(getContent().values.name).toBe('Amara');
});

test('a new edit discards the redo steps', () => {
  const { actions, store } = createEditor();
  actions.typeText('name', 'Amara');
  actions.undo();

  actions.typeText('name', 'Ben');

  expect(store.getState().history.future).toEqual([]);
});

test('an edit that changes nothing is no undo step', () => {
  const { actions, store } = createEditor();

  actions.editDesign((design) => ({ ...design, paper: 'a4' }));

  expect(store.getState().history.past).toEqual([]);
});

test('deleting what was typed leaves no changes', () => {
  const { actions, store } = createEditor();
  actions.typeText('name', 'A');

  actions.typeText('name', '');

  expect(store.getState().hasChanges).toBe(false);
});

test('placeholders are inserted one after another at the cursor', () => {
  const { actions, getContent } = createEditor();
  actions.selectElement('subtitle');
  actions.setTextSelection('subtitle', { start: 3, end: 3 });

  actions.insertPlaceholderAtCursor('organization');
  actions.insertPlaceholderAtCursor('group');

  expect(getContent().design.wording.subtitle).toBe('of {organization} {group} Achievement');
});

test('revealing a wording field opens its tab and requests its focus', () => {
  const { actions, store } = createEditor();

  actions.revealElement('body');

  expect(store.getState()).toMatchObject({ tab: 'wording', selectedId: 'body', focusRequestId: 'body' });
});

test('revealing the name of a batch opens the style panel, because it has no input', () => {
  const { actions, store } = createEditor('newBatch');

  actions.revealElement('name');

  expect(store.getState()).toMatchObject({ isAdjusting: true, focusRequestId: null });
});

test('revealing a seal opens the position panel', () => {
  const { actions, store } = createEditor();

  actions.revealElement('seal');

  expect(store.getState()).toMatchObject({ selectedId: 'seal', isAdjusting: true });
});
