import { clamp } from 'react-native-reanimated';
import { getCenterX, type Point, type Rectangle, type Size } from './geometry';

// Gestures call the functions marked 'worklet' on the UI thread. A worklet is not hoisted, so each
// stands above its callers.

/** At this scale a node is still a 44-point target. */
const MIN_SCALE = 0.5;
const MAX_SCALE = 1.5;
const ZOOM_STEP = 1.5;
/** The part of the viewport's width or height that a button pans by. */
const PAN_STEP = 0.6;
/** The mounted region snaps to this grid, so that a pan renders once per cell, not per frame. */
const REGION_CELL_SIZE = 160;

export const STEP_ACTIONS = [
  'panLeft',
  'panUp',
  'panDown',
  'panRight',
  'zoomOut',
  'zoomIn',
] as const;
export type StepAction = (typeof STEP_ACTIONS)[number];

/** Draws the layout's point P at P × scale + (x, y) in the viewport. */
export interface Transform extends Point {
  scale: number;
}

export interface Viewport extends Size {
  contentBounds: Rectangle;
}

type Range = [min: number, max: number];

/** Content smaller than the viewport is centred horizontally and starts at the top. */
export function getTranslationRanges(viewport: Viewport, scale: number): { x: Range; y: Range } {
  'worklet';
  const { left, top, width, height } = viewport.contentBounds;
  const overflowX = width * scale - viewport.width;
  const overflowY = height * scale - viewport.height;
  const maxX = -left * scale - Math.min(overflowX, 0) / 2;
  const maxY = -top * scale;
  return { x: [maxX - Math.max(overflowX, 0), maxX], y: [maxY - Math.max(overflowY, 0), maxY] };
}

export function clampTransform(viewport: Viewport, { x, y, scale }: Transform): Transform {
  'worklet';
  const ranges = getTranslationRanges(viewport, scale);
  return { x: clamp(x, ranges.x[0], ranges.x[1]), y: clamp(y, ranges.y[0], ranges.y[1]), scale };
}

export function applyPan(viewport: Viewport, { x, y, scale }: Transform, delta: Point): Transform {
  'worklet';
  return clampTransform(viewport, { x: x + delta.x, y: y + delta.y, scale });
}

/** The content under `focalPoint` stays there. */
export function applyZoom(
  viewport: Viewport,
  transform: Transform,
  factor: number,
  focalPoint: Point,
): Transform {
  'worklet';
  const scale = clamp(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / transform.scale;
  return clampTransform(viewport, {
    x: focalPoint.x - (focalPoint.x - transform.x) * ratio,
    y: focalPoint.y - (focalPoint.y - transform.y) * ratio,
    scale,
  });
}

export function applyStep(viewport: Viewport, transform: Transform, action: StepAction): Transform {
  'worklet';
  const { width, height } = viewport;
  const center = { x: width / 2, y: height / 2 };
  switch (action) {
    case 'panLeft':
      return applyPan(viewport, transform, { x: width * PAN_STEP, y: 0 });
    case 'panRight':
      return applyPan(viewport, transform, { x: -width * PAN_STEP, y: 0 });
    case 'panUp':
      return applyPan(viewport, transform, { x: 0, y: height * PAN_STEP });
    case 'panDown':
      return applyPan(viewport, transform, { x: 0, y: -height * PAN_STEP });
    case 'zoomOut':
      return applyZoom(viewport, transform, 1 / ZOOM_STEP, center);
    case 'zoomIn':
      return applyZoom(viewport, transform, ZOOM_STEP, center);
  }
}

/** The actions that would visibly change `transform`. */
export function listAvailableSteps(viewport: Viewport, transform: Transform): StepAction[] {
  'worklet';
  return STEP_ACTIONS.filter((action) => {
    const { x, y, scale } = applyStep(viewport, transform, action);
    return (
      Math.hypot(x - transform.x, y - transform.y) >= 1 || Math.abs(scale - transform.scale) >= 0.01
    );
  });
}

/** The visible part of the layout, with a margin of at least one cell on each side. */
export function getMountedRegion({ width, height }: Size, { x, y, scale }: Transform): Rectangle {
  'worklet';
  const getStart = (translation: number): number =>
    (Math.floor(-translation / scale / REGION_CELL_SIZE) - 1) * REGION_CELL_SIZE;
  const getLength = (length: number): number =>
    (Math.ceil(length / scale / REGION_CELL_SIZE) + 3) * REGION_CELL_SIZE;
  return {
    left: getStart(x),
    top: getStart(y),
    width: getLength(width),
    height: getLength(height),
  };
}

/** Puts `frame` above the middle of the viewport, which leaves room for its children. */
export function centerOnFrame(viewport: Viewport, frame: Rectangle, scale: number): Transform {
  return clampTransform(viewport, {
    x: viewport.width / 2 - getCenterX(frame) * scale,
    y: (viewport.height - frame.height * scale) / 4 - frame.top * scale,
    scale,
  });
}

/** The scale is 1 whatever the size of the tree, because the nodes already have the smallest text. */
export function getInitialTransform(viewport: Viewport, rootFrame: Rectangle): Transform {
  return centerOnFrame(viewport, rootFrame, 1);
}
