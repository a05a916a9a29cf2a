import type { CollectionSummary } from '../../domain/collection';
import { t } from '../../i18n/i18n';

/** Keeps a number and its noun on one line. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function describeSummary({
  propagationCount,
  plantCount,
  photoCount,
}: CollectionSummary): string {
  return t('backup.summary', {
    cuttings: preventLineBreaks(t('common.cuttingCount', { count: propagationCount })),
    plants: preventLineBreaks(t('backup.plantCount', { count: plantCount })),
    photos: preventLineBreaks(t('common.photoCount', { count: photoCount })),
  });
}
