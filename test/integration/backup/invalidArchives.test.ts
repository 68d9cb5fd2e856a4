// Each file here has a valid container, so only the validation of its content can refuse it.
import { getSettings } from '../../../src/db/settingsRepository';
import { isEntryAllowed } from '../../../src/domain/backup/archiveEntries';
import { BYTES_PER_MEGABYTE } from '../../../src/domain/limits';
import { createSourceDevice, createUsedDevice } from '../../support/backup/backupContent';
import {
  createBackupBytes,
  readEntries,
  restoreBytes,
  wrapEntries,
  wrapPayload,
  type ArchiveEntries,
} from '../../support/backup/backupFiles';
import { readDeviceState } from '../../support/backup/deviceState';
import type { TestContext } from '../../support/createTestContext';
import { listCachePaths } from '../../support/filePaths';

let entries: ArchiveEntries;
let target: TestContext;

beforeAll(async () => {
  entries = await readEntries(await createBackupBytes(createSourceDevice()));
});

beforeEach(() => {
  target = createUsedDevice();
  jest.spyOn(target.zipArchiver, 'extractEntries');
});

function replaceInEntry(path: string, pattern: string | RegExp, replacement: string): Promise<Uint8Array> {
  const text = Buffer.from(entries[path]).toString();
  expect(text).toMatch(pattern);
  return wrapEntries({ ...entries, [path]: new Uint8Array(Buffer.from(text.replace(pattern, replacement))) });
}

/** Expects a refusal before the confirmation, with unchanged data and no temporary file. */
async function expectRefusal(bytes: Uint8Array, code: string): Promise<void> {
  const expectedState = readDeviceState(target);
  const requestConfirmation = jest.fn();
  await expect(restoreBytes(target, bytes, { requestConfirmation })).rejects.toMatchObject({ code });
  expect(requestConfirmation).not.toHaveBeenCalled();
  expect(readDeviceState(target)).toEqual(expectedState);
  expect(listCachePaths(target)).toEqual([]);
}

test('accepts the unchanged entries', async () => {
  await expect(restoreBytes(target, await wrapEntries(entries))).resolves.toBeUndefined();
});

test('refuses a payload that is not an archive', async () => {
  await expectRefusal(await wrapPayload(new Uint8Array(100)), 'backupDamaged');
});

test.each(['manifest.json', 'tables/logEntries-0.json', 'images/form.jpg', 'images/draft.png'])(
  'refuses an archive without %s',
  async (path) => {
    const { [path]: removedEntry, ...otherEntries } = entries;

    await expectRefusal(await wrapEntries(otherEntries), 'backupDamaged');
  },
);

test.each(['../conferra.db', '/images/a.png', 'images/../a.png', 'images/a.svg', 'tables/unknown-0.json'])(
  'refuses the entry name %s before extracting',
  async (path) => {
    await expectRefusal(await wrapEntries({ ...entries, [path]: new Uint8Array(1) }), 'backupDamaged');

    expect(target.zipArchiver.extractEntries).not.toHaveBeenCalled();
  },
);

test('refuses entries that exceed the free space before extracting', async () => {
  const bytes = await wrapEntries({ ...entries, 'images/large.png': new Uint8Array(3 * BYTES_PER_MEGABYTE) });
  target.fileStore.setFreeSpace(12 * BYTES_PER_MEGABYTE);

  await expectRefusal(bytes, 'backupNeedsSpace');

  expect(target.zipArchiver.extractEntries).not.toHaveBeenCalled();
});

test('a page may not exceed 64 MB', () => {
  expect(isEntryAllowed({ path: 'tables/certificates-0.json', size: 64 * BYTES_PER_MEGABYTE + 1 })).toBe(
    false,
  );
});

test.each([
  ['invalid JSON', 'tables/assets-0.json', /]$/, ''],
  ['an unknown status', 'tables/certificates-0.json', '"saved"', '"lost"'],
  ['markup in a colour', 'tables/designs-0.json', '#C1272D', '<svg>'],
  ['an image path outside the image directory', 'tables/templates-0.json', 'images/form.jpg', '../form.jpg'],
  ['a draft with an unknown mode', 'tables/drafts-0.json', 'correct', 'unknown'],
  ['a roster with an unknown origin', 'tables/batchRosters-0.json', 'paste', 'unknown'],
  ['a certificate without its design', 'tables/certificates-0.json', '"designId":"', '"designId":"x'],
  ['a serial that occurs twice', 'tables/logEntries-0.json', '"seqNo":2', '"seqNo":1'],
  ['a page count that the archive does not have', 'manifest.json', '"assets":1', '"assets":9000000000'],
])('refuses %s', async (_, path, pattern, replacement) => {
  await expectRefusal(await replaceInEntry(path, pattern, replacement), 'backupDamaged');
});

test('reports a document that its provider cannot deliver', async () => {
  target.fileStore.failNextWrite(/container/, { error: new Error('FileNotFoundException') });

  await expectRefusal(await wrapEntries(entries), 'backupUnreadable');
});

test('ignores an entitlement that was added to the manifest', async () => {
  await restoreBytes(
    target,
    await replaceInEntry('manifest.json', '"settings":{', '"settings":{"proEntitlement":"lifetime",'),
  );

  expect(getSettings(target.database).proEntitlement).toBe('none');
});
