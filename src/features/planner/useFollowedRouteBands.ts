import type { MapLine } from '@features/skiMap/overlayData';

export function useFollowedRouteBands(): readonly MapLine[] | undefined {
  return undefined;
}
