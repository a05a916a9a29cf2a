import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { requireValue } from '../../../../test/requireValue';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { Method, Propagation } from '../../../domain/propagation';
import { waitForDeviceSync } from '../../device-sync/syncDeviceState';
import { movePropagation, removeMove } from '../methodChanges';

async function createMoveFixture(fields: Partial<Propagation>) {
  const fixture = await createPropagationFixture(fields);
  const { context, propagationId } = fixture;
  async function recordMove(toMethod: Method, date: CalendarDate, waterIntervalDays?: number) {
    const input = { propagationId, toMethod, date, waterIntervalDays };
    return requireValue(await movePropagation(context, input));
  }
  return { ...fixture, recordMove };
}

describe('movePropagation', () => {
  it('changes the method and records the move', async () => {
    const { recordMove, readHistory } = await createMoveFixture({ method: 'water' });

    await recordMove('leca', '2027-03-08');

    expect(await readHistory()).toMatchObject({
      propagation: { method: 'leca' },
      methodChanges: [{ fromMethod: 'water', toMethod: 'leca', date: '2027-03-08' }],
    });
  });

  it('ends the schedule on leaving water', async () => {
    const { recordMove, readPropagation } = await createMoveFixture({ method: 'water' });

    await recordMove('soil', '2027-03-08');

    expect(await readPropagation()).toMatchObject({ waterIntervalDays: null, nextWaterDue: null });
  });

  it('counts a move into water as a water change on that date', async () => {
    const { recordMove, readPropagation } = await createMoveFixture({ method: 'soil' });

    await recordMove('water', '2027-03-08', 4);

    expect(await readPropagation()).toMatchObject({
      lastWaterChange: '2027-03-08',
      nextWaterDue: '2027-03-12',
    });
  });

  it.each([
    ['water', 'granted'],
    ['leca', 'undetermined'],
  ] as const)(
    'after a move to %s, the notification permission is %s',
    async (toMethod, expected) => {
      const { context, recordMove } = await createMoveFixture({ method: 'soil' });
      context.reminders.currentPermission = 'undetermined';

      await recordMove(toMethod, '2027-03-10');
      await waitForDeviceSync(context);

      expect(context.reminders.currentPermission).toBe(expected);
    },
  );

  it('records one move for two identical requests', async () => {
    const { context, propagationId, readHistory } = await createMoveFixture({ method: 'water' });
    const input = { propagationId, toMethod: 'leca', date: '2027-03-08' } as const;

    await Promise.all([movePropagation(context, input), movePropagation(context, input)]);

    expect(await readHistory()).toMatchObject({ methodChanges: [{ toMethod: 'leca' }] });
  });

  it.each([
    ['2027-03-04', 'That’s before its previous move (5 Mar).'],
    ['2027-02-28', 'That’s before the cutting was taken (1 Mar).'],
    ['2027-03-11', 'That day hasn’t come yet. Choose today or earlier.'],
  ] as const)('refuses %s with "%s"', async (date, userMessage) => {
    const { recordMove } = await createMoveFixture({ startDate: '2027-03-01' });
    await recordMove('leca', '2027-03-05');

    await expect(recordMove('soil', date)).rejects.toMatchObject({ field: 'date', userMessage });
  });

  it.each([0, 31, 2.5])('refuses a water interval of %d days', async (waterIntervalDays) => {
    const { recordMove } = await createMoveFixture({ method: 'soil' });

    await expect(recordMove('water', '2027-03-10', waterIntervalDays)).rejects.toMatchObject({
      name: 'UserFacingError',
    });
  });

  it('refuses a finished propagation', async () => {
    const { recordMove } = await createMoveFixture({ failedDate: '2027-03-05' });

    await expect(recordMove('soil', '2027-03-10')).rejects.toMatchObject({
      userMessage: 'This cutting has already finished.',
    });
  });
});

describe('removeMove', () => {
  it('restores the previous method and its schedule', async () => {
    const { context, recordMove, readHistory } = await createMoveFixture({
      lastWaterChange: '2027-03-06',
    });
    const methodChange = await recordMove('leca', '2027-03-08');

    await removeMove(context, { methodChange, waterIntervalDays: 5 });

    expect(await readHistory()).toMatchObject({
      propagation: { method: 'water', nextWaterDue: '2027-03-11' },
      methodChanges: [],
    });
  });

  it('deletes the water log that a move into water created', async () => {
    const { context, recordMove, readHistory } = await createMoveFixture({ method: 'soil' });
    const methodChange = await recordMove('water', '2027-03-08');

    await removeMove(context, { methodChange });

    expect(await readHistory()).toMatchObject({
      propagation: { lastWaterChange: null },
      waterLogs: [],
    });
  });

  it('keeps a water log that the date had before the move', async () => {
    const { context, recordMove, readHistory } = await createMoveFixture({
      lastWaterChange: '2027-03-08',
    });
    await recordMove('soil', '2027-03-08');
    const methodChange = await recordMove('water', '2027-03-08');

    await removeMove(context, { methodChange });

    expect(await readHistory()).toMatchObject({ waterLogs: [{ date: '2027-03-08' }] });
  });

  it('removes one move for two identical requests', async () => {
    const { context, recordMove, readPropagation } = await createMoveFixture({ method: 'water' });
    await recordMove('leca', '2027-03-05');
    const methodChange = await recordMove('soil', '2027-03-08');

    await Promise.all([
      removeMove(context, { methodChange }),
      removeMove(context, { methodChange }),
    ]);

    expect(await readPropagation()).toMatchObject({ method: 'leca' });
  });

  it('refuses a move that is not the latest', async () => {
    const { context, recordMove } = await createMoveFixture({ method: 'water' });
    const methodChange = await recordMove('leca', '2027-03-05');
    await recordMove('soil', '2027-03-08');

    await expect(removeMove(context, { methodChange })).rejects.toMatchObject({
      userMessage: 'Only the latest move can be removed.',
    });
  });
});
