import { useCallback, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SnackbarOffset {
  /** The distance from the bottom of the window that clears the keyboard and every bar. */
  bottomOffset: number;
  registerBottomBar: (height: number) => () => void;
}

export function useSnackbarOffset(): SnackbarOffset {
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [bars, setBars] = useState<readonly { height: number }[]>([]);

  const registerBottomBar = useCallback((height: number) => {
    const bar = { height };
    setBars((current) => [...current, bar]);
    return () => setBars((current) => current.filter((other) => other !== bar));
  }, []);

  // The heights of a bar and of the keyboard both include the inset.
  const barHeight = Math.max(bottomInset, ...bars.map(({ height }) => height));
  return { bottomOffset: barHeight + Math.max(0, keyboardHeight - bottomInset), registerBottomBar };
}
