import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export const DismissSnackbarContext = createContext<() => void>(() => undefined);

/** The height of the visible snackbar, or 0. */
export const SnackbarHeightContext = createContext(0);

/** Keeps the snackbar above a bar of `height`, until the returned function is called. */
export const RegisterBottomBarContext = createContext<((height: number) => () => void) | null>(
  null,
);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
