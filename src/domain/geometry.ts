export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function getCentre(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createCentredRect(centre: Point, size: Size): Rect {
  'worklet';
  const { width, height } = size;
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function containsPoint(rect: Rect, point: Point): boolean {
  'worklet';
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

/** The distance between the nearest edges of two rectangles; 0 where they overlap. */
export function getGap(first: Rect, second: Rect): number {
  'worklet';
  const gapX = Math.max(0, first.x - second.x - second.width, second.x - first.x - first.width);
  const gapY = Math.max(0, first.y - second.y - second.height, second.y - first.y - first.height);
  return Math.hypot(gapX, gapY);
}

/** 0 for a `point` inside `rect`. */
export function measureDistance(rect: Rect, { x, y }: Point): number {
  'worklet';
  return getGap(rect, { x, y, width: 0, height: 0 });
}
