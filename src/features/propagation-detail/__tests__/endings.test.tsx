import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressByRole } from '../../../../test/userActions';
import { chooseMenuAction, queryButton, renderDetail } from './detailActions';

describe('marking a cutting as failed', () => {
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

  it('is reversed by Reopen', async () => {
    await renderDetail({ failedDate: '2027-03-05' });

    await pressButton('Reopen');

    expect(queryButton('Advance stage')).toBeOnTheScreen();
  });
});

describe('giving a cutting away', () => {
  it('adds the date and the note to the timeline', async () => {
    await renderDetail();

    await chooseMenuAction('Given away or sold');
    await enterText('Note (optional)', 'To Maya');
    await pressButton('Save');

    expect(screen.getByLabelText('Given away or sold, Day 9, 10 Mar, To Maya')).toBeOnTheScreen();
  });

  it('is reversed by "I still have it"', async () => {
    await renderDetail({ transferredDate: '2027-03-05' });

    await pressButton('I still have it');

    expect(queryButton('Changed water now')).toBeOnTheScreen();
  });
});

describe('deleting a cutting', () => {
  it('returns to Home after confirmation', async () => {
    await renderDetail();

    await chooseMenuAction('Delete');
    await pressButton('Delete cutting');

    expect(await screen.findByText('No cuttings yet')).toBeOnTheScreen();
  });

  it('keeps the record on Cancel', async () => {
    const { readHistory } = await renderDetail();

    await chooseMenuAction('Delete');
    await pressButton('Cancel');

    expect(await readHistory()).not.toBeNull();
  });

  it('says that Stats will change and that the promoted plant stays', async () => {
    await renderDetail({ establishedDate: '2027-03-09' });
    await pressButton('Add to my plants');

    await chooseMenuAction('Delete');

    expect(screen.getByText(/your Stats will change/)).toBeOnTheScreen();
    expect(
      screen.getByText('The plant it became, Pothos, stays in your plants.'),
    ).toBeOnTheScreen();
  });

  it('stays on Detail and shows the error when the write fails', async () => {
    const { context } = await renderDetail();
    await chooseMenuAction('Delete');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Delete cutting');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Cutting #1' })).toBeOnTheScreen();
  });
});
