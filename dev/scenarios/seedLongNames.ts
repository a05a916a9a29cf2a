import { getCurrentDate } from '../../src/commands/currentTime';
import { addCalendarDays } from '../../src/domain/calendarDate';
import { type SeedContext, seedPlant, seedPropagations } from '../seeding/seedRecords';

const LONGEST_NAME = 'Grandmother’s variegated pothos from the north kitchen shelf';
const LONGEST_SPECIES =
  'Philodendron hederaceum var. oxycardium ‘Extraordinarily Variegated Silver Stripe’ × Philodendron erubescens ‘Princess’';

export async function seedLongNames(context: SeedContext): Promise<void> {
  const today = getCurrentDate(context.clock);
  const plant = await seedPlant(context, { name: LONGEST_NAME, species: LONGEST_SPECIES });
  const fields = {
    nickname: LONGEST_NAME,
    species: LONGEST_SPECIES,
    location: LONGEST_NAME,
    notes: `${LONGEST_SPECIES}\n${LONGEST_SPECIES}`,
    parentPlantId: plant.id,
    startDate: addCalendarDays(today, -400),
    rootDate: addCalendarDays(today, -280),
  };
  await seedPropagations(context, [
    fields,
    { ...fields, method: 'air_layering', establishedDate: today },
    { ...fields, method: 'air_layering', establishedDate: today, transferredDate: today },
    { ...fields, method: 'air_layering', failedDate: today, failureReason: 'no_growth' },
  ]);
}
