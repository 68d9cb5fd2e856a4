import { createServiceContext, type ServiceContext } from '../../src/services/serviceContext';
import { createFakeCaptureQueue, type FakeCaptureQueue } from '../fakes/fakeCaptureQueue';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';

export type TestContext = ServiceContext & TestAdapters & { captureQueue: FakeCaptureQueue };

/** Returns a context for calling services without mounting the app. */
export function createTestContext(adapters: TestAdapters = createTestAdapters()): TestContext {
  return {
    ...createServiceContext(adapters),
    ...adapters,
    captureQueue: createFakeCaptureQueue(adapters.fileStore),
  };
}
