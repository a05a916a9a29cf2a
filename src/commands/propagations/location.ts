import { countByLocation } from '../../database/locationQueries';
import type { SqlExecutor } from '../../database/SqlExecutor';
import type { Propagation } from '../../domain/propagation';
import { normalizeText, TEXT_LIMITS } from '../../domain/text';
import { createLineSchema } from '../inputSchemas';

/** Blank text means no location. */
export const locationSchema = createLineSchema(TEXT_LIMITS.location);

/**
 * Returns the value to store for `text`, an output of `locationSchema`: null when it is empty, and
 * the stored spelling when one differs from it only by case, accents or spacing. A spelling that
 * only `editedPropagations` have is not reused, so that the user can correct it.
 */
export async function resolveLocation(
  executor: SqlExecutor,
  text: string,
  editedPropagations: readonly Propagation[] = [],
): Promise<string | null> {
  if (text === '') {
    return null;
  }
  const match = (await countByLocation(executor)).find(
    ({ location, count }) =>
      normalizeText(location) === normalizeText(text) &&
      count > editedPropagations.filter((edited) => edited.location === location).length,
  );
  return match?.location ?? text;
}
