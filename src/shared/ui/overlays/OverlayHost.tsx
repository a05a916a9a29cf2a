import { createContext, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Returns the function that removes the overlay from the stack. */
  pushOverlay: (overlayId: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/** `aria-modal` is not enough: Android ignores it, and iOS applies it only to sibling views. */
export function getScreenReaderProps(isHidden: boolean): ViewProps {
  return {
    collapsable: false,
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'auto',
  };
}

/** Draws sheets and dialogs above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);

  return (
    <OverlayStackContext value={{ topOverlayId: overlayIds.at(-1), pushOverlay }}>
      <Portal.Host>
        <View {...getScreenReaderProps(overlayIds.length > 0)} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
