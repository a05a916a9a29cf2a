import type { WaterLog } from '../domain/propagationEvents';
import type { PropagationHistory } from '../domain/timeline';
import { listDatedNotes } from './datedNoteRepository';
import { listMethodChanges } from './methodChangeRepository';
import { listPropagationPhotos } from './photoRepository';
import { findPropagation } from './propagationRepository';
import type { SqlExecutor } from './SqlExecutor';
import { listStageEvents } from './stageEventRepository';

function listWaterLogs(executor: SqlExecutor, propagationId: string): Promise<WaterLog[]> {
  return executor.selectRows('SELECT * FROM waterLogs WHERE propagationId = ? ORDER BY date DESC', [
    propagationId,
  ]);
}

/** Returns null when the propagation does not exist. */
export async function findPropagationHistory(
  executor: SqlExecutor,
  propagationId: string,
): Promise<PropagationHistory | null> {
  // The statements are queued together, so no write can run between them.
  const [propagation, photos, stageEvents, waterLogs, methodChanges, notes] = await Promise.all([
    findPropagation(executor, propagationId),
    listPropagationPhotos(executor, propagationId),
    listStageEvents(executor, propagationId),
    listWaterLogs(executor, propagationId),
    listMethodChanges(executor, propagationId),
    listDatedNotes(executor, propagationId),
  ]);
  return propagation && { propagation, photos, stageEvents, waterLogs, methodChanges, notes };
}
