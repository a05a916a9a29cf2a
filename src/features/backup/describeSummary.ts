import type { CollectionSummary } from '../../domain/collection';
import { t } from '../../i18n/i18n';

export function describeSummary({
  propagationCount,
  plantCount,
  photoCount,
}: CollectionSummary): string {
  return t('backup.summary', {
    cuttings: t('common.cuttingCount', { count: propagationCount }),
    plants: t('backup.plantCount', { count: plantCount }),
    photos: t('common.photoCount', { count: photoCount }),
  });
}
