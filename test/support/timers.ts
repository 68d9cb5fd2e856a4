// Animations, navigators, lists and long tasks update state from timers. React requires each update to be inside
// `act` or `waitFor`, and a real timer can fire between two such scopes.
import { act } from '@testing-library/react-native';

let arePaused = false;

/** Makes every callback of `setTimeout` run inside `act`. `waitFor` clears the global flag, and needs none. */
export function wrapTimersInAct(): void {
  const startTimer = globalThis.setTimeout;

  function startWrappedTimer(callback: (...args: unknown[]) => void, delayMs?: number, ...args: unknown[]) {
    const timer = startTimer(() => {
      if (arePaused) timer.refresh();
      else if (Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT')) act(() => void callback(...args));
      else callback(...args);
    }, delayMs);
    return timer;
  }

  Reflect.set(globalThis, 'setTimeout', startWrappedTimer);
}

/** Restarts the timers that expire during `action`, so a task that it starts continues in the next `waitFor`. */
export async function runWithPausedTimers(action: () => Promise<unknown>): Promise<void> {
  arePaused = true;
  try {
    await action();
  } finally {
    arePaused = false;
  }
}
