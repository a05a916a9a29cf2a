import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../../../../test/userActions';
import { chooseMenuAction, queryButton, renderDetail } from './detailActions';

async function moveToMedium(methodName: string) {
  await chooseMenuAction('Move to another medium');
  await pressByRole('radio', methodName);
  await pressButton(`Move to ${methodName}`);
}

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

  it('asks for no interval at Potting, which has no water schedule', async () => {
    await renderDetail({ method: 'soil', pottedDate: '2027-03-05' });

    await chooseMenuAction('Move to another medium');
    await pressByRole('radio', 'Water');

    expect(queryButton(/^Decrease/)).not.toBeOnTheScreen();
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
