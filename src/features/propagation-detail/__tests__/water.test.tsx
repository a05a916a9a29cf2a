import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton, pressByRole } from '../../../../test/userActions';
import { chooseMenuAction, chooseOtherDate, queryButton, renderDetail } from './detailActions';

async function moveToMedium(methodName: string) {
  await chooseMenuAction('Move to another medium');
  await pressByRole('radio', methodName);
  await pressButton(`Move to ${methodName}`);
}

describe('water changes', () => {
  it('restores the due date on Undo', async () => {
    await renderDetail({ startDate: '2027-03-01', waterIntervalDays: 7 });
    await pressButton('Changed water now');

    await pressButton('Undo');

    expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
  });

  it('records one change on a double tap', async () => {
    const { readHistory } = await renderDetail();
    const waterButton = screen.getByRole('button', { name: 'Changed water now' });

    fireEvent.press(waterButton);
    fireEvent.press(waterButton);
    await flushUpdates();

    expect(await readHistory()).toMatchObject({ waterLogs: [{ date: '2027-03-10' }] });
  });

  it('replaces the button with a confirmation for the rest of the day', async () => {
    await renderDetail({ lastWaterChange: '2027-03-10' });

    expect(screen.getByText('Fresh water today')).toBeOnTheScreen();
    expect(queryButton('Changed water now')).not.toBeOnTheScreen();
  });

  it('has no button without a water schedule', async () => {
    await renderDetail({ method: 'soil' });

    expect(queryButton('Changed water now')).not.toBeOnTheScreen();
  });

  it('schedules from a back-dated change', async () => {
    await renderDetail({ waterIntervalDays: 7 });

    await chooseMenuAction('Log an earlier water change');
    await chooseOtherDate('2027-03-06');
    await pressButton('Save water change');

    expect(screen.getByLabelText('Next water change: Sat 13 Mar')).toBeOnTheScreen();
  });

  it('schedules from the start after the only log is deleted', async () => {
    await renderDetail({
      startDate: '2027-03-01',
      lastWaterChange: '2027-03-06',
      waterIntervalDays: 7,
    });

    await pressButton('Water changed, Day 5, 6 Mar');
    await pressButton('Delete water change');

    expect(screen.getByLabelText('Next water change: Mon 8 Mar')).toBeOnTheScreen();
  });

  it('restores a deleted log on Undo', async () => {
    await renderDetail({ lastWaterChange: '2027-03-06' });
    await pressButton(/^Water changed/);
    await pressButton('Delete water change');

    await pressButton('Undo');

    expect(queryButton('Water changed, Day 5, 6 Mar')).toBeOnTheScreen();
  });
});

describe('moving to another medium', () => {
  it('changes the method and adds a timeline entry', async () => {
    await renderDetail({ method: 'water' });

    await moveToMedium('LECA');

    expect(screen.getByLabelText('Method: LECA')).toBeOnTheScreen();
    expect(queryButton('Moved from Water to LECA, Day 9, 10 Mar')).toBeOnTheScreen();
  });

  it('asks for a medium when none is chosen', async () => {
    await renderDetail();

    await chooseMenuAction('Move to another medium');
    await pressButton('Move');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the medium you moved it to.');
  });

  it('schedules a move into water with the chosen interval', async () => {
    await renderDetail({ method: 'soil' });

    await chooseMenuAction('Move to another medium');
    await pressByRole('radio', 'Water');
    await pressButton(/^Decrease/);
    await pressButton('Move to Water');

    expect(screen.getByText('In 6 days')).toBeOnTheScreen();
  });

  it('restores the previous interval on Undo', async () => {
    const { readPropagation } = await renderDetail({ waterIntervalDays: 3 });
    await moveToMedium('LECA');

    await pressButton('Undo');

    expect(await readPropagation()).toMatchObject({ method: 'water', waterIntervalDays: 3 });
  });

  it('removes the latest move from the timeline', async () => {
    await renderDetail({ method: 'perlite' });
    await moveToMedium('Soil');

    await pressButton(/^Moved from Perlite to Soil/);
    await pressButton('Remove');

    expect(screen.getByLabelText('Method: Perlite')).toBeOnTheScreen();
  });
});
