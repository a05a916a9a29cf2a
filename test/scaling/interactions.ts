import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import type { TestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { requireValue } from '../requireValue';
import { advanceTime, flushUpdates } from '../userActions';

/** Finds an element and returns the action on it, so that a benchmark can time the action alone. */
export type Step = (context: TestContext) => () => Promise<void>;

const DEBOUNCE_MILLISECONDS = 300;
const ROW_HEIGHT = 100;

const launchApp: Step = (context) => () => renderApp(context);

function pressElement(name: string | RegExp, role: Role = 'button'): Step {
  return () => {
    const element = requireValue(screen.getAllByRole(role, { name })[0]);
    return async () => {
      fireEvent.press(element);
      await flushUpdates();
    };
  };
}

function typeText(label: string, text: string): Step {
  return () => {
    const input = screen.getByLabelText(label);
    return async () => {
      fireEvent(input, 'focus', { nativeEvent: {} });
      fireEvent.changeText(input, text);
      await advanceTime(DEBOUNCE_MILLISECONDS);
    };
  };
}

function sendEvent(testId: string, eventName: string, nativeEvent: object): Step {
  return () => {
    const element = screen.getByTestId(testId);
    return async () => {
      fireEvent(element, eventName, { nativeEvent });
      await flushUpdates();
    };
  };
}

function scrollToRow(rowIndex: number): Step {
  return sendEvent('propagation-list', 'scroll', {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
  });
}

const HOME = [launchApp];
const SEARCH = [...HOME, pressElement('Search')];
const SELECTION = [...HOME, pressElement('Select cuttings')];
const SCROLLED_HOME = [...HOME, ...[13, 73, 133, 193, 253, 0].map(scrollToRow)];
// Jar 19 has the same history in a collection of any size.
const DETAIL = [...SEARCH, typeText('Search cuttings', '#19'), pressElement(/, #19, /)];
const ADD_FORM = [...HOME, pressElement('Add a cutting')];
const ADD_FORM_DETAILS = [...ADD_FORM, pressElement('More details')];
const PLANTS = [...HOME, pressElement('Plants', 'tab')];
const PLANT_SEARCH = [...PLANTS, pressElement('Search'), typeText('Search plants', 'big pothos 1')];
const ROOT_PLANT = [...PLANT_SEARCH, pressElement(/^Big pothos 1, /)];
const STATS = [...HOME, pressElement('Stats', 'tab')];
const SETTINGS = [...HOME, pressElement('Settings', 'tab')];

/**
 * The last step of each is the interaction, and the others lead to it. They run on
 * `createSeededContext` followed by `seedGeneratedCollection`.
 */
export const INTERACTIONS = {
  'Start to Home cards': HOME,
  'Home: next page': [...HOME, scrollToRow(13)],
  'Home: Rooted segment': [...HOME, pressElement('Rooted', 'tab')],
  'Home: search': [...SEARCH, typeText('Search cuttings', 'pothos 2')],
  'Home: filters': [...HOME, pressElement('Filters')],
  'Home: select one': [...SELECTION, pressElement(/, #\d+, /, 'checkbox')],
  'Home: select all': [...SELECTION, pressElement('Select all')],
  'Home: Changed water': [...HOME, pressElement(/^Changed water for/)],
  Detail: DETAIL,
  'Detail: Changed water': [...DETAIL, pressElement('Changed water now')],
  'Photo viewer': [...DETAIL, pressElement('View the latest photo')],
  'Photo comparison': [...DETAIL, pressElement('Compare')],
  'Root Reveal': [...DETAIL, pressElement('Root Reveal')],
  'Edit form': [...DETAIL, pressElement('Edit')],
  'Add form': ADD_FORM,
  'Add form: species': [...ADD_FORM, typeText('Species', 'monstera')],
  'Add form: location': [...ADD_FORM_DETAILS, typeText('Location', 'shelf')],
  'Add form: parent plants': [...ADD_FORM_DETAILS, pressElement(/^Parent plant: /)],
  Plants: PLANTS,
  'Plants: search': PLANT_SEARCH,
  Plant: ROOT_PLANT,
  'Plant: family tree': [
    ...ROOT_PLANT,
    sendEvent('family-tree', 'layout', { layout: { width: 390, height: 560 } }),
  ],
  'Plant: cuttings': [...ROOT_PLANT, pressElement('Cuttings', 'tab')],
  Stats: STATS,
  'Stats: all species': [...STATS, pressElement(/^All .* species/)],
  Settings: SETTINGS,
  Export: [...SETTINGS, pressElement('Export')],
  Backup: [...SETTINGS, pressElement(/^Back up or restore/)],
};

/** Their statement count grows with the number of rows that are loaded or written. */
export const BULK_INTERACTIONS = {
  'Home: Changed water, 6 pages loaded': [...SCROLLED_HOME, pressElement(/^Changed water for/)],
  'Home: Changed all': [...HOME, pressElement('Changed all')],
};

/** Runs every step but the last, and returns the action of the last. */
export async function prepareInteraction(context: TestContext, steps: readonly Step[]) {
  for (const step of steps.slice(0, -1)) {
    await step(context)();
  }
  return requireValue(steps.at(-1))(context);
}

/** Leaves no work of this app pending for the next launch. */
export async function quitApp() {
  cleanup();
  await jest.runOnlyPendingTimersAsync();
}
