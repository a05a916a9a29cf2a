import { createId } from '../../../src/commands/createId';
import { getCurrentDate } from '../../../src/commands/currentTime';
import { insertDatedNotes } from '../../../src/database/datedNoteRepository';
import { insertMethodChanges } from '../../../src/database/methodChangeRepository';
import { updateRow } from '../../../src/database/rowStatements';
import type { SqlExecutor } from '../../../src/database/SqlExecutor';
import { insertWaterLogs } from '../../../src/database/waterLogRepository';
import { addCalendarDays, type CalendarDate } from '../../../src/domain/calendarDate';
import type { Plant } from '../../../src/domain/plant';
import { type Propagation, STAGES } from '../../../src/domain/propagation';
import type { WaterLog } from '../../../src/domain/propagationEvents';
import { WATER_INTERVAL_DAYS } from '../../../src/domain/waterSchedule';
import { findSpeciesByName } from '../../../src/species/speciesCatalog';
import { getNoonTimestamp } from '../../seeding/builders';
import {
  type SeedContext,
  seedPhoto,
  seedPlant,
  seedPropagations,
} from '../../seeding/seedRecords';
import { renderSamplePicture, SAMPLE_PICTURE_SIZE, type SampleScene } from './renderSamplePicture';
import { SAMPLE_PLANTS, SAMPLE_PROPAGATIONS, type SamplePropagation } from './sampleRecords';

const PLANT_AGE_IN_DAYS = 200;
const INITIAL_ROOT_SCALE = 0.4;
const ROOT_SCALE_PER_DAY = 0.12;
const POTTED_PLANT = { method: 'soil', stage: 'established', rootScale: 1 } as const;

function listWaterChangeDays(sample: SamplePropagation): number[] {
  if (sample.waterChangeDays || sample.method !== 'water') {
    return sample.waterChangeDays ?? [];
  }
  const intervalDays = sample.waterIntervalDays ?? WATER_INTERVAL_DAYS.default;
  const endDay = sample.pottedDay ?? sample.failedDay ?? sample.daysSinceStart;
  const changeCount = Math.floor((endDay - 1) / intervalDays);
  return Array.from({ length: changeCount }, (_, index) => (index + 1) * intervalDays);
}

function buildPropagationFields(
  sample: SamplePropagation,
  plants: readonly Plant[],
  today: CalendarDate,
): Partial<Propagation> {
  const { nickname, species, method, waterIntervalDays = WATER_INTERVAL_DAYS.default } = sample;
  const startDate = addCalendarDays(today, -sample.daysSinceStart);
  function getDate(day: number | undefined): CalendarDate | null {
    return day === undefined ? null : addCalendarDays(startDate, day);
  }
  return {
    nickname,
    species,
    speciesKey: findSpeciesByName(species)?.id ?? null,
    method,
    parentPlantId: plants.find(({ name }) => name === sample.parentName)?.id ?? null,
    startDate,
    rootDate: getDate(sample.rootDay),
    pottedDate: getDate(sample.pottedDay),
    establishedDate: getDate(sample.establishedDay),
    failedDate: getDate(sample.failedDay),
    failureReason: sample.failureReason ?? null,
    transferredDate: getDate(sample.transferredDay),
    transferNote: sample.transferNote ?? null,
    waterIntervalDays: method === 'water' ? waterIntervalDays : null,
    lastWaterChange: getDate(listWaterChangeDays(sample).at(-1)),
    location: sample.location ?? null,
    notes: sample.notes ?? null,
  };
}

async function insertEvents(
  transaction: SqlExecutor,
  sample: SamplePropagation,
  { id: propagationId, startDate, method: toMethod }: Propagation,
): Promise<void> {
  function buildEvent(day: number): WaterLog {
    const date = addCalendarDays(startDate, day);
    return { id: createId(), propagationId, date, at: getNoonTimestamp(date) };
  }
  // seedPropagations has written the latest water log.
  await insertWaterLogs(transaction, listWaterChangeDays(sample).slice(0, -1).map(buildEvent));
  if (sample.methodChange) {
    const { day, fromMethod } = sample.methodChange;
    await insertMethodChanges(transaction, [{ ...buildEvent(day), fromMethod, toMethod }]);
  }
  if (sample.datedNote) {
    const { day, text } = sample.datedNote;
    await insertDatedNotes(transaction, [{ ...buildEvent(day), text }]);
  }
}

function buildScene(sample: SamplePropagation, day: number, backdropIndex: number): SampleScene {
  const { methodChange, rootDay = Infinity, pottedDay, establishedDay } = sample;
  const stageDays = [0, rootDay, pottedDay, establishedDay];
  const grownRootScale = INITIAL_ROOT_SCALE + (day - rootDay) * ROOT_SCALE_PER_DAY;
  return {
    method: methodChange && day < methodChange.day ? methodChange.fromMethod : sample.method,
    stage: STAGES.findLast((_, index) => day >= (stageDays[index] ?? Infinity)) ?? 'cutting',
    rootScale: day < rootDay ? 0 : Math.min(1, grownRootScale),
    backdropIndex,
  };
}

async function seedTimelinePhotos(
  context: SeedContext,
  sample: SamplePropagation,
  { id: propagationId, startDate, jarNumber }: Propagation,
): Promise<void> {
  for (const [index, { day, caption = null }] of (sample.photos ?? []).entries()) {
    await seedPhoto(
      context,
      {
        ...SAMPLE_PICTURE_SIZE,
        propagationId,
        takenDate: addCalendarDays(startDate, day),
        caption,
      },
      await renderSamplePicture(buildScene(sample, day, jarNumber + index)),
    );
  }
}

async function seedPlants(context: SeedContext, today: CalendarDate): Promise<Plant[]> {
  const takenDate = addCalendarDays(today, -PLANT_AGE_IN_DAYS);
  const plants: Plant[] = [];
  for (const [backdropIndex, { name, species, hasPhoto }] of SAMPLE_PLANTS.entries()) {
    const speciesKey = findSpeciesByName(species)?.id ?? null;
    const createdAt = getNoonTimestamp(takenDate);
    const plant = await seedPlant(context, { name, species, speciesKey, createdAt });
    if (hasPhoto) {
      await seedPhoto(
        context,
        { ...SAMPLE_PICTURE_SIZE, plantId: plant.id, takenDate },
        await renderSamplePicture({ ...POTTED_PLANT, backdropIndex }),
      );
    }
    plants.push(plant);
  }
  return plants;
}

/** Ten months of propagation, dated relative to today. */
export async function seedSampleScenario(context: SeedContext): Promise<void> {
  const today = getCurrentDate(context.clock);
  const plants = await seedPlants(context, today);
  const propagations = await seedPropagations(
    context,
    SAMPLE_PROPAGATIONS.map((sample) => buildPropagationFields(sample, plants, today)),
  );
  const records = SAMPLE_PROPAGATIONS.map((sample, index) => ({
    sample,
    propagation: propagations[index] as Propagation,
  }));

  await context.database.runTransaction(async (transaction) => {
    for (const { sample, propagation } of records) {
      await insertEvents(transaction, sample, propagation);
      const promotedPlant = plants.find(({ name }) => name === propagation.nickname);
      if (promotedPlant) {
        const origin = { id: promotedPlant.id, originPropagationId: propagation.id };
        await updateRow(transaction, 'plants', origin);
      }
    }
  });
  for (const { sample, propagation } of records) {
    await seedTimelinePhotos(context, sample, propagation);
  }
}
