import { getCurrentDate } from '../../src/commands/currentTime';
import { addCalendarDays } from '../../src/domain/calendarDate';
import { MAX_PHOTOS_PER_PROPAGATION } from '../../src/domain/photo';
import { type SeedContext, seedPhoto, seedPropagation } from '../seeding/seedRecords';
import { renderSamplePicture, SAMPLE_PICTURE_SIZE } from './sample/renderSamplePicture';

/** One propagation at the photo limit. It has a photo a day, the first from before its start date. */
export async function seedFullTimeline(context: SeedContext): Promise<void> {
  const firstDate = addCalendarDays(getCurrentDate(context.clock), -MAX_PHOTOS_PER_PROPAGATION);
  const { id: propagationId } = await seedPropagation(context, {
    nickname: 'Daily pothos',
    method: 'leca',
    startDate: addCalendarDays(firstDate, 1),
    rootDate: addCalendarDays(firstDate, 20),
  });
  const bytes = await renderSamplePicture({
    method: 'leca',
    stage: 'rooting',
    rootScale: 1,
    backdropIndex: 0,
  });
  for (let index = 0; index < MAX_PHOTOS_PER_PROPAGATION; index += 1) {
    const takenDate = addCalendarDays(firstDate, index);
    await seedPhoto(context, { ...SAMPLE_PICTURE_SIZE, propagationId, takenDate }, bytes);
  }
}
