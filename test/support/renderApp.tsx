import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { createTestContext, type TestContext } from './createTestContext';

/**
 * Mounts the app and waits for its first screen. The returned context shares the fakes and the stored data with
 * the app, but the app is not notified of its writes: insert test data before calling this.
 */
export async function renderApp(adapters: TestAdapters = createTestAdapters()): Promise<TestContext> {
  const context = createTestContext(adapters);
  await renderAsync(<App adapters={adapters} />);
  await screen.findAllByText(/./);
  return context;
}
