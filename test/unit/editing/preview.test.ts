import type { CertificateDesign } from '../../../src/domain/design';
import { buildPreview, type PreviewSource } from '../../../src/editing/preview';
import { getFieldToFix } from '../../../src/editing/problems';
import { buildDesign, buildDraftValues, buildRecipient } from '../../support/factories';

const SINGLE: PreviewSource = { serial: 'No. 2027-0001', isSingleCertificate: true, sampleRecipient: null };
const BATCH_WITHOUT_LIST = { ...SINGLE, isSingleCertificate: false };
const BATCH = {
  ...BATCH_WITHOUT_LIST,
  sampleRecipient: buildRecipient({ name: 'Ben Carter', extra: { Award: 'Gold' } }),
};

function buildContent(body: string, overrides: Partial<CertificateDesign> = {}) {
  return {
    design: buildDesign({ wording: { ...buildDesign().wording, body }, ...overrides }),
    values: buildDraftValues({ name: '' }),
  };
}

test('an empty name is previewed with a hint', () => {
  expect(buildPreview(buildContent(''), SINGLE).values.name).toBe('Recipient Name');
});

test('an empty selected field is drawn, so that it can be positioned', () => {
  expect(
    buildPreview(buildContent(''), SINGLE, [{ fieldId: 'group', text: 'Group' }]).scene.fields,
  ).toHaveProperty('group');
});

test('a batch is previewed with its first recipient', () => {
  expect(buildPreview(buildContent(''), BATCH).values.name).toBe('Ben Carter');
});

test.each([
  ['a misspelt placeholder', '{nmae}', SINGLE, ['unknownPlaceholder']],
  ['a placeholder without a value', '{group}', SINGLE, ['emptyPlaceholder']],
  ['the name before it is typed', '{name}', SINGLE, []],
  ['a column before the list is imported', '{Award}', BATCH_WITHOUT_LIST, ['columnPlaceholder']],
  ['a column of the list', '{Award} {group}', BATCH, []],
  ['a column that the list lacks', '{Prize}', BATCH, ['unknownPlaceholder']],
])('problems of %s', (_, body, source, expectedKinds) => {
  expect(buildPreview(buildContent(body), source).problems.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('a hidden field has no problems', () => {
  const content = buildContent('{nmae}', { fieldOverrides: { body: { isHidden: true } } });

  expect(buildPreview(content, SINGLE).problems).toEqual([]);
});

test('an overflow names its field', () => {
  const box = { x: 0.4, y: 0.6, width: 0.05, height: 0.02 };
  const content = buildContent('For outstanding work throughout the year.', {
    fieldOverrides: { body: { box } },
  });

  expect(buildPreview(content, SINGLE).problems).toEqual([{ kind: 'overflow', fieldId: 'body' }]);
});

test('an empty placeholder is fixed in the field of its value', () => {
  expect(getFieldToFix({ kind: 'emptyPlaceholder', fieldId: 'body', placeholder: '{group}' })).toBe('group');
});
