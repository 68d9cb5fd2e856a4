import { useEffect, useRef, useState } from 'react';
import type { Progress, TaskControl } from '../domain/progress';
import { useAction, type Action } from './useAction';
import { useServiceContext } from './useServiceContext';

export interface TaskState {
  isRunning: boolean;
  /** Null until the task reports progress. */
  progress: Progress | null;
  cancel: () => void;
}

export type LongTask<Args extends unknown[] = []> = Action<Args> & TaskState;

/** An action with progress and Cancel. The screen stays awake while it runs, and unmounting cancels it. */
export function useLongTask<Args extends unknown[] = []>(
  task: (control: TaskControl, ...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): LongTask<Args> {
  const { display } = useServiceContext();
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async (...args: Args) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const releaseScreen = display.keepScreenAwake();
    setProgress(null);
    try {
      await task({ signal: controller.signal, onProgress: setProgress }, ...args);
    } finally {
      releaseScreen();
    }
  }, onError);

  return { ...action, progress, cancel: () => controllerRef.current?.abort() };
}
