import { findDraftRoster } from '../../src/db/batchRosterRepository';
import { listRecipients } from '../../src/db/recipientRepository';
import { createDraftRoster, listDraftRecipients, readRosterContent, setColumnRole } from '../../src/roster';
import { draftRosterSchema } from '../../src/roster/draftRosterSchema';
import {
  discardDraftBatch,
  getBatchSampleRecipient,
  listBatchPlaceholders,
} from '../../src/services/batch/draftBatch';
import { copyBatchRecipients, saveDraftRoster, stageRecipients } from '../../src/services/batch/draftRoster';
import { generateBatch } from '../../src/services/batch/generateBatch';
import { pickRosterFile } from '../../src/services/batch/pickRosterFile';
import { checkProofs, type ProofFlag } from '../../src/services/batch/proofBatch';
import { previewSerial } from '../../src/services/serials';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDesign, buildRecipient, insertReadyBatch } from '../support/factories';
import { buildPastedList, insertDraftBatch, pasteIntoDraft, readRosterFixture } from '../support/rosters';
import { TEST_TIME } from '../support/testTime';

const AWARDS = 'Name,Award\nAnn Lee,Art\nBo Fox,';

let context: TestContext;
beforeEach(() => {
  context = createTestContext();
});

const getRoster = (batchId: string) => findDraftRoster(context.database, batchId)!;

describe('a draft', () => {
  test('keeps its list, mapping and fixes across a restart', () => {
    const batchId = insertDraftBatch(context.database, 'Name,Patrol\n,Kites');
    const roster = getRoster(batchId);
    saveDraftRoster(context.database, batchId, {
      ...roster,
      mapping: setColumnRole(roster.mapping, 1, 'group'),
      fixes: { 2: ['Ann Lee', 'Kites'] },
    });

    const recipient = getBatchSampleRecipient(createTestContext(context).database, batchId);

    expect(recipient).toMatchObject({ name: 'Ann Lee', group: 'Kites' });
  });

  test('offers its extra columns as placeholders', () => {
    expect(listBatchPlaceholders(context.database, insertDraftBatch(context.database, AWARDS))).toEqual([
      'Award',
    ]);
  });

  test('stages the new list if it is replaced during staging', async () => {
    const batchId = insertDraftBatch(context.database, buildPastedList(300));
    const unsubscribe = context.database.subscribe(() => {
      unsubscribe();
      pasteIntoDraft(context.database, batchId, AWARDS);
    });

    await stageRecipients(context.database, batchId);

    expect(listRecipients(context.database, batchId, 0, 300)).toMatchObject([
      { name: 'Ann Lee' },
      { name: 'Bo Fox' },
    ]);
  });

  test.each(['batches', 'batchRosters', 'recipients', 'designs'])(
    'leaves nothing in %s when discarded',
    async (tableName) => {
      const batchId = insertDraftBatch(context.database, AWARDS);
      await stageRecipients(context.database, batchId);

      discardDraftBatch(context.database, batchId);

      expect(context.database.selectRows(`SELECT * FROM ${tableName}`)).toEqual([]);
    },
  );

  test.each(['sep-directive.csv', 'first-sheet-empty.xlsx'])(
    'of %s passes draftRosterSchema unchanged',
    (fileName) => {
      const content = readRosterContent(readRosterFixture(fileName));
      const roster = createDraftRoster({ origin: 'file', sourceName: fileName, content }, null);

      expect(draftRosterSchema.parse(JSON.parse(JSON.stringify(roster)))).toEqual(roster);
    },
  );
});

describe('a next batch', () => {
  test('gets every field of the earlier recipients', () => {
    const recipients = [
      buildRecipient({ name: 'Ann Lee', group: '4A', phone: '+447700900101', extra: { Award: 'Art' } }),
      buildRecipient({ name: 'Bo Fox', organization: 'Elm Hall', extra: { Award: '' } }),
    ];
    const { batch } = insertReadyBatch(context.database, recipients);
    const batchId = insertDraftBatch(context.database, null, { parentBatchId: batch.id });

    copyBatchRecipients(context.database, batch.id, batchId);

    expect(listDraftRecipients(getRoster(batchId))).toEqual(recipients);
  });

  test('applies the field map of its parent to moved columns', async () => {
    const parentBatchId = insertDraftBatch(context.database, 'Name,Patrol\nAnn Lee,Kites');
    const roster = getRoster(parentBatchId);
    saveDraftRoster(context.database, parentBatchId, {
      ...roster,
      mapping: setColumnRole(roster.mapping, 1, 'group'),
    });
    await generateBatch(context, parentBatchId);

    const batchId = insertDraftBatch(context.database, 'Patrol,Name\nOwls,Bo Fox', { parentBatchId });

    expect(getBatchSampleRecipient(context.database, batchId)).toMatchObject({
      name: 'Bo Fox',
      group: 'Owls',
    });
  });
});

describe('pickRosterFile', () => {
  test('rejects a file whose reported size is over 50 MB', async () => {
    context.documentPicker.queueDocument('list.csv', AWARDS, 50 * 1024 * 1024 + 1);

    await expect(pickRosterFile(context)).rejects.toMatchObject({
      code: 'rosterTooLarge',
      values: { limit: 50 },
    });
  });

  test('leaves no copy of the list in the cache', async () => {
    context.documentPicker.queueDocument('list.csv', AWARDS);

    await pickRosterFile(context);

    expect(context.fileStore.listFilePaths(context.fileStore.getCacheUri('scratch'))).toEqual([]);
  });
});

describe('checkProofs', () => {
  async function listFlags(pastedText: string, body: string): Promise<ProofFlag[]> {
    const design = buildDesign({ wording: { ...buildDesign().wording, body } });
    const batchId = insertDraftBatch(context.database, pastedText, { design });
    const flags: ProofFlag[] = [];
    await stageRecipients(context.database, batchId);
    await checkProofs(context.database, batchId, TEST_TIME, { onFlag: (flag) => flags.push(flag) });
    return flags;
  }

  test('flags only the row whose placeholder is empty', async () => {
    expect(await listFlags(AWARDS, 'For {Award}')).toEqual([
      { rowIndex: 1, name: 'Bo Fox', problems: [{ kind: 'emptyPlaceholder', placeholderName: 'Award' }] },
    ]);
  });

  test('flags a placeholder that matches no column', async () => {
    const [flag] = await listFlags(AWARDS, 'For {Prize}');

    expect(flag.problems).toEqual([{ kind: 'unknownPlaceholder', placeholderName: 'Prize' }]);
  });

  test('flags a row in a later chunk whose text cannot fit', async () => {
    const pastedText = `Name,Award\n${'Ann Lee,Art\n'.repeat(20)}Bo Fox,${'outstanding work '.repeat(400)}`;

    expect(await listFlags(pastedText, 'For {Award}')).toEqual([
      { rowIndex: 20, name: 'Bo Fox', problems: [{ kind: 'overflow' }] },
    ]);
  });

  test('spends no serial', async () => {
    await listFlags(AWARDS, 'For effort');

    expect(previewSerial(context.database, TEST_TIME)).toBe('No. 2027-0001');
  });
});
