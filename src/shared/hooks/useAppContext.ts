import { createContext } from 'react';
import type { AppContext } from '../../commands/AppContext';
import { useRequiredContext } from './useRequiredContext';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  return useRequiredContext(AppReactContext, 'AppReactContext');
}
