import { createDatabase } from '../../../src/db/database';
import type { TestContext } from '../createTestContext';

const IGNORED_METHOD_NAMES = ['getCacheUri', 'getDocumentUri', 'addExternalFile'];
const HANDLE_METHOD_NAMES = ['openReader', 'openWriter'];

function interceptMethods<Target extends object>(target: Target, onOperation: () => void): Target {
  const entries = Object.entries(target).map(([name, method]) => [
    name,
    (...args: unknown[]) => {
      if (!IGNORED_METHOD_NAMES.includes(name)) onOperation();
      const result = method(...args);
      return HANDLE_METHOD_NAMES.includes(name) ? interceptMethods(result, onOperation) : result;
    },
  ]);
  return Object.fromEntries(entries);
}

/** Returns a context for the same device that calls `onOperation` before each file, archive and SQL operation. */
export function interceptOperations(context: TestContext, onOperation: () => void): TestContext {
  return {
    ...context,
    database: createDatabase(interceptMethods(context.connection, onOperation)),
    fileStore: interceptMethods(context.fileStore, onOperation),
    zipArchiver: interceptMethods(context.zipArchiver, onOperation),
  };
}
