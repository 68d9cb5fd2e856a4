import { yieldToEventLoop } from '../domain/progress';
import { deleteUnreferencedImages } from './images/imageDirectory';
import { purgeTemporaryFiles } from './files/outputFiles';
import type { ServiceContext } from './serviceContext';

type MaintenanceTask = (context: ServiceContext) => unknown;

const MAINTENANCE_TASKS: MaintenanceTask[] = [purgeTemporaryFiles, deleteUnreferencedImages];

/** Runs once per launch. The tasks are independent, and one that fails runs again at the next launch. */
export async function runStartupMaintenance(context: ServiceContext): Promise<void> {
  await Promise.allSettled(
    MAINTENANCE_TASKS.map(async (runTask) => {
      await yieldToEventLoop();
      await runTask(context);
    }),
  );
}
