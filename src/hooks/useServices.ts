import type { Services } from '../services/services';
import { useAppContext } from './appContext';

export function useServices(): Services {
  return useAppContext().services;
}
