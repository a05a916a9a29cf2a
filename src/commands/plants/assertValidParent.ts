import { listDescendantPlantIds } from '../../database/familyTreeQueries';
import { findPlant } from '../../database/plantRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { t } from '../../i18n/i18n';
import { UserFacingError } from '../UserFacingError';

interface ParentLink {
  parentPlantId: string | null;
  /** Omitted for a new propagation, which has no descendants. */
  propagationId?: string;
}

/** Refuses a parent that does not exist or that descends from the propagation. */
export async function assertValidParent(
  transaction: SqlExecutor,
  { parentPlantId, propagationId }: ParentLink,
): Promise<void> {
  if (parentPlantId === null) {
    return;
  }
  if (!(await findPlant(transaction, parentPlantId))) {
    throw new UserFacingError(
      `parentPlantId ${parentPlantId} does not exist`,
      t('plants.errors.parentDeleted'),
      'parentPlantId',
    );
  }
  if (
    propagationId !== undefined &&
    (await listDescendantPlantIds(transaction, propagationId)).includes(parentPlantId)
  ) {
    throw new UserFacingError(
      `parentPlantId ${parentPlantId} descends from propagation ${propagationId}`,
      t('plants.errors.parentIsDescendant'),
      'parentPlantId',
    );
  }
}
