import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `onTimeout` after `timeoutMs` without interruption in the foreground. It must keep its identity. */
export function useForegroundTimeout(onTimeout: () => void, timeoutMs: number): void {
  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(appState: AppStateStatus): void {
      clearTimeout(timerId);
      if (appState !== 'background' && appState !== 'inactive') timerId = setTimeout(onTimeout, timeoutMs);
    }

    restartTimer(AppState.currentState);
    const subscription = AppState.addEventListener('change', restartTimer);
    return () => {
      clearTimeout(timerId);
      subscription.remove();
    };
  }, [onTimeout, timeoutMs]);
}
