import type { WaterLog } from '../../domain/propagationEvents';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { UserFacingError } from '../UserFacingError';
import { commitPropagationWrite } from './savePropagation';
import { applyWaterChange } from './waterChanges';

/**
 * Corrects the history: back-dates a water change, or restores a deleted one. Unlike
 * `recordWaterChange`, it needs no water schedule and refuses a date that already has a log.
 */
export function addWaterLog(
  context: AppContext,
  { propagationId, date }: Pick<WaterLog, 'propagationId' | 'date'>,
): Promise<WaterLog> {
  return commitPropagationWrite(context, propagationId, async (transaction, propagation) => {
    const waterLog = await applyWaterChange(context, transaction, propagation, date);
    if (!waterLog) {
      throw new UserFacingError(
        `propagation ${propagationId} already has a water log on ${date}`,
        t('errors.waterAlreadyChanged'),
        'date',
      );
    }
    return waterLog;
  });
}
