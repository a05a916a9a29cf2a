import { calculateBounds, type Point, type Rectangle } from './geometry';

export const EDGE_STROKE_WIDTH = 2;
const MAX_CURVE_WIDTH = 62;
const MAX_LINE_WIDTH = 248;

/**
 * A quadratic curve that is part of one or more edges. Android allocates a bitmap for each Svg, so
 * an edge of any length is drawn as small segments, and siblings share those that they have in common.
 */
export interface EdgeSegment {
  /** SVG path data, in the same coordinates as `frame`. */
  path: string;
  frame: Rectangle;
  isDashed: boolean;
}

interface EdgeTarget extends Point {
  isDashed: boolean;
}

function buildSegment(start: Point, control: Point, end: Point, isDashed: boolean): EdgeSegment {
  return {
    path: `M${start.x},${start.y} Q${control.x},${control.y} ${end.x},${end.y}`,
    frame: calculateBounds([start, end], EDGE_STROKE_WIDTH),
    isDashed,
  };
}

/**
 * One curve leaves `source`, a horizontal line continues in `direction`, and one curve descends
 * from that line to each target. A shared segment is dashed if it leads only to dashed targets.
 */
function buildSideSegments(
  source: Point,
  allTargets: readonly EdgeTarget[],
  direction: number,
): EdgeSegment[] {
  const getDistance = (target: Point): number => Math.abs(target.x - source.x);
  const targets = allTargets
    .filter((target) => Math.sign(target.x - source.x) === direction)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const [nearestTarget] = targets;
  if (nearestTarget === undefined) {
    return [];
  }

  const lineY = (source.y + nearestTarget.y) / 2;
  const getLinePoint = (offset: number): Point => ({ x: source.x + direction * offset, y: lineY });
  const lastSolidIndex = targets.findLastIndex((target) => !target.isDashed);
  let offset = Math.min(MAX_CURVE_WIDTH, getDistance(nearestTarget) / 2);
  const segments = [
    buildSegment(source, getLinePoint(0), getLinePoint(offset), lastSolidIndex < 0),
  ];

  for (const [index, target] of targets.entries()) {
    const curveOffset = getDistance(target) - MAX_CURVE_WIDTH;
    while (offset < curveOffset) {
      const start = getLinePoint(offset);
      offset = Math.min(offset + MAX_LINE_WIDTH, curveOffset);
      segments.push(buildSegment(start, start, getLinePoint(offset), index > lastSolidIndex));
    }
    const corner = getLinePoint(getDistance(target));
    segments.push(buildSegment(getLinePoint(offset), corner, target, target.isDashed));
  }
  return segments;
}

/** Connects a parent to its children, which all have the same `y`. */
export function buildEdgeSegments(source: Point, targets: readonly EdgeTarget[]): EdgeSegment[] {
  return [-1, 1, 0].flatMap((direction) => buildSideSegments(source, targets, direction));
}
