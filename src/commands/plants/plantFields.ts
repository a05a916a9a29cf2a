import * as z from 'zod';
import { TEXT_LIMITS } from '../../domain/text';
import { t } from '../../i18n/i18n';
import { createTextSchema } from '../inputSchemas';

export const plantFieldsSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.name).min(1, t('plants.errors.nameRequired')),
  species: createTextSchema(TEXT_LIMITS.species),
  speciesKey: z.int().nullable(),
});

export type PlantFields = z.infer<typeof plantFieldsSchema>;
