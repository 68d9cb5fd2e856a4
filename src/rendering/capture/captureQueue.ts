import type { Size } from '../../domain/geometry';
import type { Scene } from '../scene';

/** `width` and `height` are pixels. */
export interface CaptureRequest extends Size {
  scene: Scene;
  format: 'png' | 'jpg';
  outputUri: string;
}

export interface CaptureJob {
  /** Unique per job, so that the capture view is mounted anew and never shows the previous scene. */
  id: number;
  request: CaptureRequest;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Connects services, which request images, with the one capture view, which draws a job at a time. */
export interface CaptureQueue {
  /** Resolves when the image is at `request.outputUri`. */
  captureScene(request: CaptureRequest): Promise<void>;
  getCurrentJob: () => CaptureJob | null;
  subscribe: (listener: () => void) => () => void;
}

export function createCaptureQueue(): CaptureQueue {
  const listeners = new Set<() => void>();
  const jobs: CaptureJob[] = [];
  let lastJobId = 0;

  function publishChange(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    async captureScene(request) {
      try {
        await new Promise<void>((resolve, reject) => {
          lastJobId += 1;
          jobs.push({ id: lastJobId, request, resolve, reject });
          publishChange();
        });
      } finally {
        jobs.shift();
        publishChange();
      }
    },
    getCurrentJob: () => jobs[0] ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
