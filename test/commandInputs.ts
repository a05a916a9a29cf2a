import type { CreatePropagationsInput } from '../src/commands/propagations/createPropagations';
import type { EditPropagationInput } from '../src/commands/propagations/editPropagation';
import type { Propagation } from '../src/domain/propagation';

export function buildCreateInput(
  fields: Partial<CreatePropagationsInput> = {},
): CreatePropagationsInput {
  return {
    species: 'Pothos',
    speciesKey: null,
    nickname: '',
    method: 'water',
    waterIntervalDays: 7,
    startDate: '2027-03-10',
    lastWaterChange: null,
    parentPlantId: null,
    location: '',
    notes: '',
    pickedPhoto: null,
    count: 1,
    ...fields,
  };
}

export function buildEditInput(
  stored: Propagation,
  changes: Partial<EditPropagationInput> = {},
): EditPropagationInput {
  return {
    ...stored,
    propagationId: stored.id,
    waterIntervalDays: stored.waterIntervalDays ?? 7,
    location: stored.location ?? '',
    notes: stored.notes ?? '',
    pickedPhoto: null,
    ...changes,
  };
}
