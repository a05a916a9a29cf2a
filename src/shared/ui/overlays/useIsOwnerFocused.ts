import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/**
 * False while a screen opened by a reminder or a widget covers the screen that owns an overlay.
 * Unlike `useIsFocused`, it works outside a navigator.
 */
export function useIsOwnerFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
