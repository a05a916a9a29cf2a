import type { TestContext } from './createTestContext';
import { renderApp } from './renderApp';
import { enterText, pressButton } from './userActions';

/** Launches the app, opens the Add form and types `species` as free text. */
export async function openAddForm(context: TestContext, species = '') {
  await renderApp(context);
  await pressButton('Add a cutting');
  await enterText('Species', species);
}

/** Presses a stepper's plus button, or its minus button when `stepCount` is negative. */
export async function pressStepper(label: string, stepCount: number) {
  for (let step = 0; step < Math.abs(stepCount); step += 1) {
    await pressButton(`${stepCount < 0 ? 'Decrease' : 'Increase'}: ${label}`);
  }
}
