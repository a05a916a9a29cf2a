import { listPropagationPhotos } from '../../database/photoRepository';
import { deletePropagationRow } from '../../database/propagationRepository';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { deletePhotoFiles } from '../photoFiles';

/** A plant that was promoted from one of the propagations remains. */
export async function deletePropagations(
  context: AppContext,
  propagationIds: readonly string[],
): Promise<void> {
  const photoUris: string[] = [];
  await commitWrite(context, async (transaction) => {
    for (const propagationId of propagationIds) {
      const photos = await listPropagationPhotos(transaction, propagationId);
      photoUris.push(...photos.map((photo) => photo.localUri));
      await deletePropagationRow(transaction, propagationId);
    }
  });
  await deletePhotoFiles(context, photoUris);
}
