import {
  applyPan,
  applyZoom,
  getInitialTransform,
  getMountedRegion,
  listAvailableSteps,
} from '../viewport';

const ROOT_FRAME = { left: -50, top: 0, width: 100, height: 100 };

/** A 400 × 500 viewport on content that is centred on x = 0. */
function buildViewport(contentWidth: number, contentHeight: number) {
  const contentBounds = {
    left: -contentWidth / 2,
    top: 0,
    width: contentWidth,
    height: contentHeight,
  };
  return { width: 400, height: 500, contentBounds };
}

it.each([
  { width: 200, height: 200 },
  { width: 420, height: 520 },
  { width: 5000, height: 5000 },
])('shows content of $width × $height from its root at full size', ({ width, height }) => {
  const transform = getInitialTransform(buildViewport(width, height), ROOT_FRAME);

  expect(transform).toMatchObject({ x: 200, scale: 1 });
  expect(transform.y).toBeCloseTo(0);
});

describe('with content of 2000 × 2000', () => {
  const viewport = buildViewport(2000, 2000);
  const transform = { x: 200, y: -500, scale: 1 };

  it('stops a pan at the edges of the content', () => {
    expect(applyPan(viewport, transform, { x: 9000, y: -9000 })).toEqual({
      x: 1000,
      y: -1500,
      scale: 1,
    });
  });

  it('keeps the content under focalPoint during a zoom', () => {
    expect(applyZoom(viewport, transform, 1.5, { x: 100, y: 100 })).toEqual({
      x: 250,
      y: -800,
      scale: 1.5,
    });
  });

  it.each([
    { factor: 0.01, scale: 0.5 },
    { factor: 100, scale: 1.5 },
  ])('limits a zoom by $factor to scale $scale', ({ factor, scale }) => {
    expect(applyZoom(viewport, transform, factor, { x: 0, y: 0 }).scale).toBe(scale);
  });

  it('offers no step beyond the top left corner or the largest scale', () => {
    expect(listAvailableSteps(viewport, { x: 1500, y: 0, scale: 1.5 })).toEqual([
      'panDown',
      'panRight',
      'zoomOut',
    ]);
  });

  it('mounts the visible region with a margin', () => {
    // The visible region is 400 × 500 at (-200, 500).
    expect(getMountedRegion(viewport, transform)).toEqual({
      left: -480,
      top: 320,
      width: 960,
      height: 1120,
    });
  });
});
