import type { AppContext } from '../../commands/AppContext';
import { getCurrentDate } from '../../commands/currentTime';
import type { CreatePropagationsInput } from '../../commands/propagations/createPropagations';
import type { EditPropagationInput } from '../../commands/propagations/editPropagation';
import type { PropagationFields } from '../../commands/propagations/propagationFields';
import { findPlant } from '../../database/plantRepository';
import { findPropagation } from '../../database/propagationRepository';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Propagation } from '../../domain/propagation';
import { WATER_INTERVAL_DAYS } from '../../domain/waterSchedule';
import type { StackParamList } from '../../shared/routes';

type TemplateValues = Omit<PropagationFields, 'nickname' | 'startDate' | 'notes' | 'pickedPhoto'>;

/** The values that another propagation like this one would share with it. */
function getTemplateValues(propagation: Propagation): TemplateValues {
  return {
    species: propagation.species,
    speciesKey: propagation.speciesKey,
    method: propagation.method,
    waterIntervalDays: propagation.waterIntervalDays ?? WATER_INTERVAL_DAYS.default,
    parentPlantId: propagation.parentPlantId,
    location: propagation.location ?? '',
  };
}

function buildBlankValues(today: CalendarDate): CreatePropagationsInput {
  return {
    species: '',
    speciesKey: null,
    nickname: '',
    method: 'water',
    waterIntervalDays: WATER_INTERVAL_DAYS.default,
    startDate: today,
    lastWaterChange: null,
    parentPlantId: null,
    count: 1,
    location: '',
    notes: '',
    pickedPhoto: null,
  };
}

/** A deleted template or parent prefills nothing. */
export async function readAddValues(
  { database, clock }: AppContext,
  { templatePropagationId, parentPlantId }: StackParamList['AddPropagation'] = {},
): Promise<CreatePropagationsInput> {
  const template = templatePropagationId
    ? await findPropagation(database, templatePropagationId)
    : null;
  const parent = parentPlantId ? await findPlant(database, parentPlantId) : null;
  return {
    ...buildBlankValues(getCurrentDate(clock)),
    ...(template && getTemplateValues(template)),
    ...(parent && {
      parentPlantId: parent.id,
      species: parent.species ?? '',
      speciesKey: parent.speciesKey,
    }),
  };
}

export function buildEditValues(propagation: Propagation): EditPropagationInput {
  return {
    ...getTemplateValues(propagation),
    propagationId: propagation.id,
    nickname: propagation.nickname,
    notes: propagation.notes ?? '',
    pickedPhoto: null,
    startDate: propagation.startDate,
    rootDate: propagation.rootDate,
    pottedDate: propagation.pottedDate,
    establishedDate: propagation.establishedDate,
    failedDate: propagation.failedDate,
    transferredDate: propagation.transferredDate,
  };
}
