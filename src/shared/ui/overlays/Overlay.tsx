import { type ReactNode, use, useEffect, useEffectEvent, useId } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { DismissSnackbarContext } from '../../hooks/useSnackbar';
import { getScreenReaderProps, OverlayStackContext } from './OverlayHost';

interface OverlayProps {
  title: string;
  /** While false, `children` stay mounted and keep their state. */
  isVisible: boolean;
  children: ReactNode;
}

/** The layer of a sheet or dialog. Screen readers reach only the topmost one. */
export function Overlay({ title, isVisible, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const { topOverlayId, pushOverlay } = useRequiredContext(
    OverlayStackContext,
    'OverlayStackContext',
  );
  const dismissSnackbar = use(DismissSnackbarContext);

  const openOverlay = useEffectEvent(() => {
    // Both would cover the overlay.
    Keyboard.dismiss();
    dismissSnackbar();
    AccessibilityInfo.announceForAccessibility(title);
    return pushOverlay(overlayId);
  });
  useEffect(() => (isVisible ? openOverlay() : undefined), [isVisible]);

  return (
    <Portal>
      <View
        {...getScreenReaderProps(overlayId !== topOverlayId)}
        style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
