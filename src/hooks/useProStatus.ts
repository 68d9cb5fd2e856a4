import { getProStatus, type ProStatus } from '../domain/entitlement';
import { useServiceContext } from './useServiceContext';
import { useSettings } from './useSettings';

export function useProStatus(): ProStatus {
  return getProStatus(useSettings(), useServiceContext().clock.getTime());
}
