import { throwIfCancelled, yieldToEventLoop, type TaskControl } from './progress';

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
