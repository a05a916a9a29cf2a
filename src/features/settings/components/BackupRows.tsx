import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findRestorePoint } from '../../../database/restorePointRepository';
import type { Timestamp } from '../../../domain/localTime';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useLastBackupText } from '../../../shared/hooks/useLastBackupText';
import { useStackNavigation } from '../../../shared/routes';
import { LinkRow } from './LinkRow';

export function BackupRows({ lastBackupAt }: { lastBackupAt: Timestamp | null }): ReactNode {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText(lastBackupAt);
  const navigation = useStackNavigation();
  const { data: restorePoint } = useDatabaseQuery(['latestRestorePoint'], ({ database }) =>
    findRestorePoint(database),
  );

  return (
    <>
      <LinkRow
        icon="backup-restore"
        label={t('backup.title')}
        description={lastBackupText}
        onPress={() => navigation.navigate('Backup')}
      />
      {restorePoint && restorePoint.kind !== 'undo' && (
        <LinkRow
          icon="undo-variant"
          label={t('settings.backup.undoRestore')}
          description={t('settings.backup.undoRestoreHint')}
          onPress={() => navigation.navigate('Backup', { scrollsToCopies: true })}
        />
      )}
    </>
  );
}
