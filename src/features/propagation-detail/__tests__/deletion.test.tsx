import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton } from '../../../../test/userActions';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';
import { chooseMenuAction, queryButton, renderDetail } from './detailActions';

describe('deleting a propagation', () => {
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

  it('says that Stats will change', async () => {
    await renderDetail();

    await chooseMenuAction('Delete');

    expect(screen.getByText(/your Stats will change/)).toBeOnTheScreen();
  });

  it('says that the promoted plant stays', async () => {
    await renderDetail({ establishedDate: '2027-03-09' });
    await pressButton('Add to my plants');

    await chooseMenuAction('Delete');

    expect(
      screen.getByText('The plant it became, Pothos, stays in your plants.'),
    ).toBeOnTheScreen();
  });

  it('keeps the dialog open while the write is pending', async () => {
    const { context } = await renderDetail();
    await chooseMenuAction('Delete');
    jest
      .spyOn(context.database, 'runTransaction')
      .mockReturnValueOnce(new Promise(() => undefined));

    await pressButton('Delete cutting');

    expect(queryButton('Delete cutting')).toBeBusy();
  });

  it('shows the error and allows a retry when the write fails', async () => {
    const { context } = await renderDetail();
    await chooseMenuAction('Delete');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Delete cutting');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(queryButton('Delete cutting')).not.toBeBusy();
  });

  it('shows the deleted state when the record is deleted elsewhere', async () => {
    const { context, propagationId } = await renderDetail();

    await act(() => deletePropagations(context, [propagationId]));
    await flushUpdates();

    expect(screen.getByText('This cutting is gone')).toBeOnTheScreen();
    expect(queryButton('More actions')).not.toBeOnTheScreen();
  });
});
