import { use, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { DismissSnackbarContext } from '../../hooks/useSnackbar';

/** When a sheet or dialog mounts, dismisses the keyboard and the snackbar, which would cover it. */
export function useOverlayOpening(): void {
  const dismissSnackbar = use(DismissSnackbarContext);
  useEffect(() => {
    Keyboard.dismiss();
    dismissSnackbar();
  }, [dismissSnackbar]);
}
