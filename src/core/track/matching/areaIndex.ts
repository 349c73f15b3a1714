import { getLifts, getPistes } from '@core/area/features';
import type { MapFeature } from '@core/area/types';

import { createLineIndex, type LineIndex } from './lineIndex';

export interface AreaIndex {
  pistes: LineIndex;
  lifts: LineIndex;
}

export function createAreaIndex(features: readonly MapFeature[]): AreaIndex {
  return {
    pistes: createLineIndex(getPistes(features)),
    lifts: createLineIndex(getLifts(features)),
  };
}
