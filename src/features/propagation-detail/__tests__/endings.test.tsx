import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressByRole } from '../../../../test/userActions';
import { chooseMenuAction, queryButton, renderDetail } from './detailActions';

describe('failure', () => {
  it('adds the date and the reason to the timeline', async () => {
    await renderDetail();

    await chooseMenuAction('Mark failed');
    await pressByRole('radio', 'Rot');
    await pressButton('Mark as failed');

    expect(screen.getByLabelText('Failed, Day 9, 10 Mar, Reason: Rot')).toBeOnTheScreen();
  });

  it('stores no reason when the chosen one is tapped again', async () => {
    const { readPropagation } = await renderDetail();

    await chooseMenuAction('Mark failed');
    await pressByRole('radio', 'Rot');
    await pressByRole('radio', 'Rot');
    await pressButton('Mark as failed');

    expect(await readPropagation()).toMatchObject({ outcome: 'failed', failureReason: null });
  });

  it('is not offered at Established', async () => {
    await renderDetail({ establishedDate: '2027-03-09' });

    await pressButton('More actions');

    expect(queryButton('Mark failed')).not.toBeOnTheScreen();
  });

  it('corrects the reason from the status card, and keeps the date', async () => {
    await renderDetail({ failedDate: '2027-03-05', failureReason: 'rot' });

    await pressButton('Change the reason or date');
    await pressByRole('radio', 'Pests');
    await pressButton('Save');

    expect(queryButton('Failed, Day 4, 5 Mar, Reason: Pests')).toBeOnTheScreen();
  });

  it('corrects the date from the timeline entry, and keeps the reason', async () => {
    await renderDetail({ failedDate: '2027-03-05', failureReason: 'rot' });

    await pressButton(/^Failed, /);
    await pressByRole('radio', 'Yesterday');
    await pressButton('Save');

    expect(queryButton('Failed, Day 8, 9 Mar, Reason: Rot')).toBeOnTheScreen();
  });

  it('is reversed by Reopen', async () => {
    await renderDetail({ failedDate: '2027-03-05' });

    await pressButton('Reopen');

    expect(queryButton('Advance stage')).toBeOnTheScreen();
  });

  it('is restored by Undo after Reopen', async () => {
    await renderDetail({ failedDate: '2027-03-05', failureReason: 'rot' });
    await pressButton('Reopen');

    await pressButton('Undo');

    expect(queryButton('Failed, Day 4, 5 Mar, Reason: Rot')).toBeOnTheScreen();
  });
});

describe('transfer', () => {
  it('adds the date and the note to the timeline', async () => {
    await renderDetail();

    await chooseMenuAction('Given away or sold');
    await enterText('Note (optional)', 'To Maya');
    await pressButton('Save');

    expect(screen.getByLabelText('Given away or sold, Day 9, 10 Mar, To Maya')).toBeOnTheScreen();
  });

  it('corrects the note from the status card, and keeps the date', async () => {
    await renderDetail({ transferredDate: '2027-03-05', transferNote: 'To Maya' });

    await pressButton('Change the note or date');
    await enterText('Note (optional)', 'To Priya');
    await pressButton('Save');

    expect(queryButton('Given away or sold, Day 4, 5 Mar, To Priya')).toBeOnTheScreen();
  });

  it('corrects the date from the timeline entry, and keeps the note', async () => {
    await renderDetail({ transferredDate: '2027-03-05', transferNote: 'To Maya' });

    await pressButton(/^Given away or sold, /);
    await pressByRole('radio', 'Yesterday');
    await pressButton('Save');

    expect(queryButton('Given away or sold, Day 8, 9 Mar, To Maya')).toBeOnTheScreen();
  });

  it('is reversed by "I still have it"', async () => {
    await renderDetail({ transferredDate: '2027-03-05' });

    await pressButton('I still have it');

    expect(queryButton('Changed water now')).toBeOnTheScreen();
  });

  it('is restored by Undo after "I still have it"', async () => {
    await renderDetail({ transferredDate: '2027-03-05', transferNote: 'To Maya' });
    await pressButton('I still have it');

    await pressButton('Undo');

    expect(queryButton('Given away or sold, Day 4, 5 Mar, To Maya')).toBeOnTheScreen();
  });
});
