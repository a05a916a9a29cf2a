import { screen } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';

it('check 1: a fresh install shows "No cuttings yet" and an Add button', async () => {
  await renderApp(await createTestContext());

  expect(screen.getByRole('heading', { name: 'No cuttings yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a cutting' })).toBeOnTheScreen();
});
