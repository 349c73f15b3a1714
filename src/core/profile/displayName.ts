import { truncateTitle } from '@core/day/title';

/** In code points, as the server counts. */
export const DISPLAY_NAME_LIMITS = { minLength: 2, maxLength: 30 };

/** Returns the name as it is stored, or null if its length is outside `DISPLAY_NAME_LIMITS`. */
export function parseDisplayName(text: string): string | null {
  const displayName = truncateTitle(text);
  const { length } = Array.from(displayName);
  const { minLength, maxLength } = DISPLAY_NAME_LIMITS;
  return length >= minLength && length <= maxLength ? displayName : null;
}
