import { seedPropagation } from '../../dev/seeding/seedRecords';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { pressButton, pressTab } from '../userActions';

// The native widgets render the snapshot, and read "Premium feature" when `isPremium` is false.
it('check 11: the widget snapshot is locked until a purchase, and then names the next due cutting', async () => {
  const context = await createTestContext();
  await seedPropagation(context, {
    nickname: 'Basil',
    startDate: '2027-03-10',
    waterIntervalDays: 3,
  });
  await renderApp(context);
  expect(context.widget.snapshot).toMatchObject({ isPremium: false, nickname: null });

  await pressTab('Settings');
  await pressButton('Upgrade');
  await pressButton('Subscribe');

  expect(context.widget.snapshot).toMatchObject({
    isPremium: true,
    nickname: 'Basil',
    nextWaterDue: '2027-03-13',
  });
});
