import { MOODS } from "../companion/mood";
import type { Bucket } from "./period";

export interface Point {
  x: number;
  y: number;
}

export interface PlotArea {
  width: number;
  top: number;
  bottom: number;
}

/** Returns a point for the mean of each bucket that has samples, centred in its column. */
export function plotMoods(
  moodBuckets: Bucket[],
  { width, top, bottom }: PlotArea,
): Point[] {
  return moodBuckets.flatMap(({ total, sampleCount }, index) => {
    if (sampleCount === 0) return [];
    const heightFraction = (total / sampleCount - MOODS[0]) / (MOODS.length - 1);
    return {
      x: ((index + 0.5) * width) / moodBuckets.length,
      y: bottom - heightFraction * (bottom - top),
    };
  });
}

/** Returns an SVG path through `points`. It is level at each, so it never overshoots a value. */
export function createCurvePath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) return `M ${x} ${y}`;
      const controlX = (previous.x + x) / 2;
      return `C ${controlX} ${previous.y} ${controlX} ${y} ${x} ${y}`;
    })
    .join(" ");
}
