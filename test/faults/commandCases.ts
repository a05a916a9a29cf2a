import { createBackup } from '../../src/commands/backup/createBackup';
import { exportCsv } from '../../src/commands/export/exportCsv';
import { exportPhotos } from '../../src/commands/export/exportPhotos';
import { addPhotos } from '../../src/commands/photos/addPhotos';
import { deletePhoto } from '../../src/commands/photos/deletePhoto';
import { editPhoto } from '../../src/commands/photos/editPhoto';
import { deletePlant } from '../../src/commands/plants/deletePlant';
import { promotePropagation } from '../../src/commands/plants/promotePropagation';
import { createPlant, editPlant } from '../../src/commands/plants/savePlant';
import { purchasePlan, restoreSubscription } from '../../src/commands/premium/subscription';
import { addWaterLog } from '../../src/commands/propagations/addWaterLog';
import { advanceStage } from '../../src/commands/propagations/advanceStage';
import {
  advanceStages,
  markPropagationsFailed,
  setLocations,
} from '../../src/commands/propagations/bulkChanges';
import {
  recordDueWaterChanges,
  recordWaterChanges,
} from '../../src/commands/propagations/bulkWaterChanges';
import { createPropagations } from '../../src/commands/propagations/createPropagations';
import { deleteDatedNote, saveDatedNote } from '../../src/commands/propagations/datedNotes';
import { deletePropagations } from '../../src/commands/propagations/deletePropagations';
import { editPropagation } from '../../src/commands/propagations/editPropagation';
import { markFailed, reopenPropagation } from '../../src/commands/propagations/markFailed';
import { movePropagation, removeMove } from '../../src/commands/propagations/methodChanges';
import { markTransferred, undoTransfer } from '../../src/commands/propagations/transfers';
import { undoStage } from '../../src/commands/propagations/undoStage';
import { deleteWaterLogs, recordWaterChange } from '../../src/commands/propagations/waterChanges';
import { deleteAllData } from '../../src/commands/settings/deleteAllData';
import { setDiagnosticsConsent } from '../../src/commands/settings/diagnosticsConsent';
import { setAppearance, setReminderTime } from '../../src/commands/settings/preferences';
import type { CollectionRecords } from '../../src/domain/collection';
import { DEFAULT_LIST_CRITERIA } from '../../src/domain/listCriteria';
import type { PickedPhoto } from '../../src/services/PhotoPicker';
import { buildCreateInput, buildEditInput } from '../commandInputs';
import type { TestContext } from '../createTestContext';
import { requireValue } from '../requireValue';

// Each case is one valid call of a command on the collection of `createSeededContext`.

type CommandCase = (context: TestContext, records: CollectionRecords) => Promise<unknown>;

const date = '2027-03-10';
const propagationId = 'active';
const propagationIds = ['active', 'moved'];
const failure = { failedDate: date, failureReason: 'rot' } as const;
const plantFields = { name: 'Big Monty', species: '', speciesKey: null };

export const COMMAND_CASES: Record<string, CommandCase> = {
  recordWaterChange: (context) => recordWaterChange(context, { propagationId }),
  recordWaterChanges: (context) => recordWaterChanges(context, propagationIds),
  recordDueWaterChanges: (context) => recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA),
  addWaterLog: (context) => addWaterLog(context, { propagationId, date }),
  deleteWaterLogs: (context, { waterLogs }) => deleteWaterLogs(context, waterLogs),
  advanceStage: (context) =>
    advanceStage(context, { propagationId, expectedStage: 'cutting', date }),
  advanceStages: (context) => advanceStages(context, { propagationIds, date }),
  undoStage: (context) =>
    undoStage(context, {
      propagationId: 'promoted',
      expectedStage: 'established',
      isPlantRemovalConfirmed: true,
    }),
  markFailed: (context) => markFailed(context, { propagationId, ...failure }),
  markPropagationsFailed: (context) =>
    markPropagationsFailed(context, { propagationIds, ...failure }),
  reopenPropagation: (context) => reopenPropagation(context, 'failed'),
  markTransferred: (context) => markTransferred(context, { propagationId, date, note: 'Sold' }),
  undoTransfer: (context) => undoTransfer(context, 'transferred'),
  movePropagation: (context) =>
    movePropagation(context, { propagationId: 'moved', toMethod: 'water', date }),
  removeMove: (context, { methodChanges }) =>
    removeMove(context, { methodChange: requireValue(methodChanges[0]) }),
  saveDatedNote: (context) =>
    saveDatedNote(context, { id: 'new', propagationId, date, text: 'Leaf' }),
  deleteDatedNote: (context) => deleteDatedNote(context, 'note'),
  setLocations: (context) => setLocations(context, { propagationIds, location: 'Hall' }),
  deletePropagations: (context) => deletePropagations(context, ['active', 'promoted']),
  editPhoto: (context) =>
    editPhoto(context, { photoId: 'active-photo', caption: 'Roots', takenDate: date }),
  deletePhoto: (context, { photos }) => deletePhoto(context, requireValue(photos[0])),
  promotePropagation: (context) => promotePropagation(context, 'established'),
  deletePlant: (context) => deletePlant(context, 'child'),
  setReminderTime: (context) => setReminderTime(context, { hour: 7, minute: 15 }),
  setAppearance: (context) => setAppearance(context, 'system'),
  setDiagnosticsConsent: (context) => setDiagnosticsConsent(context, true),
  purchasePlan: (context) => purchasePlan(context, 'monthly'),
  restoreSubscription: (context) => restoreSubscription(context),
  exportCsv: (context) => exportCsv(context),
  exportPhotos: (context) => exportPhotos(context, {}),
  createBackup: (context) => createBackup(context),
  deleteAllData: async (context) => {
    await deleteAllData(context, 'DELETE');
  },
};

/** Resolves with whether the command reported that it could not store `pickedPhoto`. */
type PhotoCommandCase = (
  context: TestContext,
  records: CollectionRecords,
  pickedPhoto: PickedPhoto | null,
) => Promise<boolean>;

/** These save everything else when their photo cannot be stored. */
export const PHOTO_COMMAND_CASES: Record<string, PhotoCommandCase> = {
  async createPropagations(context, _records, pickedPhoto) {
    const input = buildCreateInput({
      count: 2,
      startDate: '2027-03-01',
      lastWaterChange: date,
      pickedPhoto,
    });
    return (await createPropagations(context, input)).photoFailureMessage !== null;
  },
  async editPropagation(context, { propagations }, pickedPhoto) {
    const input = buildEditInput(requireValue(propagations[1]), { method: 'perlite', pickedPhoto });
    return (await editPropagation(context, input)).photoFailureMessage !== null;
  },
  async addPhotos(context, _records, pickedPhoto) {
    const photos = pickedPhoto ? [pickedPhoto] : [];
    return (await addPhotos(context, { propagationId, photos })).failureMessages.length > 0;
  },
  async createPlant(context, _records, pickedPhoto) {
    return (
      (await createPlant(context, { ...plantFields, pickedPhoto })).photoFailureMessage !== null
    );
  },
  async editPlant(context, _records, pickedPhoto) {
    return (
      (
        await editPlant(context, {
          ...plantFields,
          plantId: 'child',
          pickedPhoto: pickedPhoto ?? undefined,
        })
      ).photoFailureMessage !== null
    );
  },
};
