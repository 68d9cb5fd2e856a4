import { generateBatch } from '../services/batch/generateBatch';
import { useLongTask, type LongTask } from './useLongTask';
import { useProErrorHandler } from './useProErrorHandler';
import { useServiceContext } from './useServiceContext';

/** Starts or resumes a batch. Pass the task to a ProgressSheet. `run` resolves however the generation ends. */
export function useBatchGeneration(batchId: string): LongTask {
  const context = useServiceContext();
  const reportError = useProErrorHandler('nextBatch');
  return useLongTask(async (control) => {
    await generateBatch(context, batchId, control);
    context.haptics.signalSuccess();
  }, reportError);
}
