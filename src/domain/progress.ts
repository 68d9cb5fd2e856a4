import { AppError, hasErrorCode } from './errors';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** How the caller of a long task follows and cancels it. */
export interface TaskControl {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** Rounds down, so that only a complete task has 100. */
export function getPercent({ completedCount, totalCount }: Progress): number {
  return totalCount > 0 ? Math.floor((100 * completedCount) / totalCount) : 0;
}

export function throwIfCancelled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new AppError('cancelled', 'The task was aborted through its signal');
}

export function isCancellation(error: unknown): boolean {
  return hasErrorCode(error, 'cancelled');
}

/** Lets input and rendering run between the chunks of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns the control for one stage of a task. The progress of the stage is reported to `control` as whole
 * percentages from `startPercent` to `endPercent`, each of them once.
 */
export function createStageControl(
  control: TaskControl,
  startPercent: number,
  endPercent: number,
): TaskControl {
  let reportedPercent: number | undefined;
  return {
    signal: control.signal,
    onProgress({ completedCount, totalCount }) {
      const percent = Math.floor(startPercent + ((endPercent - startPercent) * completedCount) / totalCount);
      if (percent === reportedPercent) return;
      reportedPercent = percent;
      control.onProgress?.({ completedCount: percent, totalCount: 100 });
    },
  };
}

/** Reports progress, lets input and rendering run, and then throws if the task was cancelled. */
export async function completeStep(
  control: TaskControl,
  completedCount: number,
  totalCount: number,
): Promise<void> {
  control.onProgress?.({ completedCount, totalCount });
  await yieldToEventLoop();
  throwIfCancelled(control);
}
