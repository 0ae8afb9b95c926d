const SCRIM_RGB = "6, 10, 22";

/** Darkens any cover, even a white one, enough for the dark palettes' text to reach 4.5:1. */
export const PANEL_SCRIM_OPACITY = 0.84;

export function getScrimColor(opacity: number): string {
  return `rgba(${SCRIM_RGB}, ${opacity})`;
}

/** Evenly spaced gradient stops on a smoothstep curve, which leaves no visible edge. */
export function getScrimGradient(
  startOpacity: number,
  endOpacity: number,
): [string, string, ...string[]] {
  const getStop = (progress: number): string =>
    getScrimColor(startOpacity + (endOpacity - startOpacity) * progress);
  return [getStop(0), getStop(0.07), ...[0.26, 0.5, 0.74, 0.93, 1].map(getStop)];
}
