import type { RecipientFields } from '../../src/domain/records';
import { createTestContext, type TestContext } from './createTestContext';
import { insertReadyBatch } from './factories';
import { renderApp } from './renderApp';
import { pressButton } from './screenActions';

/** Opens Batch detail for a ready batch named "Spring awards". `arrangeData` runs before the app starts. */
export async function renderBatch(
  recipients: number | RecipientFields[],
  arrangeData?: (context: TestContext, issued: ReturnType<typeof insertReadyBatch>) => void,
): Promise<TestContext> {
  const context = createTestContext();
  const issued = insertReadyBatch(context.database, recipients);
  arrangeData?.(context, issued);
  await renderApp(context);
  await pressButton(/Spring awards/);
  return context;
}

export function listStatuses({ database }: TestContext): string[] {
  return database
    .selectRows<{ status: string }>('SELECT status FROM certificates ORDER BY seqNo')
    .map(({ status }) => status);
}
