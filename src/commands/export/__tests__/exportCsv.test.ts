import { strFromU8 } from 'fflate';
import { seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { getSharedFile, parseSharedCsv } from '../../../../test/sharedFiles';
import { recordWaterChange } from '../../propagations/waterChanges';
import { exportCsv } from '../exportCsv';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-10T12:00:00Z', isPremium: true });
});

it('refuses a free user', async () => {
  const freeContext = await createTestContext();

  await expect(exportCsv(freeContext)).rejects.toMatchObject({
    userMessage: 'This needs Rootkin Premium.',
  });
});

it('names the file after the local date', async () => {
  context.clock.setTimeZone('Pacific/Auckland');

  await exportCsv(context);

  expect(getSharedFile(context).path).toMatch(/\/rootkin-cuttings-2027-03-11\.csv$/);
});

it('starts with the UTF-8 byte order mark', async () => {
  await exportCsv(context);

  expect([...getSharedFile(context).bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('separates records with CRLF', async () => {
  await seedPropagations(context, [{}, {}]);

  await exportCsv(context);

  expect(strFromU8(getSharedFile(context).bytes).split('\r\n')).toHaveLength(3);
});

it('keeps the column order', async () => {
  await exportCsv(context);

  expect(parseSharedCsv(context).columns?.join()).toBe(
    'id,nickname,species,speciesKey,method,stage,outcome,parentPlantId,startDate,rootDate,' +
      'pottedDate,establishedDate,failedDate,waterIntervalDays,lastWaterChange,nextWaterDue,' +
      'notes,createdAt,updatedAt,waterChanges,' +
      'jarNumber,location,failureReason,transferredDate,transferNote',
  );
});

it('has a column for every field of a propagation', async () => {
  const propagation = await seedPropagation(context);

  await exportCsv(context);

  expect(parseSharedCsv(context).columns).toEqual(expect.arrayContaining(Object.keys(propagation)));
});

it('counts the water changes of each propagation', async () => {
  await seedPropagations(context, [{ id: 'first', lastWaterChange: '2027-03-05' }, {}]);
  await recordWaterChange(context, { propagationId: 'first' });

  await exportCsv(context);

  expect(parseSharedCsv(context).rows.map((row) => row.waterChanges)).toEqual(['2', '0']);
});

it('round-trips quotes, commas, emoji and line breaks, with an empty cell for null', async () => {
  const text = { nickname: 'Zoë, "top" 🌱', notes: 'First line\nSecond line' };
  await seedPropagation(context, { ...text, startDate: '2027-03-01', rootDate: null });

  await exportCsv(context);

  expect(parseSharedCsv(context).rows).toMatchObject([
    { ...text, startDate: '2027-03-01', rootDate: '' },
  ]);
});

it.each(['=1+1', '+2 leaves', '-1 node', '@home', '＝1+1', '- trimmed rot\n- fresh water'])(
  'escapes %j, which a spreadsheet would evaluate',
  async (notes) => {
    await seedPropagation(context, { notes });

    await exportCsv(context);

    expect(parseSharedCsv(context).rows).toMatchObject([{ notes: `'${notes}` }]);
  },
);
