import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';
import { useIsOwnerFocused } from './useIsOwnerFocused';

interface AppDialogProps {
  title: string;
  message?: string;
  /** Called for Back and for a tap outside. Without it, the dialog cannot be dismissed. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** The frame of every dialog, open for as long as it is mounted. Text input belongs in a `Sheet`. */
export function AppDialog({ title, message, onDismiss, children }: AppDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDismissable = onDismiss !== undefined;
  // A dialog that cannot be dismissed blocks the whole app, whichever screen is in front.
  const isVisible = useIsOwnerFocused() || !isDismissable;
  return (
    <Overlay title={title} isVisible={isVisible}>
      <Modal
        visible={isVisible}
        dismissable={isDismissable}
        overlayAccessibilityLabel={t('common.dismissDialog')}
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
    </Overlay>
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
