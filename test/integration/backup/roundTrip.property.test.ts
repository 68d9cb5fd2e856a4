import fc from 'fast-check';
import { BUILT_IN_TEMPLATES, createTemplateDesign } from '../../../src/catalog';
import { upsertDraft } from '../../../src/db/draftRepository';
import { updateSettings } from '../../../src/db/settingsRepository';
import { insertCustomTemplate } from '../../../src/db/templateRepository';
import type { CertificateDesign } from '../../../src/domain/design';
import { generateId } from '../../../src/domain/ids';
import { findNameProblem } from '../../../src/domain/recipientName';
import { deleteCertificate } from '../../../src/services/certificate/deleteCertificate';
import { markDelivered, markSent, markSkipped } from '../../../src/services/certificate/deliveryStatus';
import { issueCertificate } from '../../../src/services/certificate/issueCertificate';
import { buildFormDesign, insertDraftBatch, writeImage } from '../../support/backup/backupContent';
import { createBackupBytes, restoreBytes } from '../../support/backup/backupFiles';
import { readDeviceState } from '../../support/backup/deviceState';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { buildDesign, buildDraft, buildDraftValues, insertReadyBatch } from '../../support/factories';
import { TEST_TIME } from '../../support/testTime';

const TIMESTAMP = TEST_TIME.toISOString();

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string(),
  fc.constantFrom('007', '1e3', 'null', '{"a":1}', '\'"\\', '\n\t', '\u2028', '__proto__', 'images/text.png'),
);
const name = text.filter((value) => findNameProblem(value) === null);
const extra = fc.dictionary(text, text, { maxKeys: 3 });
const time = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
const recipient = fc.record({
  name,
  group: fc.option(text),
  organization: fc.option(text),
  phone: fc.option(text),
  extra,
});

function generateList<Item>(item: fc.Arbitrary<Item>): fc.Arbitrary<Item[]> {
  return fc.array(item, { maxLength: 4 });
}

const deviceContent = fc.record({
  defaultOrg: text,
  forms: generateList(fc.record({ title: text, bytes: fc.uint8Array() })),
  drafts: generateList(fc.record({ name: text, organization: text, extra })),
  rosters: generateList(fc.record({ title: text, cell: text })),
  batches: generateList(
    fc.record({ title: text, issuedAt: time, recipients: fc.array(recipient, { minLength: 1 }) }),
  ),
  singles: generateList(
    fc.record({
      values: fc.record({ name, group: text, signerName: text, extra }),
      issuedAt: time,
      applyOutcome: fc.constantFrom(markSent, markDelivered, markSkipped, deleteCertificate),
    }),
  ),
});
type DeviceContent = typeof deviceContent extends fc.Arbitrary<infer Content> ? Content : never;

function insertTemplate({ database }: TestContext, title: string, design: CertificateDesign): void {
  insertCustomTemplate(database, {
    id: generateId(),
    name: title,
    design,
    importHash: null,
    createdAt: TIMESTAMP,
  });
}

function createDevice(content: DeviceContent): TestContext {
  const device = createTestContext();
  const { database } = device;
  updateSettings(database, { defaultOrg: content.defaultOrg });
  for (const { title, bytes } of content.forms) {
    insertTemplate(device, title, buildFormDesign(writeImage(device, `images/${generateId()}.png`, bytes)));
  }
  for (const values of content.drafts) {
    upsertDraft(database, generateId(), {
      target: { mode: 'newCertificate', templateId: 'form' },
      title: values.name,
      updatedAt: TIMESTAMP,
      design: buildDesign(),
      values: buildDraftValues(values),
    });
  }
  for (const { title, cell } of content.rosters)
    insertDraftBatch(device, title, `Name\nAmara Okafor\n${cell}`);
  for (const { recipients, ...batch } of content.batches) insertReadyBatch(database, recipients, batch);
  for (const { values, issuedAt, applyOutcome } of content.singles) {
    const { id } = issueCertificate(database, buildDraft({ values: buildDraftValues(values) }), issuedAt);
    applyOutcome(database, id, issuedAt);
  }
  return device;
}

async function expectRoundTrip(source: TestContext, password: string | null): Promise<void> {
  const target = createTestContext();
  await restoreBytes(target, await createBackupBytes(source, password), { password: password ?? undefined });
  expect(readDeviceState(target)).toEqual(readDeviceState(source));
}

test('generated data is identical after a backup and a restore', async () => {
  await fc.assert(
    fc.asyncProperty(deviceContent, fc.option(text, { freq: 2 }), (content, password) =>
      expectRoundTrip(createDevice(content), password),
    ),
    { seed: 20270315, numRuns: 40 },
  );
});

test('the design of every built-in template is identical after a backup and a restore', async () => {
  const source = createTestContext();
  for (const template of BUILT_IN_TEMPLATES)
    insertTemplate(source, template.id, createTemplateDesign(template, 'en', 'a4'));

  await expectRoundTrip(source, null);
});
