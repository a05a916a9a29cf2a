import type { AppContext } from '../../src/commands/AppContext';
import { createId } from '../../src/commands/createId';
import { getCurrentDate } from '../../src/commands/currentTime';
import { insertPhotos } from '../../src/database/photoRepository';
import { insertPlants } from '../../src/database/plantRepository';
import { updateRow } from '../../src/database/rowStatements';
import { insertWaterLogs } from '../../src/database/waterLogRepository';
import { addCalendarDays, type CalendarDate } from '../../src/domain/calendarDate';
import type { Plant } from '../../src/domain/plant';
import { FAILURE_REASONS, METHODS, type Propagation } from '../../src/domain/propagation';
import { buildPhoto, buildPlant, getNoonTimestamp } from './builders';
import { seedPropagations } from './seedRecords';

const SPECIES = [
  ['Pothos', 'Epipremnum aureum'],
  ['Monstera', 'Monstera deliciosa'],
  ['Wax plant', 'Hoya carnosa'],
  ['Basil', 'Ocimum basilicum'],
  ['Rubber plant', 'Ficus elastica'],
  ['Satin pothos', 'Scindapsus pictus'],
  ['Rosemary', 'Salvia rosmarinus'],
] as const;
const LOCATIONS = ['Kitchen window', 'Bathroom shelf', 'Grow tent', null];
const PROPAGATIONS_PER_PLANT = 20;
/** How many of a plant's propagations become plants, which sets the shape of the family tree. */
const PROMOTIONS_PER_PLANT = 3;
const HISTORY_DAY_COUNT = 10;

export interface CollectionShape {
  propagationCount: number;
  /** Gives each propagation 10 photo rows, without files. */
  hasPhotoRows?: boolean;
  /** Every propagation is overdue, has the same parent, and has its own species and location. */
  isSkewed?: boolean;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Of every ten: three unrooted, two rooted, one potted, three established and one failed. */
function buildProgressFields(index: number, startDate: CalendarDate): Partial<Propagation> {
  const rootDate = addCalendarDays(startDate, 6 + (index % 11));
  const establishedDate = addCalendarDays(startDate, 20);
  return getCyclicItem<Partial<Propagation>>(
    [
      {},
      { rootDate, establishedDate },
      { rootDate },
      { failedDate: rootDate, failureReason: getCyclicItem(FAILURE_REASONS, index % 7) },
      {},
      { rootDate, establishedDate },
      { rootDate },
      { rootDate, pottedDate: establishedDate },
      {},
      { rootDate, establishedDate },
    ],
    index,
  );
}

function buildTypicalFields(
  index: number,
  today: CalendarDate,
  plants: Plant[],
): Partial<Propagation> {
  const [commonName, species] = getCyclicItem(SPECIES, index);
  const startDate = addCalendarDays(today, -(21 + ((index * 37) % 340)));
  return {
    nickname: `${commonName} ${Math.floor(index / SPECIES.length) + 1}`,
    species,
    method: index % 4 === 0 ? 'water' : getCyclicItem(METHODS, index % 13),
    parentPlantId: plants[Math.floor(index / PROPAGATIONS_PER_PLANT)]?.id ?? null,
    location: getCyclicItem(LOCATIONS, index % 9),
    startDate,
    lastWaterChange: addCalendarDays(today, (index % 9) - 9),
    ...buildProgressFields(index, startDate),
  };
}

function buildSkewedFields(
  index: number,
  today: CalendarDate,
  plants: Plant[],
): Partial<Propagation> {
  const [, species] = getCyclicItem(SPECIES, index);
  const { nickname, startDate, rootDate } = buildTypicalFields(index, today, plants);
  return {
    nickname,
    species: `${species} clone ${index + 1}`,
    method: 'water',
    parentPlantId: plants[0]?.id ?? null,
    location: `Shelf ${index + 1}`,
    startDate,
    rootDate,
    lastWaterChange: addCalendarDays(today, -9),
  };
}

function listHistoryDates({ startDate }: Propagation): CalendarDate[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, day) => addCalendarDays(startDate, day));
}

/** A deterministic collection of any size in one family tree, with 10 water logs per propagation. */
export async function seedGeneratedCollection(
  context: AppContext,
  { propagationCount, hasPhotoRows = false, isSkewed = false }: CollectionShape,
): Promise<void> {
  const today = getCurrentDate(context.clock);
  const plants = Array.from(
    { length: Math.ceil(propagationCount / PROPAGATIONS_PER_PLANT) },
    (_, index) => {
      const [commonName, species] = getCyclicItem(SPECIES, index);
      return buildPlant({ name: `Big ${commonName.toLowerCase()} ${index + 1}`, species });
    },
  );
  await context.database.runTransaction((transaction) => insertPlants(transaction, plants));
  const buildFields = isSkewed ? buildSkewedFields : buildTypicalFields;
  const propagations = await seedPropagations(
    context,
    Array.from({ length: propagationCount }, (_, index) => buildFields(index, today, plants)),
  );

  // seedPropagations has written the latest water log of each.
  const waterLogs = propagations.flatMap((propagation) =>
    listHistoryDates(propagation)
      .slice(1)
      .map((date) => ({
        id: createId(),
        propagationId: propagation.id,
        date,
        at: getNoonTimestamp(date),
      })),
  );
  const photos = (hasPhotoRows ? propagations : []).flatMap((propagation) =>
    listHistoryDates(propagation).map((takenDate) =>
      buildPhoto({ propagationId: propagation.id, takenDate }),
    ),
  );
  const origins = plants.flatMap((plant) =>
    propagations
      .filter(({ parentPlantId, stage }) => parentPlantId === plant.id && stage === 'established')
      .slice(0, PROMOTIONS_PER_PLANT),
  );

  await context.database.runTransaction(async (transaction) => {
    await insertWaterLogs(transaction, waterLogs);
    await insertPhotos(transaction, photos);
    for (const [index, { id }] of plants.slice(1).entries()) {
      await updateRow(transaction, 'plants', {
        id,
        originPropagationId: origins[index]?.id ?? null,
      });
    }
  });
}
