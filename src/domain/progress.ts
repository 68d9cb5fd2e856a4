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
