import { createId } from '../../src/commands/createId';
import { PHOTO_DIRECTORY, type Photo } from '../../src/domain/photo';
import type { Plant } from '../../src/domain/plant';
import { type Outcome, type Propagation, STAGES } from '../../src/domain/propagation';
import { STAGE_DATE_FIELDS } from '../../src/domain/stages';
import { calculateNextWaterDue, WATER_INTERVAL_DAYS } from '../../src/domain/waterSchedule';

const DEFAULT_DATE = '2027-03-01';

export function getNoonTimestamp(date: string): string {
  return `${date}T12:00:00.000Z`;
}

function inferOutcome({ establishedDate, failedDate }: Partial<Propagation>): Outcome {
  if (failedDate) {
    return 'failed';
  }
  return establishedDate ? 'succeeded' : 'active';
}

/** The stage, outcome and schedule follow from the given dates, and skipped dates are filled in. */
export function buildPropagation(fields: Partial<Propagation> = {}): Propagation {
  const { method = 'water', startDate = DEFAULT_DATE, establishedDate = null } = fields;
  const pottedDate = fields.pottedDate ?? establishedDate;
  const dates = { startDate, rootDate: fields.rootDate ?? pottedDate, pottedDate, establishedDate };
  const propagation: Propagation = {
    id: createId(),
    jarNumber: 1,
    nickname: 'Pothos',
    species: 'Epipremnum aureum',
    speciesKey: null,
    method,
    stage: STAGES.findLast((stage) => dates[STAGE_DATE_FIELDS[stage]] !== null) ?? 'cutting',
    outcome: inferOutcome(fields),
    parentPlantId: null,
    failedDate: null,
    failureReason: null,
    transferredDate: null,
    transferNote: null,
    waterIntervalDays: method === 'water' ? WATER_INTERVAL_DAYS.default : null,
    lastWaterChange: null,
    nextWaterDue: null,
    location: null,
    notes: null,
    createdAt: getNoonTimestamp(startDate),
    updatedAt: getNoonTimestamp(startDate),
    ...fields,
    ...dates,
  };
  return { ...propagation, nextWaterDue: calculateNextWaterDue(propagation) };
}

export function buildPlant(fields: Partial<Plant> = {}): Plant {
  return {
    id: createId(),
    name: 'Hall pothos',
    species: null,
    speciesKey: null,
    photoId: null,
    originPropagationId: null,
    createdAt: getNoonTimestamp(DEFAULT_DATE),
    ...fields,
  };
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  const { id = createId(), takenDate = DEFAULT_DATE } = fields;
  return {
    id,
    propagationId: null,
    plantId: null,
    localUri: `${PHOTO_DIRECTORY}/${id}.jpg`,
    width: 1536,
    height: 2048,
    takenAt: getNoonTimestamp(takenDate),
    takenDate,
    caption: null,
    ...fields,
  };
}
