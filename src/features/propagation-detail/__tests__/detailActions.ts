import { screen } from '@testing-library/react-native';
import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import type { TestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import {
  openPropagation,
  pickDateTime,
  pressButton,
  pressByRole,
} from '../../../../test/userActions';

/** Launches the app and opens the fixture's propagation, whose nickname is "Pothos". */
export async function openDetail(context: TestContext) {
  await renderApp(context);
  await openPropagation('Pothos');
}

/** Opens Detail on 10 March 2027, for a propagation that by default started in water on 1 March. */
export async function renderDetail(...parameters: Parameters<typeof createPropagationFixture>) {
  const fixture = await createPropagationFixture(...parameters);
  await openDetail(fixture.context);
  return fixture;
}

export async function chooseMenuAction(label: string) {
  await pressButton('More actions');
  await pressButton(label);
}

export async function chooseOtherDate(date: string) {
  await pressByRole('radio', 'Another day');
  await pickDateTime(date);
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
