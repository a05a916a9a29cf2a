import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateSuccessPercent, MIN_SAMPLE_SIZE, type Totals } from '../../../domain/statistics';
import { AppText } from '../../../shared/ui/AppText';

/** Explains "n<3" when one of `groups` shows it. */
export function SmallSampleNote({ groups }: { groups: readonly Totals[] }): ReactNode {
  const { t } = useTranslation();
  if (groups.every((totals) => calculateSuccessPercent(totals) !== null)) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondaryText">
      {t('stats.smallSampleNote', { minimum: MIN_SAMPLE_SIZE })}
    </AppText>
  );
}
