import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { Button } from '../Button';
import { AppDialog } from './AppDialog';

interface ProgressDialogProps {
  title: string;
  message?: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

export function ProgressDialog({
  title,
  message,
  fraction,
  onCancel,
}: ProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog title={title} message={message}>
      <View style={styles.bar}>
        <ProgressBar aria-label={title} animatedValue={fraction} style={styles.bar} />
      </View>
      {onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.round },
});
