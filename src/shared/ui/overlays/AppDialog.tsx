import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useOverlayOpening } from './useOverlayOpening';

interface AppDialogProps {
  title: string;
  message?: string;
  /** Called for Back and for a tap outside. Without it, the dialog cannot be dismissed. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** The frame of every dialog, open for as long as it is mounted. Text input belongs in a `Sheet`. */
export function AppDialog({ title, message, onDismiss, children }: AppDialogProps): ReactNode {
  const styles = useStyles();
  useOverlayOpening();
  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView role="dialog" aria-label={title} alwaysBounceVertical={false}>
          <View style={styles.content}>
            <View style={styles.text}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            </View>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.sheet,
  },
  content: { gap: SPACING.lg, padding: 20 },
  text: { gap: SPACING.sm },
}));
