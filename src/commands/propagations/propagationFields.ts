import * as z from 'zod';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { BATCH_SIZE } from '../../domain/batch';
import { METHODS, type Propagation } from '../../domain/propagation';
import { TEXT_LIMITS, truncateText } from '../../domain/text';
import { WATER_INTERVAL_DAYS } from '../../domain/waterSchedule';
import { t } from '../../i18n/i18n';
import type { PickedPhoto } from '../../services/PhotoPicker';
import { findSpeciesById } from '../../species/speciesCatalog';
import {
  calendarDateSchema,
  convertEmptyToNull,
  createLineSchema,
  createTextSchema,
} from '../inputSchemas';
import { locationSchema, resolveLocation } from './location';

function createRangeSchema({ min, max }: { min: number; max: number }, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

export const waterIntervalSchema = createRangeSchema(
  WATER_INTERVAL_DAYS,
  t('form.errors.waterInterval', { ...WATER_INTERVAL_DAYS }),
);

export const batchSizeSchema = createRangeSchema(
  BATCH_SIZE,
  t('form.errors.batchSize', { ...BATCH_SIZE }),
);

/** The fields that creating and editing a propagation have in common. */
export const propagationFieldsSchema = z.object({
  species: createLineSchema(TEXT_LIMITS.species).min(1, t('form.errors.speciesRequired')),
  speciesKey: z.int().nullable(),
  nickname: createLineSchema(TEXT_LIMITS.name),
  method: z.enum(METHODS, t('form.errors.methodRequired')),
  /** Stored only when `method` is water. */
  waterIntervalDays: waterIntervalSchema,
  startDate: calendarDateSchema,
  parentPlantId: z.string().nullable(),
  location: locationSchema,
  notes: createTextSchema(TEXT_LIMITS.notes),
  /** Added to the timeline. */
  pickedPhoto: z.custom<PickedPhoto>().nullable(),
});

export type PropagationFields = z.infer<typeof propagationFieldsSchema>;

/** The nickname of a propagation whose nickname field is blank. */
export function getDefaultNickname(species: string, speciesKey: number | null): string {
  const everydayName = findSpeciesById(speciesKey)?.commonNames[0];
  return truncateText(everydayName ?? species.trim(), TEXT_LIMITS.name);
}

/** Converts parsed fields to the values that a propagation stores. An edit passes `stored`. */
export async function resolvePropagationFields(
  executor: SqlExecutor,
  fields: PropagationFields,
  stored?: Propagation,
): Promise<Pick<Propagation, keyof Propagation & keyof PropagationFields>> {
  const { species, speciesKey, method, startDate, parentPlantId } = fields;
  return {
    species,
    speciesKey,
    method,
    startDate,
    parentPlantId,
    nickname: fields.nickname || getDefaultNickname(species, speciesKey),
    waterIntervalDays: method === 'water' ? fields.waterIntervalDays : null,
    location: await resolveLocation(executor, fields.location, stored ? [stored] : []),
    notes: convertEmptyToNull(fields.notes),
  };
}
