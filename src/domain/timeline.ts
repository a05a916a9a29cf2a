import type { CalendarDate } from './calendarDate';
import type { Timestamp } from './localTime';
import type { Photo } from './photo';
import type { FailureReason, Propagation, Stage } from './propagation';
import type { DatedNote, MethodChange, StageEvent, WaterLog } from './propagationEvents';
import { STAGE_DATE_FIELDS } from './stages';

/** A propagation and everything recorded about it. Each list is newest first. */
export interface PropagationHistory {
  propagation: Propagation;
  photos: readonly Photo[];
  stageEvents: readonly StageEvent[];
  waterLogs: readonly WaterLog[];
  methodChanges: readonly MethodChange[];
  notes: readonly DatedNote[];
}

type EntryContent =
  | { kind: 'stage'; stage: Stage }
  | { kind: 'photo'; photo: Photo }
  | { kind: 'water'; waterLog: WaterLog }
  | { kind: 'move'; methodChange: MethodChange; isLatest: boolean }
  | { kind: 'note'; note: DatedNote }
  | { kind: 'failure'; reason: FailureReason | null }
  | { kind: 'transfer'; text: string | null };

export type TimelineEntry = EntryContent & { id: string; date: CalendarDate };

/** Every entry other than a photo. */
export type TimelineEvent = Exclude<TimelineEntry, { kind: 'photo' }>;

type RecordedEntry = TimelineEntry & { at: Timestamp };

function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

function createEntry(
  { id, date, at }: { id: string; date: CalendarDate; at: Timestamp },
  content: EntryContent,
): RecordedEntry {
  return { id, date, at, ...content };
}

function listStageEntries({ propagation, stageEvents }: PropagationHistory): RecordedEntry[] {
  return stageEvents.flatMap(({ id, at, toStage }) => {
    const date = propagation[STAGE_DATE_FIELDS[toStage]];
    return date ? [createEntry({ id, date, at }, { kind: 'stage', stage: toStage })] : [];
  });
}

/** The entries that have a timestamp, the latest first. */
function listRecordedEntries(history: PropagationHistory): TimelineEntry[] {
  const { photos, notes, waterLogs, methodChanges } = history;
  return [
    ...photos.map((photo) =>
      createEntry(
        { id: photo.id, date: photo.takenDate, at: photo.takenAt },
        { kind: 'photo', photo },
      ),
    ),
    ...notes.map((note) => createEntry(note, { kind: 'note', note })),
    ...listStageEntries(history),
    ...waterLogs.map((waterLog) => createEntry(waterLog, { kind: 'water', waterLog })),
    ...methodChanges.map((methodChange, index) =>
      createEntry(methodChange, { kind: 'move', methodChange, isLatest: index === 0 }),
    ),
  ].sort((first, second) => compareDescending(first.at, second.at));
}

function listEndingEntries(propagation: Propagation): TimelineEntry[] {
  const { transferredDate, transferNote, failedDate, failureReason } = propagation;
  const entries: (TimelineEntry | null)[] = [
    transferredDate && {
      kind: 'transfer',
      id: 'transfer',
      date: transferredDate,
      text: transferNote,
    },
    failedDate && { kind: 'failure', id: 'failure', date: failedDate, reason: failureReason },
  ];
  return entries.filter((entry) => entry !== null);
}

function createStartEntry({ startDate }: Propagation): TimelineEntry {
  return { kind: 'stage', id: 'start', date: startDate, stage: 'cutting' };
}

/** Newest first. The sort is stable, so within a day an ending comes first and the start last. */
export function buildTimeline(history: PropagationHistory): TimelineEntry[] {
  return [
    ...listEndingEntries(history.propagation),
    ...listRecordedEntries(history),
    createStartEntry(history.propagation),
  ].sort((first, second) => compareDescending(first.date, second.date));
}
