import { seedPhoto, seedPropagation } from '../dev/seeding/seedRecords';
import { addCalendarDays } from '../src/domain/calendarDate';
import type { Photo } from '../src/domain/photo';
import type { Propagation } from '../src/domain/propagation';
import { createTestContext } from './createTestContext';
import { renderApp } from './renderApp';
import { openPropagation } from './userActions';

/** On 20 April, opens the Detail of "Pothos", started on 1 April, with a photo on each given day. */
export async function openPhotoTimeline(photoDays: number[], fields: Partial<Propagation> = {}) {
  const context = await createTestContext({ now: '2027-04-20T12:00:00Z' });
  const { id: propagationId, startDate } = await seedPropagation(context, {
    nickname: 'Pothos',
    startDate: '2027-04-01',
    ...fields,
  });
  const photos: Photo[] = [];
  for (const day of photoDays) {
    const takenDate = addCalendarDays(startDate, day);
    photos.push(await seedPhoto(context, { propagationId, takenDate }));
  }
  await renderApp(context);
  await openPropagation('Pothos');
  return { context, propagationId, photos };
}
