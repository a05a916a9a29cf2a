import { fireEvent, screen } from '@testing-library/react-native';
import { seedPlant, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { restartApp } from '../../../../test/renderApp';
import {
  advanceTime,
  flushUpdates,
  openPropagation,
  pressButton,
  pressByRole,
} from '../../../../test/userActions';
import { findPromotedPlant } from '../../../database/plantRepository';
import {
  chooseMenuAction,
  chooseOtherDate,
  openDetail,
  queryButton,
  renderDetail,
} from './detailActions';

async function advanceToStage(stageName: string) {
  await pressButton('Advance stage');
  await pressButton(`Move to ${stageName}`);
}

describe('advancing the stage', () => {
  it('uses today by default', async () => {
    await renderDetail();

    await advanceToStage('Rooting');

    expect(screen.getByLabelText('Current stage: Rooting, 10 Mar')).toBeOnTheScreen();
  });

  it('uses yesterday after one more tap', async () => {
    await renderDetail();

    await pressButton('Advance stage');
    await pressByRole('radio', 'Yesterday');
    await pressButton('Move to Rooting');

    expect(screen.getByLabelText('Current stage: Rooting, 9 Mar')).toBeOnTheScreen();
  });

  it('shows a date conflict in the sheet', async () => {
    await renderDetail({ startDate: '2027-03-01' });

    await pressButton('Advance stage');
    await chooseOtherDate('2027-02-27');
    await pressButton('Move to Rooting');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Roots can’t appear before the cutting was taken (1 Mar).',
    );
  });

  it('advances one step on a double tap', async () => {
    await renderDetail();
    await pressButton('Advance stage');
    const confirmButton = screen.getByRole('button', { name: 'Move to Rooting' });

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await flushUpdates();

    expect(screen.getByLabelText(/^Current stage: Rooting/)).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap, which lands on Undo', async () => {
    await renderDetail();
    await advanceToStage('Rooting');

    fireEvent.press(screen.getByText('Undo', { includeHiddenElements: true }));
    await flushUpdates();

    expect(screen.getByLabelText(/^Current stage: Rooting/)).toBeOnTheScreen();
  });
});

describe('Root Reveal', () => {
  it('is disabled without a root date', async () => {
    await renderDetail();

    expect(queryButton('Root Reveal')).toBeDisabled();
  });

  it('is offered on reaching Rooting', async () => {
    await renderDetail({ startDate: '2027-03-01' });
    await advanceToStage('Rooting');

    await pressButton('Make a card');

    expect(queryButton('Share')).toBeOnTheScreen();
  });

  it('stays enabled after a failure', async () => {
    await renderDetail({ rootDate: '2027-03-05', failedDate: '2027-03-09' });

    expect(queryButton('Root Reveal')).toBeEnabled();
  });
});

describe('undoing a stage', () => {
  it('restores the previous stage from the snackbar', async () => {
    await renderDetail();
    await advanceToStage('Rooting');

    await pressButton('Undo');

    expect(screen.getByLabelText(/^Current stage: Cutting/)).toBeOnTheScreen();
  });

  it('restores the previous stage from the menu after a restart', async () => {
    const { context } = await renderDetail();
    await advanceToStage('Rooting');
    await restartApp(context);
    await openPropagation('Pothos');

    await chooseMenuAction('Undo Rooting');

    expect(screen.getByLabelText(/^Current stage: Cutting/)).toBeOnTheScreen();
  });

  it('is withdrawn at midnight while the app is open', async () => {
    await renderDetail({ rootDate: '2027-03-10' }, { now: '2027-03-10T23:59:50Z' });
    await pressButton('More actions');
    expect(queryButton('Undo Rooting')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(queryButton('Undo Rooting')).not.toBeOnTheScreen();
  });

  it('removes the promoted plant after confirmation', async () => {
    const { context, propagationId } = await renderDetail({ establishedDate: '2027-03-10' });
    await pressButton('Add to my plants');

    await chooseMenuAction('Undo Established');
    await pressButton('Undo and remove');

    expect(screen.getByLabelText(/^Current stage: Potting/)).toBeOnTheScreen();
    expect(await findPromotedPlant(context.database, propagationId)).toBeNull();
  });

  it('explains the refusal when the promoted plant has cuttings', async () => {
    const { context, propagationId } = await createPropagationFixture({
      establishedDate: '2027-03-10',
    });
    const plant = await seedPlant(context, {
      name: 'Desk pothos',
      originPropagationId: propagationId,
    });
    await seedPropagation(context, { nickname: 'Desk tip', parentPlantId: plant.id });
    await openDetail(context);

    await chooseMenuAction('Undo Established');

    expect(screen.getByText(/^Desk pothos has a cutting of its own/)).toBeOnTheScreen();
    expect(queryButton('Undo and remove')).not.toBeOnTheScreen();
  });
});

describe('promotion', () => {
  it('is offered on reaching Established', async () => {
    await renderDetail({ pottedDate: '2027-03-05' });

    await advanceToStage('Established');

    expect(queryButton('Add to my plants')).toBeOnTheScreen();
  });

  it('stays on offer on later days, until a link to the plant replaces it', async () => {
    await renderDetail({ establishedDate: '2027-03-05' });

    await pressButton('Add to my plants');

    expect(queryButton('Add to my plants')).not.toBeOnTheScreen();
    expect(queryButton('Now a plant: Pothos')).toBeOnTheScreen();
  });
});
