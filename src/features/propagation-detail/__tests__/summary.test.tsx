import { screen } from '@testing-library/react-native';
import { seedPlant, seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { createTestContext } from '../../../../test/createTestContext';
import { pressButton } from '../../../../test/userActions';
import { chooseMenuAction, openDetail, queryButton, renderDetail } from './detailActions';

describe('Detail summary', () => {
  it('shows each stage with the date on which it was reached', async () => {
    await renderDetail({ startDate: '2027-03-01', rootDate: '2027-03-06' });

    expect(screen.getByLabelText('Completed stage: Cutting, 1 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current stage: Rooting, 6 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stage not reached: Potting')).toBeOnTheScreen();
  });

  it('shows the facts', async () => {
    await renderDetail({ startDate: '2027-03-01', rootDate: '2027-03-06', waterIntervalDays: 10 });

    expect(screen.getByLabelText('Method: Water')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next water change: Tomorrow')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days to root: 5 days')).toBeOnTheScreen();
  });

  it.each([
    ['location', 'Kitchen window'],
    ['notes', 'Rainwater only'],
  ])('shows the %s', async (field, text) => {
    await renderDetail({ [field]: text });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('links to the parent plant', async () => {
    const context = await createTestContext();
    const plant = await seedPlant(context, { name: 'Hall pothos' });
    await seedPropagation(context, { parentPlantId: plant.id });
    await openDetail(context);

    await pressButton('Parent plant: Hall pothos');

    expect(queryButton('Take a cutting')).toBeOnTheScreen();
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
});
