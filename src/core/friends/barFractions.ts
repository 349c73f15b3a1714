/** Scales two values so that the larger one fills its bar. */
export function getBarFractions(ownValue = 0, friendValue = 0): [number, number] {
  const maxValue = Math.max(ownValue, friendValue);
  return maxValue === 0 ? [0, 0] : [ownValue / maxValue, friendValue / maxValue];
}
