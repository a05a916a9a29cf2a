import { t } from '../i18n/i18n';
import type { FileStorage } from '../services/FileStorage';
import { UserFacingError } from './UserFacingError';

export const BYTES_PER_MEGABYTE = 1_000_000;

export function sumByteCounts(files: readonly { byteCount: number }[]): number {
  return files.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

export async function assertFreeSpace(
  fileStorage: FileStorage,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileStorage.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    const megabytes = Math.ceil((requiredByteCount - freeByteCount) / BYTES_PER_MEGABYTE);
    throw new UserFacingError(
      `freeByteCount ${freeByteCount} is below requiredByteCount ${requiredByteCount}`,
      t('errors.notEnoughSpace', { megabytes }),
    );
  }
}
