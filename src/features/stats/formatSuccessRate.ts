import { MIN_SAMPLE_SIZE } from '../../domain/statistics';
import { t } from '../../i18n/i18n';

/** "67%", or "n<3" when `percent` is null. */
export function formatSuccessRate(percent: number | null): string {
  return percent === null
    ? t('stats.smallSample', { minimum: MIN_SAMPLE_SIZE })
    : t('stats.percent', { percent });
}
