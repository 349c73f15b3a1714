export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

type ZoomInterpolation = [
  'interpolate',
  ['linear'],
  ['zoom'],
  number,
  number,
  number,
  number,
  number,
  number,
];

/** `size` applies at zoom 13, where a small area fills the screen. */
export function scaleWithZoom(size: number): ZoomInterpolation {
  return ['interpolate', ['linear'], ['zoom'], 10, size * 0.4, 13, size, 16, size * 1.7];
}
