import type { backup } from '../../i18n/en/backup';
import { t } from '../../i18n/i18n';
import { UserFacingError } from '../UserFacingError';

export function createBackupFileError(
  cause: keyof typeof backup.fileErrors,
  message: string,
): UserFacingError {
  return new UserFacingError(message, t(`backup.fileErrors.${cause}`));
}
