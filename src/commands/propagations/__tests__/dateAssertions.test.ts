import { buildPropagation } from '../../../../dev/seeding/builders';
import { createTestContext } from '../../../../test/createTestContext';
import type { Propagation } from '../../../domain/propagation';
import { assertValidLifecycleDates } from '../dateAssertions';

const POTTED = {
  startDate: '2027-03-01',
  rootDate: '2027-03-04',
  pottedDate: '2027-03-07',
} as const;

/** Today is 10 March 2027. */
async function validateChange(storedFields: Partial<Propagation>, changes: Partial<Propagation>) {
  const stored = buildPropagation(storedFields);
  assertValidLifecycleDates(await createTestContext(), { ...stored, ...changes }, stored);
}

describe('assertValidLifecycleDates', () => {
  it.each([
    ['startDate', '2027-03-05', 'The start can’t be after roots appeared (4 Mar).'],
    ['rootDate', '2027-02-28', 'Roots can’t appear before the cutting was taken (1 Mar).'],
    ['rootDate', '2027-03-08', 'Roots can’t appear after it was potted (7 Mar).'],
    ['pottedDate', '2027-03-03', 'It can’t be potted before roots appeared (4 Mar).'],
    ['establishedDate', '2027-03-06', 'It can’t be established before it was potted (7 Mar).'],
    ['failedDate', '2027-03-06', 'It can’t fail before it was potted (7 Mar).'],
    [
      'transferredDate',
      '2027-03-06',
      'It can’t be given away or sold before it was potted (7 Mar).',
    ],
  ])('refuses %s %s and names the other date', async (field, date, userMessage) => {
    await expect(validateChange(POTTED, { [field]: date })).rejects.toMatchObject({
      field,
      userMessage,
    });
  });

  it('accepts equal dates', async () => {
    await expect(
      validateChange(POTTED, { rootDate: '2027-03-01', pottedDate: '2027-03-01' }),
    ).resolves.toBeUndefined();
  });

  it('refuses a future date', async () => {
    await expect(validateChange(POTTED, { pottedDate: '2027-03-11' })).rejects.toMatchObject({
      field: 'pottedDate',
      userMessage: 'That day hasn’t come yet. Choose today or earlier.',
    });
  });

  it('refuses a date that is not on the calendar', async () => {
    await expect(validateChange(POTTED, { startDate: '2027-02-30' })).rejects.toMatchObject({
      field: 'startDate',
      userMessage: 'Choose a date.',
    });
  });

  it('accepts an unchanged date that is tomorrow after westward travel', async () => {
    await expect(
      validateChange({ rootDate: '2027-03-11' }, { startDate: '2027-03-02' }),
    ).resolves.toBeUndefined();
  });
});
