import { deletePhotoRow } from '../../database/photoRepository';
import type { Photo } from '../../domain/photo';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { deletePhotoFiles } from '../photoFiles';

export async function deletePhoto(context: AppContext, photo: Photo): Promise<void> {
  await commitWrite(context, (transaction) => deletePhotoRow(transaction, photo.id));
  await deletePhotoFiles(context, [photo.localUri]);
}
