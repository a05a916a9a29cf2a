import * as z from 'zod';
import { TEXT_LIMITS } from '../../domain/text';
import { t } from '../../i18n/i18n';
import type { PickedPhoto } from '../../services/PhotoPicker';
import { createLineSchema } from '../inputSchemas';

export const plantFieldsSchema = z.object({
  name: createLineSchema(TEXT_LIMITS.name).min(1, t('plants.errors.nameRequired')),
  species: createLineSchema(TEXT_LIMITS.species),
  speciesKey: z.int().nullable(),
  /** Undefined keeps the stored photo, and null removes it. */
  pickedPhoto: z.custom<PickedPhoto>().nullish(),
});

export type PlantFields = z.infer<typeof plantFieldsSchema>;
