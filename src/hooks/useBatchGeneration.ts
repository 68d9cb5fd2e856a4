import { showToast } from '../components/ToastHost';
import { AppError } from '../domain/errors';
import { useStackNavigation } from '../navigation/routes';
import { generateBatch } from '../services/generateBatch';
import { useLongTask, type LongTask } from './useLongTask';
import { useServiceContext } from './useServiceContext';
import { useTranslation } from './useTranslation';

/** Starts or resumes a batch. Pass the task to a ProgressSheet. `run` resolves however the generation ends. */
export function useBatchGeneration(batchId: string): LongTask {
  const context = useServiceContext();
  const navigation = useStackNavigation();
  const { describeError } = useTranslation();

  function reportError(error: unknown): void {
    if (error instanceof AppError && error.code === 'proRequired') {
      navigation.navigate('Paywall', { feature: 'nextBatch' });
    } else {
      showToast('danger', describeError(error));
    }
  }

  return useLongTask(async (control) => {
    await generateBatch(context, batchId, control);
    context.haptics.signalSuccess();
  }, reportError);
}
