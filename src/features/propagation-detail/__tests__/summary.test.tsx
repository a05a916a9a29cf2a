import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedPlant, seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { createTestContext } from '../../../../test/createTestContext';
import { flushUpdates, pressButton } from '../../../../test/userActions';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';
import { chooseMenuAction, openDetail, queryButton, renderDetail } from './detailActions';

describe('Detail summary', () => {
  it('shows each stage with the date on which it was reached', async () => {
    await renderDetail({ startDate: '2027-03-01', rootDate: '2027-03-06' });

    expect(screen.getByLabelText('Completed stage: Cutting, 1 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current stage: Rooting, 6 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stage not reached: Potting')).toBeOnTheScreen();
  });

  it('shows the facts and the notes', async () => {
    await renderDetail({
      rootDate: '2027-03-06',
      waterIntervalDays: 10,
      location: 'Kitchen window',
      notes: 'Rainwater only',
    });

    expect(screen.getByLabelText('Method: Water')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next water change: Tomorrow')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days to root: 5 days')).toBeOnTheScreen();
    expect(screen.getByText('Kitchen window')).toBeOnTheScreen();
    expect(screen.getByText('Rainwater only')).toBeOnTheScreen();
  });

  it('links to the parent plant', async () => {
    const context = await createTestContext();
    const plant = await seedPlant(context, { name: 'Hall pothos' });
    await seedPropagation(context, { parentPlantId: plant.id });
    await openDetail(context);

    await pressButton('Parent plant: Hall pothos');

    expect(queryButton('Take a cutting')).toBeOnTheScreen();
  });

  it('replaces the jar number in the header with the nickname on scroll', async () => {
    await renderDetail();
    expect(screen.getByRole('heading', { name: 'Cutting #1' })).toBeOnTheScreen();

    fireEvent.scroll(screen.getByTestId('detail-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 400 },
        contentSize: { width: 390, height: 1400 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await flushUpdates();

    expect(screen.queryByRole('heading', { name: 'Cutting #1' })).not.toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { name: 'Pothos' })).toHaveLength(2);
  });

  it('opens the edit form', async () => {
    await renderDetail({ species: 'Hoya carnosa' });

    await pressButton('Edit');

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Hoya carnosa');
  });

  it('opens a prefilled form for "Add another like this"', async () => {
    await renderDetail({ species: 'Hoya carnosa' });

    await chooseMenuAction('Add another like this');

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Hoya carnosa');
  });

  it('opens the Paywall for "Add another like this" at the free limit', async () => {
    const { context } = await createPropagationFixture();
    await seedPropagations(
      context,
      Array.from({ length: 4 }, () => ({ nickname: 'Basil' })),
    );
    await openDetail(context);

    await chooseMenuAction('Add another like this');

    expect(queryButton(/^Restore/)).toBeOnTheScreen();
  });

  it('shows the deleted state when the record is deleted elsewhere', async () => {
    const { context, propagationId } = await renderDetail();

    await act(() => deletePropagations(context, [propagationId]));
    await flushUpdates();

    expect(screen.getByText('This cutting is gone')).toBeOnTheScreen();
    expect(queryButton('More actions')).not.toBeOnTheScreen();
  });
});
