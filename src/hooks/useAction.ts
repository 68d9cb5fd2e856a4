import { useRef, useState } from 'react';
import { showToast } from '../components/ToastHost';
import { isCancellation } from '../domain/progress';
import { useTranslation } from './useTranslation';

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/**
 * Runs `task` unless it is running already, which guards against a double tap. A failure goes to `onError`,
 * or else to a toast. A cancellation is silent.
 */
export function useAction<Args extends unknown[] = []>(
  task: (...args: Args) => unknown,
  onError?: (error: unknown) => void,
): Action<Args> {
  const { describeError } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State is stale for a second tap in the same frame.
  const isRunningRef = useRef(false);

  function reportError(error: unknown): void {
    if (isCancellation(error)) return;
    if (onError) onError(error);
    else showToast('danger', describeError(error));
  }

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } catch (error) {
      reportError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
