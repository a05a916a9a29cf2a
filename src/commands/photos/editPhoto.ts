import * as z from 'zod';
import { findPhoto, updatePhoto } from '../../database/photoRepository';
import { changeTakenDate } from '../../domain/photo';
import { TEXT_LIMITS } from '../../domain/text';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import {
  calendarDateSchema,
  convertEmptyToNull,
  createTextSchema,
  parseInput,
} from '../inputSchemas';
import { assertNotInFuture } from '../propagations/dateAssertions';
import { UserFacingError } from '../UserFacingError';

export const photoFieldsSchema = z.object({
  caption: createTextSchema(TEXT_LIMITS.caption),
  takenDate: calendarDateSchema,
});

/** `takenDate` can be before the start date, for a photo of the stem before it was cut. */
export async function editPhoto(
  context: AppContext,
  { photoId, ...fields }: z.input<typeof photoFieldsSchema> & { photoId: string },
): Promise<void> {
  const { caption, takenDate } = parseInput(photoFieldsSchema, fields);
  await commitWrite(context, async (transaction) => {
    const photo = await findPhoto(transaction, photoId);
    if (!photo) {
      throw new UserFacingError(`photo ${photoId} does not exist`, t('photos.errors.deleted'));
    }
    // An unchanged date can be in the future after travel to an earlier time zone.
    if (takenDate !== photo.takenDate) {
      assertNotInFuture(context, 'takenDate', takenDate);
    }
    await updatePhoto(transaction, {
      ...changeTakenDate(photo, takenDate, context.clock.getCurrentTime()),
      caption: convertEmptyToNull(caption),
    });
  });
}
