import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { DiscardDialog } from '../overlays/DiscardDialog';

interface DiscardGuard {
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
  discardDialog: ReactNode;
}

/** Asks before any navigation, gestures and Back included, removes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardDialog: blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
