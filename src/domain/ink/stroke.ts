/** `x` and `y` are layout points, `t` is in milliseconds. */
export interface StrokePoint {
  x: number;
  y: number;
  t: number;
}

export interface Stroke {
  points: StrokePoint[];
  /** The index of the box that holds the stroke's centre, from the left; null on the free line. */
  digitSlot: number | null;
}
