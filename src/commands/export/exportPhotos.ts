import { listExportedPhotos } from '../../database/exportQueries';
import type { ArchiveOptions } from '../../services/Archiver';
import type { AppContext } from '../AppContext';
import { getCurrentDate } from '../currentTime';
import { assertPremium } from '../premium/entitlement';
import { type ArchiveResult, shareArchive } from '../shareArchive';
import { buildPhotoEntries } from './photoEntries';

/** Offers a ZIP of every photo in the share sheet. */
export async function exportPhotos(
  context: AppContext,
  options: ArchiveOptions,
): Promise<ArchiveResult> {
  await assertPremium(context);
  const archiveName = `rootkin-photos-${getCurrentDate(context.clock)}`;
  const photos = buildPhotoEntries(await listExportedPhotos(context.database), archiveName);
  return shareArchive(
    context,
    { directoryName: 'photos', fileName: `${archiveName}.zip`, photos },
    options,
  );
}
