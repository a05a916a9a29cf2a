import {
  calculateSuccessPercent,
  countGrowing,
  findBestMethod,
  listRootingTimes,
  type MethodTotals,
  rankMethods,
  sumTotals,
} from '../statistics';
import { selectRecentMonths } from '../statisticsByMonth';

function buildTotals(fields: Partial<MethodTotals>): MethodTotals {
  return { ...sumTotals([]), method: 'water', ...fields };
}

describe('calculateSuccessPercent', () => {
  it('excludes active propagations', () => {
    const totals = buildTotals({ propagationCount: 10, succeededCount: 2, failedCount: 1 });

    expect(calculateSuccessPercent(totals)).toBe(67);
  });

  it('rounds 57.5 up', () => {
    expect(calculateSuccessPercent(buildTotals({ succeededCount: 23, failedCount: 17 }))).toBe(58);
  });

  it('returns null for two outcomes', () => {
    expect(calculateSuccessPercent(buildTotals({ succeededCount: 2 }))).toBeNull();
  });
});

describe('countGrowing', () => {
  it('excludes outcomes and transfers', () => {
    const totals = buildTotals({
      propagationCount: 10,
      succeededCount: 3,
      failedCount: 2,
      transferredCount: 1,
    });

    expect(countGrowing(totals)).toBe(4);
  });
});

describe('rankMethods', () => {
  it('puts a method without a rate after one with 0%', () => {
    const water = buildTotals({ method: 'water', succeededCount: 2 });
    const soil = buildTotals({ method: 'soil', failedCount: 3 });

    expect(rankMethods([water, soil])).toEqual([soil, water]);
  });

  it('breaks a tie by sample size', () => {
    const water = buildTotals({ method: 'water', succeededCount: 3 });
    const leca = buildTotals({ method: 'leca', succeededCount: 9 });

    expect(rankMethods([water, leca])).toEqual([leca, water]);
  });
});

describe('findBestMethod', () => {
  it('ignores a method with fewer than three outcomes', () => {
    const water = buildTotals({ method: 'water', succeededCount: 2 });
    const soil = buildTotals({ method: 'soil', succeededCount: 2, failedCount: 1 });

    expect(findBestMethod([water, soil])).toBe(soil);
  });

  it('does not recommend a method that has always failed', () => {
    expect(findBestMethod([buildTotals({ failedCount: 4 })])).toBeNull();
  });
});

describe('listRootingTimes', () => {
  it('rounds the average to whole days', () => {
    expect(listRootingTimes([buildTotals({ rootedCount: 2, daysToRootSum: 25 })])).toEqual([
      { method: 'water', averageDays: 13, rootedCount: 2 },
    ]);
  });

  it('omits a method in which nothing has rooted', () => {
    expect(listRootingTimes([buildTotals({ propagationCount: 4 })])).toEqual([]);
  });
});

describe('selectRecentMonths', () => {
  it('does not skip a short month when today is the 31st', () => {
    const months = selectRecentMonths([], '2027-03-31').map(({ month }) => month);

    expect(months.slice(-4)).toEqual(['2026-12-01', '2027-01-01', '2027-02-01', '2027-03-01']);
  });
});
