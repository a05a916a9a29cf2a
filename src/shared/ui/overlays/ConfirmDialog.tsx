import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog title={title} message={message} onDismiss={isBusy ? undefined : onCancel}>
      {children}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isBusy}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
