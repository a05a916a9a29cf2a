export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Also the style of an absolutely positioned view. */
export interface Rectangle extends Size {
  left: number;
  top: number;
}

export function getCenterX({ left, width }: Rectangle): number {
  return left + width / 2;
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** The smallest rectangle that holds every point with `padding` around it. */
export function calculateBounds(points: readonly Point[], padding: number): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const left = Math.min(...xValues) - padding;
  const top = Math.min(...yValues) - padding;
  return {
    left,
    top,
    width: Math.max(...xValues) + padding - left,
    height: Math.max(...yValues) + padding - top,
  };
}
