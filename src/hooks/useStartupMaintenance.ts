import { useEffect } from 'react';
import type { ServiceContext } from '../services/serviceContext';
import { runStartupMaintenance } from '../services/startupMaintenance';

/** Runs the maintenance tasks after the first frame of the first screen. */
export function useStartupMaintenance(context: ServiceContext, isFirstScreenMounted: boolean): void {
  useEffect(() => {
    if (!isFirstScreenMounted) return;
    const frameId = requestAnimationFrame(() => runStartupMaintenance(context));
    return () => cancelAnimationFrame(frameId);
  }, [context, isFirstScreenMounted]);
}
