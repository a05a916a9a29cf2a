import { buildEdgeSegments } from '../edgeSegments';

const SOURCE = { x: 0, y: 0 };

it('draws a long edge as segments that each start where the previous one ends', () => {
  const segments = buildEdgeSegments(SOURCE, [{ x: -500, y: 56, isDashed: false }]);

  expect(segments.map((segment) => segment.path)).toEqual([
    'M0,0 Q0,28 -62,28',
    'M-62,28 Q-62,28 -310,28',
    'M-310,28 Q-310,28 -438,28',
    'M-438,28 Q-500,28 -500,56',
  ]);
});

it('dashes a shared line only beyond the last solid target', () => {
  const segments = buildEdgeSegments(SOURCE, [
    { x: 124, y: 56, isDashed: false },
    { x: 248, y: 56, isDashed: true },
  ]);

  expect(segments).toMatchObject([
    { path: 'M0,0 Q0,28 62,28', isDashed: false },
    { path: 'M62,28 Q124,28 124,56', isDashed: false },
    { path: 'M62,28 Q62,28 186,28', isDashed: true },
    { path: 'M186,28 Q248,28 248,56', isDashed: true },
  ]);
});

it('dashes the whole edge to an only child that is dashed', () => {
  const segments = buildEdgeSegments(SOURCE, [{ x: 0, y: 56, isDashed: true }]);

  expect(segments.map((segment) => segment.isDashed)).toEqual([true, true]);
});
