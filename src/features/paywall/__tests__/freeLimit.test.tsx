import { screen } from '@testing-library/react-native';
import { seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import {
  enterText,
  flushUpdates,
  openPropagation,
  pressButton,
} from '../../../../test/userActions';
import { deletePropagations } from '../../../commands/propagations/deletePropagations';
import { findPropagation } from '../../../database/propagationRepository';

describe('a free user with 5 propagations', () => {
  async function launchAtLimit() {
    const context = await createTestContext();
    await seedPropagations(context, [{ id: 'first' }, {}, {}, {}, {}]);
    await renderApp(context);
    return context;
  }

  it('reaches the form after subscribing', async () => {
    await launchAtLimit();
    await pressButton('Add a cutting');
    await pressButton('Subscribe');

    await pressButton('Add a cutting');

    expect(screen.getByLabelText('Species')).toBeOnTheScreen();
  });

  it('reaches the form after deleting one', async () => {
    const context = await launchAtLimit();
    await deletePropagations(context, ['first']);
    await flushUpdates();

    await pressButton('Add a cutting');

    expect(screen.getByLabelText('Species')).toBeOnTheScreen();
  });
});

describe('a lapsed subscriber with 6 propagations', () => {
  async function launchAfterLapse() {
    const context = await createTestContext({ isPremium: true });
    await seedPropagations(context, [{}, {}, {}, {}, {}, { id: 'sixth', nickname: 'Basil' }]);
    context.billing.setSubscription(null);
    await renderApp(context);
    return context;
  }

  it('reads and edits the sixth', async () => {
    const { database } = await launchAfterLapse();

    await openPropagation('Basil');
    await pressButton('Edit');
    await enterText('Nickname', 'Thai basil');
    await pressButton('Save changes');

    expect(await findPropagation(database, 'sixth')).toMatchObject({ nickname: 'Thai basil' });
  });

  it('reaches the Paywall from Add', async () => {
    await launchAfterLapse();

    await pressButton('Add a cutting');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});
