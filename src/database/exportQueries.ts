import type { CalendarDate } from '../domain/calendarDate';
import type { Propagation } from '../domain/propagation';
import { PROPAGATION_COLUMNS } from './propagationRepository';
import type { SqlExecutor } from './SqlExecutor';

export interface ExportedPropagation extends Propagation {
  /** The number of water logs. */
  waterChanges: number;
}

export interface ExportedPhoto {
  localUri: string;
  takenDate: CalendarDate;
  /** The nickname of its propagation, or the name of its plant. */
  ownerName: string;
  /** Null for the photo of a plant. */
  jarNumber: number | null;
}

export function listExportedPropagations(executor: SqlExecutor): Promise<ExportedPropagation[]> {
  return executor.selectRows(`
    SELECT ${PROPAGATION_COLUMNS},
      (SELECT count(*) FROM waterLogs WHERE propagationId = propagations.id) AS waterChanges
    FROM propagations ORDER BY jarNumber`);
}

/** Oldest first. */
export function listExportedPhotos(executor: SqlExecutor): Promise<ExportedPhoto[]> {
  return executor.selectRows(`
    SELECT localUri, takenDate, jarNumber, coalesce(nickname, plants.name) AS ownerName
    FROM photos
    LEFT JOIN propagations ON propagations.id = photos.propagationId
    LEFT JOIN plants ON plants.id = photos.plantId
    ORDER BY takenDate, takenAt, photos.rowid`);
}

export async function hasAnyPhoto(executor: SqlExecutor): Promise<boolean> {
  return (await executor.selectCount('SELECT max(rowid) AS count FROM photos')) > 0;
}
