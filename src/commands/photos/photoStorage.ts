import { getLocalDate } from '../../domain/localTime';
import { type Photo, PHOTO_DIRECTORY } from '../../domain/photo';
import { t } from '../../i18n/i18n';
import type { Clock } from '../../services/Clock';
import type { ImageFile, Images } from '../../services/Images';
import type { PickedPhoto } from '../../services/PhotoPicker';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { assertFreeSpace, BYTES_PER_MEGABYTE } from '../freeSpace';
import { deletePhotoFiles, deleteTemporaryFile, getPhotoPath } from '../photoFiles';
import { UserFacingError } from '../UserFacingError';

const RESIZE_OPTIONS = { maxEdgePixels: 2048, jpegQuality: 0.8 };
/** Enough for one resized photo and the database write that follows it. */
const REQUIRED_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;

type PhotoOwner = { propagationId: string } | { plantId: string };

function createPhotoIdentity(
  owner: PhotoOwner,
): Pick<Photo, 'id' | 'localUri' | 'propagationId' | 'plantId'> {
  const id = createId();
  const localUri = `${PHOTO_DIRECTORY}/${id}.jpg`;
  return { id, localUri, propagationId: null, plantId: null, ...owner };
}

/** A `capturedAt` in the future comes from a camera with a wrong clock, and counts as now. */
function getCaptureTime(
  clock: Clock,
  { capturedAt }: PickedPhoto,
): Pick<Photo, 'takenAt' | 'takenDate'> {
  const currentTime = clock.getCurrentTime();
  const time = capturedAt === null ? currentTime : Math.min(Date.parse(capturedAt), currentTime);
  return { takenAt: new Date(time).toISOString(), takenDate: getLocalDate(time, clock) };
}

async function resizePickedPhoto(images: Images, { path }: PickedPhoto): Promise<ImageFile> {
  try {
    return await images.resizeImage(path, RESIZE_OPTIONS);
  } catch {
    throw new UserFacingError('picked photo cannot be decoded', t('photos.errors.unreadable'));
  }
}

async function writePhotoFile(
  context: AppContext,
  sourcePath: string,
  localUri: string,
): Promise<void> {
  const { fileStorage } = context;
  await fileStorage.createDirectory(getPhotoPath(fileStorage, PHOTO_DIRECTORY));
  try {
    await fileStorage.copyFile(sourcePath, getPhotoPath(fileStorage, localUri));
  } catch (error) {
    // An interrupted copy leaves a partial file.
    await deletePhotoFiles(context, [localUri]);
    throw error;
  }
}

/**
 * Writes the resized file and returns its row. The caller inserts the row, or calls
 * `deletePhotoFiles`. The picked file remains, so that a refused form can be submitted again.
 */
export async function storePickedPhoto(
  context: AppContext,
  pickedPhoto: PickedPhoto,
  owner: PhotoOwner,
): Promise<Photo> {
  const identity = createPhotoIdentity(owner);
  const captureTime = getCaptureTime(context.clock, pickedPhoto);
  await assertFreeSpace(context.fileStorage, REQUIRED_BYTE_COUNT);
  const { path, width, height } = await resizePickedPhoto(context.images, pickedPhoto);
  try {
    await writePhotoFile(context, path, identity.localUri);
  } finally {
    await deleteTemporaryFile(context, path);
  }
  return { ...identity, ...captureTime, width, height, caption: null };
}

/** Like `storePickedPhoto`, for a stored photo. The copy outlives the original and its owner. */
export async function copyStoredPhoto(
  context: AppContext,
  photo: Photo,
  owner: PhotoOwner,
): Promise<Photo> {
  const copy = { ...photo, ...createPhotoIdentity(owner) };
  await assertFreeSpace(context.fileStorage, REQUIRED_BYTE_COUNT);
  await writePhotoFile(context, getPhotoPath(context.fileStorage, photo.localUri), copy.localUri);
  return copy;
}
