import { createDiskFullError } from '../../src/platform/storageErrors';

interface Failure {
  pattern: RegExp;
  /** The default is `diskFull`. */
  error: Error;
  /** How many matching operations succeed first. The default is 0. */
  skipCount: number;
}

export interface FailureInjector {
  scheduleFailure: (pattern?: RegExp, options?: Partial<Omit<Failure, 'pattern'>>) => void;
  throwIfScheduled: (target: string) => void;
}

export function createFailureInjector(): FailureInjector {
  let failure: Failure | null = null;
  return {
    scheduleFailure(pattern = /./, { error = createDiskFullError(), skipCount = 0 } = {}) {
      failure = { pattern, error, skipCount };
    },
    throwIfScheduled(target) {
      if (!failure?.pattern.test(target)) return;
      if (failure.skipCount > 0) {
        failure.skipCount -= 1;
        return;
      }
      const { error } = failure;
      failure = null;
      throw error;
    },
  };
}
