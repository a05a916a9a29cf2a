import { listPropagationPhotoUris } from '../../database/photoRepository';
import { deletePropagationRows } from '../../database/propagationRepository';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { deletePhotoFiles } from '../photoFiles';

/** A plant that was promoted from one of the propagations remains. */
export async function deletePropagations(
  context: AppContext,
  propagationIds: readonly string[],
): Promise<void> {
  const photoUris = await commitWrite(context, async (transaction) => {
    const localUris = await listPropagationPhotoUris(transaction, propagationIds);
    await deletePropagationRows(transaction, propagationIds);
    return localUris;
  });
  await deletePhotoFiles(context, photoUris);
}
