import * as z from 'zod';
import { RECORD_TABLES, type RecordTable, type RecordTypes } from '../../domain/collection';
import { FAILURE_REASONS, METHODS, OUTCOMES, STAGES } from '../../domain/propagation';
import { APPEARANCES } from '../../domain/settings';
import { calendarDateSchema as date } from '../inputSchemas';

// docs/data.md describes this format. These schemas check types; the database checks the invariants.

export const BACKUP_FORMAT = 'rootkin-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';
export const RECORD_DIRECTORY = 'records';
export const RECORDS_PER_FILE = 1000;

export function getRecordFileName(table: RecordTable, fileIndex: number): string {
  return `${RECORD_DIRECTORY}/${table}-${fileIndex + 1}.json`;
}

/** The part of the manifest that every version has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

const id = z.string().regex(/^[\w-]{1,64}$/);
const timestamp = z.iso.datetime();
const optionalText = z.string().nullable();
const event = { id, propagationId: id, at: timestamp };

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestamp,
  recordCounts: z.record(z.enum(RECORD_TABLES), z.int().min(0)),
  lastJarNumber: z.int32().min(0),
  preferences: z.object({
    reminderHour: z.int().min(0).max(23),
    reminderMinute: z.int().min(0).max(59),
    appearance: z.enum(APPEARANCES),
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const RECORD_SCHEMAS: { [Table in RecordTable]: z.ZodType<RecordTypes[Table]> } = {
  plants: z.object({
    id,
    name: z.string(),
    species: optionalText,
    speciesKey: z.int().nullable(),
    photoId: id.nullable(),
    originPropagationId: id.nullable(),
    createdAt: timestamp,
  }),
  propagations: z.object({
    id,
    jarNumber: z.int32(),
    nickname: z.string(),
    species: z.string(),
    speciesKey: z.int().nullable(),
    method: z.enum(METHODS),
    stage: z.enum(STAGES),
    outcome: z.enum(OUTCOMES),
    parentPlantId: id.nullable(),
    startDate: date,
    rootDate: date.nullable(),
    pottedDate: date.nullable(),
    establishedDate: date.nullable(),
    failedDate: date.nullable(),
    failureReason: z.enum(FAILURE_REASONS).nullable(),
    transferredDate: date.nullable(),
    transferNote: optionalText,
    waterIntervalDays: z.int().min(1).max(30).nullable(),
    lastWaterChange: date.nullable(),
    nextWaterDue: date.nullable(),
    location: optionalText,
    notes: optionalText,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  photos: z.object({
    id,
    propagationId: id.nullable(),
    plantId: id.nullable(),
    localUri: z.string(),
    width: z.int(),
    height: z.int(),
    takenAt: timestamp,
    takenDate: date,
    caption: optionalText,
  }),
  stageEvents: z.object({ ...event, fromStage: z.enum(STAGES), toStage: z.enum(STAGES) }),
  waterLogs: z.object({ ...event, date }),
  methodChanges: z.object({
    ...event,
    date,
    fromMethod: z.enum(METHODS),
    toMethod: z.enum(METHODS),
  }),
  datedNotes: z.object({ ...event, date, text: z.string() }),
};
