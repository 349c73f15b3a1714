/** The offline counterpart of the server's search. It does not forgive typos. */
import { sort } from 'd3-array';

import type { LatLon } from '@core/geo/types';

import { getAreaSizeSquareDeg, getDistanceToBoundsM } from './areaGeometry';
import type { AreaMatch, SkiArea } from './types';

const MAX_RESULT_COUNT = 20;

/** Unicode does not decompose these into a base letter and a diacritic. */
const BASE_LETTERS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ð: 'd',
};

export function splitSearchWords(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter);
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether each of `queryWords` is a prefix of one of `words`. */
export function matchesQueryWords(
  words: readonly string[],
  queryWords: readonly string[],
): boolean {
  return queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

export function createMatch(area: SkiArea, position: LatLon | null): AreaMatch {
  return { area, distanceM: position && Math.round(getDistanceToBoundsM(position, area.bbox)) };
}

/** Nearest first. Of the areas that contain `position`, the smaller is first. */
export function rankAreasByDistance(areas: readonly SkiArea[], position: LatLon): AreaMatch[] {
  return sort(
    areas.map((area) => createMatch(area, position)),
    ({ distanceM }) => distanceM,
    ({ area }) => getAreaSizeSquareDeg(area),
  ).slice(0, MAX_RESULT_COUNT);
}

/** Each word of `query` must start a word of the name. Nearest first, then by number of lifts. */
export function filterAreasByName(
  areas: readonly SkiArea[],
  query: string,
  position: LatLon | null,
): AreaMatch[] {
  const queryWords = splitSearchWords(query);
  const matchingAreas = areas.filter(({ name }) =>
    matchesQueryWords(splitSearchWords(name), queryWords),
  );
  return sort(
    matchingAreas.map((area) => createMatch(area, position)),
    ({ distanceM }) => distanceM ?? 0,
    ({ area }) => -area.liftCount,
  ).slice(0, MAX_RESULT_COUNT);
}
