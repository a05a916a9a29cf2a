import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PreparedRestore } from '../../../commands/backup/prepareRestore';
import { isCollectionEmpty, summarizeRecords } from '../../../domain/collection';
import { useTimestampFormatter } from '../../../shared/hooks/useTimestampFormatter';
import { createThemedStyles } from '../../../shared/theme/theme';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Notice } from '../../../shared/ui/Notice';
import { ConfirmDialog } from '../../../shared/ui/overlays/ConfirmDialog';
import { describeSummary } from '../describeSummary';

interface RestoreConfirmDialogProps {
  restore: PreparedRestore;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

function SummaryCell({ label, text }: { label: string; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.cell}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="strong">{text}</AppText>
    </View>
  );
}

export function RestoreConfirmDialog({
  restore,
  ...dialogProps
}: RestoreConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatTimestamp = useTimestampFormatter();
  const { collection, createdAt, currentSummary, missingPhotoCount } = restore;
  const replacesNothing = currentSummary !== null && isCollectionEmpty(currentSummary);
  const currentText = currentSummary
    ? describeSummary(currentSummary)
    : t('backup.restore.currentUnreadable');

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('backup.restore.confirmTitle')}
      message={replacesNothing ? undefined : t('backup.restore.keptCopy')}
      confirmLabel={t('backup.restore.confirm')}
    >
      <View style={styles.cells}>
        <SummaryCell
          label={t('backup.restore.fileLabel', { date: formatTimestamp(createdAt) })}
          text={describeSummary(summarizeRecords(collection.records))}
        />
        <SummaryCell
          label={t('backup.restore.currentLabel')}
          text={replacesNothing ? t('backup.restore.currentEmpty') : currentText}
        />
        {missingPhotoCount > 0 && (
          <Notice
            icon="image-off-outline"
            message={t('backup.restore.missingPhotos', { count: missingPhotoCount })}
          />
        )}
      </View>
    </ConfirmDialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { gap: SPACING.sm },
  cell: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.fill },
}));
