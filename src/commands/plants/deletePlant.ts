import { deletePlantPhotoRows, deletePlantRow } from '../../database/plantRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { deletePhotoFiles } from '../photoFiles';

/** Returns the photo URIs to pass to `deletePhotoFiles` after the commit. */
export async function applyPlantDeletion(
  transaction: SqlExecutor,
  plantId: string,
): Promise<string[]> {
  const photoUris = await deletePlantPhotoRows(transaction, plantId);
  await deletePlantRow(transaction, plantId);
  return photoUris;
}

/** Unlinks the plant's propagations. The propagation that it was promoted from is unchanged. */
export async function deletePlant(context: AppContext, plantId: string): Promise<void> {
  const photoUris = await commitWrite(context, (transaction) =>
    applyPlantDeletion(transaction, plantId),
  );
  await deletePhotoFiles(context, photoUris);
}
