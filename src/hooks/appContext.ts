import { createContext, use } from 'react';

import type { Services } from '../services/services';
import type { AppStores } from '../stores/appStores';

interface AppContextValue {
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider; render this component inside App');
  return value;
}
