import { listLocations } from '../../database/locationQueries';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { normalizeText, TEXT_LIMITS } from '../../domain/text';
import { createTextSchema } from '../inputSchemas';

/** Blank text means no location. */
export const locationSchema = createTextSchema(TEXT_LIMITS.location);

/**
 * Returns the value to store for `text`, an output of `locationSchema`: null when it is empty, and
 * the stored spelling when one differs from it only by case, accents or spacing.
 */
export async function resolveLocation(executor: SqlExecutor, text: string): Promise<string | null> {
  if (text === '') {
    return null;
  }
  const normalizedText = normalizeText(text);
  const locations = await listLocations(executor);
  return locations.find((location) => normalizeText(location) === normalizedText) ?? text;
}
