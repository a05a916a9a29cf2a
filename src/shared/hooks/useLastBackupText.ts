import { useTranslation } from 'react-i18next';
import type { Timestamp } from '../../domain/localTime';
import { useTimestampFormatter } from './useTimestampFormatter';

export function useLastBackupText(lastBackupAt: Timestamp | null): string {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  return lastBackupAt === null
    ? t('backup.create.noBackup')
    : t('backup.create.lastBackup', { date: formatTimestamp(lastBackupAt) });
}
