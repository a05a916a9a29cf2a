import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDebouncedValue } from '../../shared/hooks/useDebouncedValue';
import {
  DismissSnackbarContext,
  RegisterBottomBarContext,
  type ShowSnackbar,
  type SnackbarAction,
  SnackbarContext,
  SnackbarHeightContext,
} from '../../shared/hooks/useSnackbar';
import { useVoiceOverAnnouncement } from '../../shared/hooks/useVoiceOverAnnouncement';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../shared/theme/tokens';
import { useSnackbarOffset } from './useSnackbarOffset';

const DURATION_MILLISECONDS = 6000;
/** The action can appear under a finger, where the second tap of a double tap would press it. */
const ACTION_DELAY_MILLISECONDS = 300;

interface SnackbarMessage {
  sequenceNumber: number;
  text: string;
  action: SnackbarAction | undefined;
}

/** Shows one message at a time; a new one replaces the current one. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [snackbarHeight, setSnackbarHeight] = useState(0);
  const { bottomOffset, registerBottomBar } = useSnackbarOffset();
  const dismissSnackbar = useCallback(() => setMessage(null), []);
  const showSnackbar = useCallback<ShowSnackbar>((text, action) => {
    setMessage((previous) => ({
      sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
      text,
      action,
    }));
  }, []);
  const isActionHidden = useDebouncedValue(message, ACTION_DELAY_MILLISECONDS) !== message;
  useVoiceOverAnnouncement(message?.text);

  return (
    <SnackbarContext value={showSnackbar}>
      <DismissSnackbarContext value={dismissSnackbar}>
        <SnackbarHeightContext value={message ? snackbarHeight : 0}>
          <RegisterBottomBarContext value={registerBottomBar}>{children}</RegisterBottomBarContext>
        </SnackbarHeightContext>
      </DismissSnackbarContext>
      {message && (
        <Snackbar
          key={message.sequenceNumber}
          visible
          duration={DURATION_MILLISECONDS}
          action={
            message.action && {
              ...message.action,
              'aria-hidden': isActionHidden,
              style: isActionHidden && styles.hiddenAction,
              contentStyle: styles.action,
            }
          }
          onDismiss={() => setMessage((current) => (current === message ? null : current))}
          onLayout={(event) => setSnackbarHeight(event.nativeEvent.layout.height)}
          wrapperStyle={{ paddingBottom: bottomOffset }}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.control },
  action: { minHeight: MIN_TARGET_SIZE },
  hiddenAction: { opacity: 0, pointerEvents: 'none' },
});
