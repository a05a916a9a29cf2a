import { waitForDeviceSync } from '../../src/commands/device-sync/syncDeviceState';
import { runForegroundTasks, runLaunchTasks } from '../../src/commands/lifecycle';
import { addPhotos } from '../../src/commands/photos/addPhotos';
import { deletePhoto } from '../../src/commands/photos/deletePhoto';
import { deletePlant } from '../../src/commands/plants/deletePlant';
import { promotePropagation } from '../../src/commands/plants/promotePropagation';
import { createPlant } from '../../src/commands/plants/savePlant';
import { refreshEntitlement } from '../../src/commands/premium/entitlement';
import { advanceStage } from '../../src/commands/propagations/advanceStage';
import { advanceStages, setLocations } from '../../src/commands/propagations/bulkChanges';
import {
  recordDueWaterChanges,
  recordWaterChanges,
} from '../../src/commands/propagations/bulkWaterChanges';
import { createPropagations } from '../../src/commands/propagations/createPropagations';
import { saveDatedNote } from '../../src/commands/propagations/datedNotes';
import { deletePropagations } from '../../src/commands/propagations/deletePropagations';
import { editPropagation } from '../../src/commands/propagations/editPropagation';
import { markFailed, reopenPropagation } from '../../src/commands/propagations/markFailed';
import { movePropagation, removeMove } from '../../src/commands/propagations/methodChanges';
import { markTransferred, undoTransfer } from '../../src/commands/propagations/transfers';
import { undoStage } from '../../src/commands/propagations/undoStage';
import { deleteWaterLogs, recordWaterChange } from '../../src/commands/propagations/waterChanges';
import { setReminderTime } from '../../src/commands/settings/preferences';
import type { CalendarDate } from '../../src/domain/calendarDate';
import type { CollectionRecords } from '../../src/domain/collection';
import { DEFAULT_LIST_CRITERIA } from '../../src/domain/listCriteria';
import type { Method, Propagation } from '../../src/domain/propagation';
import { buildCreateInput, buildEditInput } from '../commandInputs';
import type { TestContext } from '../createTestContext';

const MILLISECONDS_PER_HOUR = 3_600_000;

interface ActionInput {
  context: TestContext;
  records: CollectionRecords;
  /** A random number from 0 to 29, which selects records and other values. */
  seed: number;
  /** Within a few days of today, and sometimes in the future. */
  date: CalendarDate;
  method: Method;
  timeZone: string;
}

type Action = (input: ActionInput) => Promise<unknown> | undefined;

function selectItem<Item>(items: readonly Item[], seed: number) {
  return items[seed % items.length];
}

function selectPropagationIds({ records, seed }: ActionInput) {
  return records.propagations.filter((_, index) => (index + seed) % 3 > 0).map(({ id }) => id);
}

function selectFormFields({ context, records, seed, date, method }: ActionInput) {
  return {
    method,
    startDate: date,
    waterIntervalDays: 1 + (seed % 5),
    parentPlantId: selectItem(records.plants, seed)?.id ?? null,
    pickedPhoto: seed % 4 === 0 ? context.photoPicker.createPickedPhoto() : null,
  };
}

/** The action does nothing while the collection is empty. */
function createPropagationAction(
  run: (input: ActionInput, propagation: Propagation) => Promise<unknown>,
): Action {
  return (input) => {
    const propagation = selectItem(input.records.propagations, input.seed);
    return propagation && run(input, propagation);
  };
}

const PROPAGATION_ACTIONS = {
  edit: createPropagationAction((input, propagation) =>
    editPropagation(input.context, buildEditInput(propagation, selectFormFields(input))),
  ),
  changeWater: createPropagationAction(({ context, date }, { id }) =>
    recordWaterChange(context, { propagationId: id, date }),
  ),
  advanceStage: createPropagationAction(({ context, date }, { id, stage }) =>
    advanceStage(context, { propagationId: id, expectedStage: stage, date }),
  ),
  undoStage: createPropagationAction(({ context }, { id, stage }) =>
    undoStage(context, { propagationId: id, expectedStage: stage, isPlantRemovalConfirmed: true }),
  ),
  markFailed: createPropagationAction(({ context, date }, { id }) =>
    markFailed(context, { propagationId: id, failedDate: date, failureReason: 'rot' }),
  ),
  reopen: createPropagationAction(({ context }, { id }) => reopenPropagation(context, id)),
  markTransferred: createPropagationAction(({ context, date }, { id }) =>
    markTransferred(context, { propagationId: id, date, note: 'Sold' }),
  ),
  undoTransfer: createPropagationAction(({ context }, { id }) => undoTransfer(context, id)),
  move: createPropagationAction(({ context, date, method }, { id }) =>
    movePropagation(context, { propagationId: id, toMethod: method, date }),
  ),
  saveNote: createPropagationAction(({ context, date }, { id }) =>
    saveDatedNote(context, { id, propagationId: id, date, text: 'Trimmed "rot"\n🌱' }),
  ),
  addPhoto: createPropagationAction(({ context }, { id }) =>
    addPhotos(context, { propagationId: id, photos: [context.photoPicker.createPickedPhoto()] }),
  ),
  promote: createPropagationAction(({ context }, { id }) => promotePropagation(context, id)),
  delete: createPropagationAction(({ context }, { id }) => deletePropagations(context, [id])),
};

const COLLECTION_ACTIONS = {
  add: (input) =>
    createPropagations(
      input.context,
      buildCreateInput({ ...selectFormFields(input), count: 1 + (input.seed % 3) }),
    ),
  changeAllDueWater: ({ context }) => recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA),
  changeSelectedWater: (input) => recordWaterChanges(input.context, selectPropagationIds(input)),
  advanceSelected: (input) =>
    advanceStages(input.context, { propagationIds: selectPropagationIds(input), date: input.date }),
  setLocations: (input) =>
    setLocations(input.context, { propagationIds: selectPropagationIds(input), location: 'Hall' }),
  deleteWaterLogs: ({ context, records, seed }) =>
    deleteWaterLogs(context, records.waterLogs.slice(-1 - (seed % 3))),
  createPlant: ({ context }) =>
    createPlant(context, {
      name: 'Plant',
      species: '',
      speciesKey: null,
      pickedPhoto: context.photoPicker.createPickedPhoto(),
    }),
  deletePlant({ context, records, seed }) {
    const plant = selectItem(records.plants, seed);
    return plant && deletePlant(context, plant.id);
  },
  deletePhoto({ context, records, seed }) {
    const photo = selectItem(records.photos, seed);
    return photo && deletePhoto(context, photo);
  },
  removeMove({ context, records, seed }) {
    const methodChange = selectItem(records.methodChanges, seed);
    return methodChange && removeMove(context, { methodChange });
  },
} satisfies Record<string, Action>;

const DEVICE_ACTIONS = {
  setReminderTime: ({ context, seed }) =>
    setReminderTime(context, { hour: seed % 24, minute: seed }),
  changeClock({ context, seed }) {
    jest.setSystemTime(Date.now() + (seed - 5) * 5 * MILLISECONDS_PER_HOUR);
    return runForegroundTasks(context);
  },
  changeTimeZone({ context, timeZone }) {
    context.clock.setTimeZone(timeZone);
    return runForegroundTasks(context);
  },
  changeSubscription({ context, seed }) {
    context.billing.setSubscription(seed % 3 === 0 ? null : 'yearly');
    return refreshEntitlement(context);
  },
  async restartApp({ context }) {
    await waitForDeviceSync(context);
    await context.database.close();
    await runLaunchTasks(context);
  },
} satisfies Record<string, Action>;

export const ACTIONS = { ...PROPAGATION_ACTIONS, ...COLLECTION_ACTIONS, ...DEVICE_ACTIONS };
