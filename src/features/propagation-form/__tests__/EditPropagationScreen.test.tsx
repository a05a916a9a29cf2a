import { screen } from '@testing-library/react-native';
import { seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import {
  enterText,
  flushUpdates,
  openPropagation,
  pickDateTime,
  pressButton,
} from '../../../../test/userActions';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';
import type { Propagation } from '../../../domain/propagation';

async function openEditForm(fields: Partial<Propagation> = {}) {
  const context = await createTestContext();
  const { id, nickname } = await seedPropagation(context, {
    startDate: '2027-03-01',
    rootDate: '2027-03-05',
    ...fields,
  });
  await renderApp(context);
  await openPropagation(nickname);
  await pressButton('Edit');
  return { context, id };
}

async function changeDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  await pickDateTime(date);
}

it('shows an edited date on Detail', async () => {
  await openEditForm();

  await changeDate('Rooted on', '2027-03-09');
  await pressButton('Save changes');

  expect(await screen.findByLabelText('Days to root: 8 days')).toBeOnTheScreen();
});

it('offers no date for a stage that has not been reached', async () => {
  await openEditForm();

  expect(await screen.findByText('Rooted on')).toBeOnTheScreen();
  expect(screen.queryByText('Potted on')).toBeNull();
});

it('names the other date of a conflict', async () => {
  await openEditForm();

  await changeDate('Rooted on', '2027-02-20');
  await pressButton('Save changes');

  expect(
    screen.getByRole('alert', { name: 'Roots can’t appear before the cutting was taken (1 Mar).' }),
  ).toBeOnTheScreen();
});

it('clears a conflict when the other date changes', async () => {
  await openEditForm();
  await changeDate('Rooted on', '2027-02-20');
  await pressButton('Save changes');

  await changeDate('Start date', '2027-02-10');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('expands More details when the cutting has notes', async () => {
  await openEditForm({ notes: 'Two nodes' });

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Two nodes');
});

it('replaces the form when the propagation is deleted', async () => {
  const { context, id } = await openEditForm();

  await deletePropagations(context, [id]);
  await flushUpdates();

  expect(screen.getByText('This cutting is gone')).toBeOnTheScreen();
});

it('starts from the saved values when it is opened again', async () => {
  await openEditForm();
  await enterText('Nickname', 'Top cut');
  await pressButton('Save changes');

  await pressButton('Edit');

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Top cut');
});
