import { buildDescendant, buildNumberedTree } from '../../../test/plantFixtures';
import { countGenerations, getDescendantState, listIdsToExpand } from '../familyTree';

describe('countGenerations', () => {
  it.each([
    { descendantCount: 0, childrenPerPlant: 1, expected: 1 },
    { descendantCount: 40, childrenPerPlant: 40, expected: 2 },
    { descendantCount: 29, childrenPerPlant: 1, expected: 30 },
  ])(
    'is $expected for $descendantCount descendants at $childrenPerPlant per plant',
    ({ descendantCount, childrenPerPlant, expected }) => {
      expect(countGenerations(buildNumberedTree(descendantCount, childrenPerPlant))).toBe(expected);
    },
  );
});

describe('getDescendantState', () => {
  it.each([
    ['rooting', { stage: 'rooting' }],
    ['failed', { stage: 'rooting', outcome: 'failed' }],
    ['promoted', { stage: 'established', recordType: 'plant' }],
    ['transferred', { stage: 'established', recordType: 'plant', transferredDate: '2027-03-09' }],
  ] as const)('is %s for %j', (expected, fields) => {
    expect(getDescendantState(buildDescendant('1', '0', fields))).toBe(expected);
  });
});

describe('listIdsToExpand', () => {
  it('expands every plant of a tree within maxRevealedCount', () => {
    expect(listIdsToExpand(buildNumberedTree(6, 2), '0', 6)).toEqual(['0', '1', '2']);
  });

  it('stops before a generation that would exceed maxRevealedCount', () => {
    expect(listIdsToExpand(buildNumberedTree(14, 2), '0', 13)).toEqual(['0', '1', '2']);
  });

  it('expands plantId although its own children exceed maxRevealedCount', () => {
    expect(listIdsToExpand(buildNumberedTree(40, 40), '0', 24)).toEqual(['0']);
  });

  it('reveals at most four generations below plantId', () => {
    expect(listIdsToExpand(buildNumberedTree(29, 1), '10', 24)).toEqual(['10', '11', '12', '13']);
  });
});
