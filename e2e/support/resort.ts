import { isLineFeature } from '@core/area/features';
import type { Coordinate } from '@core/geo/types';

import { createSeedClient } from '../../dev/seed/seedClient';
import { fetchResort } from '../../dev/seed/uploadDay';
import type { TestUser } from './fixtures';
import { API_URL } from './urls';

/** The position of a hut or restaurant of the demo resort, or the middle of a piste or lift. */
export async function fetchFeatureCoordinate(
  { token }: TestUser,
  name: string,
): Promise<Coordinate> {
  const { features } = await fetchResort(createSeedClient(API_URL, token));
  const vertices = features
    .filter(({ properties }) => properties.name === name)
    .flatMap((feature) =>
      isLineFeature(feature) ? feature.geometry.coordinates : [feature.geometry.coordinates],
    );
  const middleIndex = (vertices.length - 1) / 2;
  const start = vertices[Math.floor(middleIndex)];
  const end = vertices[Math.ceil(middleIndex)];
  if (!start || !end) {
    throw new Error(`The demo resort has no feature with name=${name}`);
  }
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}
