import { useCallback, useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MILLISECONDS = 300;

export type GuardTap = (handleTap: () => void) => void;

/** Returns a function that calls its argument, unless it did so within the double-tap timeout. */
export function useDoubleTapGuard(): GuardTap {
  const isBlockedRef = useRef(false);
  return useCallback((handleTap) => {
    if (!isBlockedRef.current) {
      isBlockedRef.current = true;
      setTimeout(() => {
        isBlockedRef.current = false;
      }, DOUBLE_TAP_TIMEOUT_MILLISECONDS);
      handleTap();
    }
  }, []);
}
