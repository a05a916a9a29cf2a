import { screen } from '@testing-library/react-native';
import { createPropagationFixture } from '../createPropagationFixture';
import { renderApp } from '../renderApp';
import { openPropagation, pressButton } from '../userActions';

it('check 4: "Changed water now" clears the overdue indicator, moves the due date and saves a log', async () => {
  const { context, readHistory } = await createPropagationFixture(
    { nickname: 'Pothos', startDate: '2027-03-03', waterIntervalDays: 5 },
    { now: '2027-03-10T12:00:00Z' },
  );
  await renderApp(context);
  await openPropagation('Pothos');
  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();

  await pressButton('Changed water now');

  expect(screen.queryByText('2 days overdue')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Next water change: Mon 15 Mar')).toBeOnTheScreen();
  expect(await readHistory()).toMatchObject({
    propagation: { nextWaterDue: '2027-03-15' },
    waterLogs: [{ date: '2027-03-10' }],
  });
});
