import { LABEL_FONT_STACK } from '@core/area/mapLayers';
import type { MapFeature } from '@core/area/types';

const RANGE_SIZE = 256;

/** Returns the ranges that the labels of `features` need. The first is always Basic Latin. */
export function listGlyphRanges(features: readonly MapFeature[]): string[] {
  const rangeStarts = new Set([0]);
  for (const { properties } of features) {
    for (const character of `${properties.name ?? ''}${properties.ref ?? ''}`) {
      const codePoint = character.codePointAt(0) ?? 0;
      rangeStarts.add(codePoint - (codePoint % RANGE_SIZE));
    }
  }
  return Array.from(rangeStarts, (start) => `${start}-${start + RANGE_SIZE - 1}`);
}

export function expandGlyphTemplate(template: string, range: string): string {
  return template.replace('{fontstack}', LABEL_FONT_STACK).replace('{range}', range);
}
