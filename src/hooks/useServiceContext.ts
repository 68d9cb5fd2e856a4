import { createContext } from 'react';
import type { ServiceContext } from '../services/serviceContext';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
