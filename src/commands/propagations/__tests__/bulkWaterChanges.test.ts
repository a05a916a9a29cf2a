import { seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listPropagationsByIds } from '../../../database/bulkPropagationStatements';
import { findPropagation } from '../../../database/propagationRepository';
import { createSqlExecutor } from '../../../database/SqlExecutor';
import { addCalendarDays } from '../../../domain/calendarDate';
import { DEFAULT_LIST_CRITERIA } from '../../../domain/listCriteria';
import { waitForDeviceSync } from '../../device-sync/syncDeviceState';
import { recordDueWaterChanges, recordWaterChanges } from '../bulkWaterChanges';
import { deletePropagations } from '../deletePropagations';
import { deleteWaterLogs } from '../waterChanges';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-10T12:00:00Z' });
});

/** Their intervals and last changes differ, so that each needs its own dates. */
async function seedOverduePropagations(count: number) {
  const propagations = await seedPropagations(
    context,
    Array.from({ length: count }, (_, index) => ({
      startDate: '2026-12-01',
      lastWaterChange: index % 5 === 0 ? null : addCalendarDays('2027-01-01', index % 23),
      waterIntervalDays: 1 + (index % 30),
      updatedAt: '2027-03-10T12:00:00.000Z',
    })),
  );
  return propagations.map(({ id }) => id);
}

function countTodayLogs() {
  return context.database.selectCount(
    `SELECT count(*) AS count FROM waterLogs WHERE date = '2027-03-10'`,
  );
}

describe('recordDueWaterChanges', () => {
  it('records due and overdue propagations, and no upcoming one', async () => {
    const [overdue, dueToday] = await seedPropagations(context, [
      { lastWaterChange: '2027-03-01' },
      { lastWaterChange: '2027-03-03' },
      { lastWaterChange: '2027-03-04' },
    ]);

    const logs = await recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA);

    expect(logs.map((log) => log.propagationId)).toEqual([overdue?.id, dueToday?.id]);
  });

  it('sets nextWaterDue from the interval of each of 1,200 propagations', async () => {
    const ids = await seedOverduePropagations(1200);

    await recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA);

    const propagations = await listPropagationsByIds(context.database, ids);
    expect(propagations).toHaveLength(1200);
    for (const { nextWaterDue, waterIntervalDays } of propagations) {
      expect(nextWaterDue).toBe(addCalendarDays('2027-03-10', Number(waterIntervalDays)));
    }
  });

  it('is undone exactly by deleting the returned logs', async () => {
    const ids = await seedOverduePropagations(1200);
    const original = await listPropagationsByIds(context.database, ids);

    await deleteWaterLogs(context, await recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA));

    expect(await listPropagationsByIds(context.database, ids)).toEqual(original);
    expect(await countTodayLogs()).toBe(0);
  });

  it('is undone for the others when one propagation has been deleted since', async () => {
    const ids = await seedOverduePropagations(2);
    const logs = await recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA);
    await deletePropagations(context, ids.slice(1));

    await deleteWaterLogs(context, logs);

    expect(await countTodayLogs()).toBe(0);
  });

  it('records and undoes 500 changes in at most 15 statements', async () => {
    await seedOverduePropagations(500);
    const { runTransaction } = context.database;
    let statementCount = 0;
    context.database.runTransaction = (work) =>
      runTransaction((transaction) =>
        work(
          createSqlExecutor((sql, parameters) => {
            statementCount += 1;
            return transaction.selectRows(sql, parameters);
          }),
        ),
      );

    await deleteWaterLogs(context, await recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA));

    expect(statementCount).toBeGreaterThan(0);
    expect(statementCount).toBeLessThanOrEqual(15);
  });

  it('records nothing when the update of one propagation fails', async () => {
    await seedOverduePropagations(300);
    await context.database.executeStatement(`
      CREATE TRIGGER failUpdate BEFORE UPDATE ON propagations WHEN old.jarNumber = 300
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    await expect(recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA)).rejects.toThrow(
      'disk full',
    );

    expect(await countTodayLogs()).toBe(0);
  });

  it('moves the reminder to the new due date', async () => {
    const { id } = await seedPropagation(context, { waterIntervalDays: 5 });

    await recordDueWaterChanges(context, DEFAULT_LIST_CRITERIA);
    await waitForDeviceSync(context);

    expect(context.reminders.scheduled.get(id)?.fireAt).toBe(Date.parse('2027-03-15T09:00:00Z'));
  });
});

describe('recordWaterChanges', () => {
  it('records a propagation that is not due yet', async () => {
    const { id } = await seedPropagation(context, { lastWaterChange: '2027-03-09' });

    await recordWaterChanges(context, [id]);

    expect(await findPropagation(context.database, id)).toMatchObject({
      lastWaterChange: '2027-03-10',
      nextWaterDue: '2027-03-17',
    });
  });

  it.each([
    [{ method: 'soil' }, 'noWaterSchedule'],
    [{ pottedDate: '2027-03-05' }, 'noWaterSchedule'],
    [{ transferredDate: '2027-03-05' }, 'noWaterSchedule'],
    [{ lastWaterChange: '2027-03-10' }, 'alreadyChanged'],
    [{ lastWaterChange: '2027-03-11' }, 'alreadyChanged'],
    [{ startDate: '2027-03-11' }, 'dateConflict'],
  ] as const)('skips %j as %s', async (fields, skipReason) => {
    const { id } = await seedPropagation(context, fields);

    expect(await recordWaterChanges(context, [id])).toEqual({
      appliedCount: 0,
      skipReasons: [skipReason],
      logs: [],
    });
  });
});
