import { subDays } from 'date-fns/subDays';
import { BUILT_IN_TEMPLATES, type BuiltInTemplate } from '../../src/catalog';
import type { Database } from '../../src/db/database';
import { insertCustomTemplate } from '../../src/db/templateRepository';
import { generateId } from '../../src/domain/ids';
import { insertIssuedBatch } from './insertIssuedBatch';
import { buildSampleDesign, buildSampleRecipients, buildSampleValues } from './sampleContent';

const CUSTOM_TEMPLATE_COUNT = 200;
const WEEKLY_BATCH_COUNT = 150;
const WEEKLY_RECIPIENT_COUNT = 200;
const LARGEST_RECIPIENT_COUNT = 20_000;

function getTemplateAt(index: number): BuiltInTemplate {
  return BUILT_IN_TEMPLATES[index % BUILT_IN_TEMPLATES.length];
}

/** Inserts 200 own templates and 50,000 certificates with their log entries, 20,000 of them in the newest batch. */
export function insertLargeDataSet(database: Database, now: Date): void {
  for (let index = 0; index < CUSTOM_TEMPLATE_COUNT; index += 1) {
    insertCustomTemplate(database, {
      id: generateId(),
      name: `Own template ${index + 1}`,
      design: buildSampleDesign(getTemplateAt(index)),
      importHash: null,
      createdAt: now.toISOString(),
    });
  }
  for (let index = 0; index <= WEEKLY_BATCH_COUNT; index += 1) {
    const isNewest = index === WEEKLY_BATCH_COUNT;
    const issuedAt = subDays(now, 7 * (WEEKLY_BATCH_COUNT - index));
    const recipientCount = isNewest ? LARGEST_RECIPIENT_COUNT : WEEKLY_RECIPIENT_COUNT;
    insertIssuedBatch(database, {
      title: isNewest ? 'City marathon' : `Course ${index + 1}`,
      templateId: getTemplateAt(index).id,
      design: buildSampleDesign(getTemplateAt(index)),
      sharedValues: buildSampleValues(issuedAt),
      recipients: buildSampleRecipients(recipientCount, `Group ${index + 1}`, index),
      issuedAt,
    });
  }
}
