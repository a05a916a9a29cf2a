import type { Timestamp } from './localTime';
import type { Photo } from './photo';
import type { Plant } from './plant';
import type { Propagation } from './propagation';
import type { DatedNote, MethodChange, StageEvent, WaterLog } from './propagationEvents';
import type { Settings } from './settings';

export const RECORD_TABLES = [
  'plants',
  'propagations',
  'photos',
  'stageEvents',
  'waterLogs',
  'methodChanges',
  'datedNotes',
] as const;

export type RecordTable = (typeof RECORD_TABLES)[number];

export interface RecordTypes {
  plants: Plant;
  propagations: Propagation;
  photos: Photo;
  stageEvents: StageEvent;
  waterLogs: WaterLog;
  methodChanges: MethodChange;
  datedNotes: DatedNote;
}

export type CollectionRecords = { [Table in RecordTable]: RecordTypes[Table][] };

/** Everything that a backup holds. The entitlement and the diagnostics consent are not part of it. */
export interface Collection {
  records: CollectionRecords;
  lastJarNumber: number;
  preferences: Pick<Settings, 'reminderHour' | 'reminderMinute' | 'appearance'>;
}

export interface CollectionSummary {
  propagationCount: number;
  plantCount: number;
  photoCount: number;
}

/** Data that was replaced, and is kept until the user discards it. */
export interface RestorePoint extends CollectionSummary {
  id: string;
  /** `restore` and `undo` name what replaced it. `unreadable` is a database file that did not open. */
  kind: 'restore' | 'undo' | 'unreadable';
  createdAt: Timestamp;
}

export function summarizeRecords({
  propagations,
  plants,
  photos,
}: CollectionRecords): CollectionSummary {
  return {
    propagationCount: propagations.length,
    plantCount: plants.length,
    photoCount: photos.length,
  };
}

export function isCollectionEmpty({ propagationCount, plantCount }: CollectionSummary): boolean {
  return propagationCount === 0 && plantCount === 0;
}

export async function loadRecords(
  loadTable: <Table extends RecordTable>(table: Table) => Promise<RecordTypes[Table][]>,
): Promise<CollectionRecords> {
  return {
    plants: await loadTable('plants'),
    propagations: await loadTable('propagations'),
    photos: await loadTable('photos'),
    stageEvents: await loadTable('stageEvents'),
    waterLogs: await loadTable('waterLogs'),
    methodChanges: await loadTable('methodChanges'),
    datedNotes: await loadTable('datedNotes'),
  };
}

/** Whether any plant is its own ancestor. Visits each plant once. */
export function hasParentCycle({
  plants,
  propagations,
}: Pick<CollectionRecords, 'plants' | 'propagations'>): boolean {
  const parentIdByPropagationId = new Map(
    propagations.map(({ id, parentPlantId }) => [id, parentPlantId]),
  );
  const parentIdByPlantId = new Map(
    plants.map(({ id, originPropagationId }) => [
      id,
      originPropagationId && parentIdByPropagationId.get(originPropagationId),
    ]),
  );
  const visitedIds = new Set<string>();

  return plants.some((plant) => {
    const pathIds = new Set<string>();
    let plantId: string | null | undefined = plant.id;
    while (plantId && !visitedIds.has(plantId)) {
      visitedIds.add(plantId);
      pathIds.add(plantId);
      plantId = parentIdByPlantId.get(plantId);
    }
    return Boolean(plantId && pathIds.has(plantId));
  });
}
