import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findRestorePoint } from '../../../database/restorePointRepository';
import { getLocalDate, type Timestamp } from '../../../domain/localTime';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useStackNavigation } from '../../../shared/routes';
import { LinkRow } from './LinkRow';

export function BackupRows({ lastBackupAt }: { lastBackupAt: Timestamp | null }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const { formatRelativeDate } = useFormatter();
  const navigation = useStackNavigation();
  const { data: restorePoint } = useDatabaseQuery(['latestRestorePoint'], ({ database }) =>
    findRestorePoint(database),
  );

  function describeLastBackup(): string {
    if (lastBackupAt === null) {
      return t('settings.backup.never');
    }
    const date = formatRelativeDate(getLocalDate(Date.parse(lastBackupAt), clock));
    return t('settings.backup.lastBackup', { date });
  }

  return (
    <>
      <LinkRow
        icon="backup-restore"
        label={t('settings.backup.label')}
        description={describeLastBackup()}
        onPress={() => navigation.navigate('Backup')}
      />
      {restorePoint && restorePoint.kind !== 'undo' && (
        <LinkRow
          icon="undo-variant"
          label={t('settings.backup.undoRestore')}
          description={t('settings.backup.undoRestoreHint')}
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </>
  );
}
