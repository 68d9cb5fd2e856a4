import { getCertificate } from '../../src/db/certificateRepository';
import type { CertificateDesign } from '../../src/domain/design';
import { ATTACHMENT_OPTIONS } from '../../src/domain/exportFormats';
import { markDelivered } from '../../src/services/certificate/deliveryStatus';
import { printCertificate } from '../../src/services/certificate/exportCertificate';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { shareCertificate, textCertificate } from '../../src/services/certificate/sendCertificate';
import { readFakePdfPages } from '../fakes/fakePrinter';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDesign, buildDraft, insertReadyBatch } from '../support/factories';
import { readImageInfo } from '../support/imageBytes';
import { TEST_TIME } from '../support/testTime';

const MESSAGE = { ...ATTACHMENT_OPTIONS.image, body: 'Well done' };

let context: TestContext;

beforeEach(() => {
  context = createTestContext();
});

function issueWithDesign(overrides: Partial<CertificateDesign> = {}): string {
  return issueCertificate(context.database, buildDraft({ design: buildDesign(overrides) }), TEST_TIME).id;
}

function getStatus(certificateId: string): string {
  return getCertificate(context.database, certificateId).status;
}

test('a shared PDF is one page of the chosen paper with the name of the recipient', async () => {
  await shareCertificate(
    context,
    issueWithDesign({ paper: 'letter', orientation: 'portrait' }),
    ATTACHMENT_OPTIONS.pdf,
  );

  expect(await readFakePdfPages(context.shareSheet.sharedFiles[0].bytes)).toEqual([
    { width: 612, height: 792, text: expect.stringContaining('Amara Okafor') },
  ]);
});

test.each([
  ['png', 'print', 3508, 2480],
  ['jpg', 'screen', 1754, 1240],
] as const)('a shared %s for %s is %d by %d pixels', async (format, quality, width, height) => {
  await shareCertificate(context, issueWithDesign(), { format, quality });

  expect(readImageInfo(context.shareSheet.sharedFiles[0].bytes)).toEqual({ format, width, height });
});

test('concurrent shares each get the file of their own recipient', async () => {
  const { certificates } = insertReadyBatch(context.database, 2);

  await Promise.all(certificates.map(({ id }) => shareCertificate(context, id, ATTACHMENT_OPTIONS.pdf)));

  const entries = await Promise.all(
    context.shareSheet.sharedFiles.map(async ({ fileName, bytes }) => [
      fileName,
      (await readFakePdfPages(bytes))[0].text,
    ]),
  );
  expect(Object.fromEntries(entries)).toEqual({
    'No. 2027-0001 Amara Okafor.pdf': expect.stringContaining('Amara Okafor'),
    'No. 2027-0002 Ben Carter.pdf': expect.stringContaining('Ben Carter'),
  });
});

test('sharing marks the certificate as sent', async () => {
  const certificateId = issueWithDesign();

  await shareCertificate(context, certificateId, ATTACHMENT_OPTIONS.image);

  expect(getStatus(certificateId)).toBe('sent');
});

test('sharing keeps a delivered certificate delivered', async () => {
  const certificateId = issueWithDesign();
  markDelivered(context.database, certificateId, TEST_TIME);

  await shareCertificate(context, certificateId, ATTACHMENT_OPTIONS.image);

  expect(getStatus(certificateId)).toBe('delivered');
});

test('a share that is aborted while it renders does not open the share sheet', async () => {
  const controller = new AbortController();

  const sharing = shareCertificate(context, issueWithDesign(), ATTACHMENT_OPTIONS.pdf, {
    signal: controller.signal,
  });
  controller.abort();

  await expect(sharing).rejects.toMatchObject({ code: 'cancelled' });
  expect(context.shareSheet.sharedFiles).toEqual([]);
});

test('a PDF whose background image is missing fails with certificateImageMissing', async () => {
  const image = { path: 'images/missing.jpg', width: 300, height: 200 };
  const certificateId = issueWithDesign({ background: { kind: 'image', image, masks: [] } });

  await expect(shareCertificate(context, certificateId, ATTACHMENT_OPTIONS.pdf)).rejects.toMatchObject({
    code: 'certificateImageMissing',
  });
});

test('the composer gets the stored phone number, the message and the image', async () => {
  const { certificates } = insertReadyBatch(context.database, 1);

  await textCertificate(context, certificates[0].id, MESSAGE);

  expect(context.messageComposer.messages).toMatchObject([
    {
      phone: '07700900001',
      body: 'Well done',
      attachment: { fileName: 'No. 2027-0001 Amara Okafor.jpg', mimeType: 'image/jpeg' },
    },
  ]);
});

test.each([
  ['sent', 'sent'],
  ['unknown', 'sent'],
  ['cancelled', 'saved'],
] as const)('the composer result %s leaves the status %s', async (result, expectedStatus) => {
  const certificateId = issueWithDesign();
  context.messageComposer.setResult(result);

  await textCertificate(context, certificateId, MESSAGE);

  expect(getStatus(certificateId)).toBe(expectedStatus);
});

test('a composer that throws fails with composerFailed', async () => {
  context.messageComposer.setAvailable(false);

  await expect(textCertificate(context, issueWithDesign(), MESSAGE)).rejects.toMatchObject({
    code: 'composerFailed',
  });
});

test('printing opens the dialog with the page size of the certificate', async () => {
  await printCertificate(context, issueWithDesign());

  expect(context.printer.printDialogs).toMatchObject([{ page: { width: 842, height: 595 } }]);
});
