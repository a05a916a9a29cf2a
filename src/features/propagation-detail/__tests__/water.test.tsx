import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, flushUpdates, pressButton } from '../../../../test/userActions';
import { chooseMenuAction, chooseOtherDate, queryButton, renderDetail } from './detailActions';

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

  it('shows the button again at midnight while the app is open', async () => {
    await renderDetail({ lastWaterChange: '2027-03-10' }, { now: '2027-03-10T23:59:50Z' });

    await advanceTime(10_000);

    expect(queryButton('Changed water now')).toBeOnTheScreen();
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

  it('offers no earlier change on the start date', async () => {
    await renderDetail({ startDate: '2027-03-10' });

    await pressButton('More actions');

    expect(queryButton('Log an earlier water change')).not.toBeOnTheScreen();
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
