import { buildArea } from '@test/factories/areas';

import { createRegionAround, selectAreaInRegion } from './mapRegion';

const DOMAIN = buildArea({ id: 'domain', bbox: [6.4, 45.2, 6.7, 45.5] });
const NESTED_AREA = buildArea({ id: 'nested', bbox: [6.5, 45.3, 6.6, 45.4] });
const NEIGHBOR = buildArea({ id: 'neighbor', bbox: [6.72, 45.2, 6.8, 45.5] });
const AREAS = [DOMAIN, NESTED_AREA, NEIGHBOR];

test.each([
  ['the smaller of nested areas', 6.55, null, NESTED_AREA],
  ['the current area over one nested in it', 6.55, DOMAIN, DOMAIN],
  ['the area at the center over the current one', 6.722, DOMAIN, NEIGHBOR],
  ['the current area between two areas', 6.715, DOMAIN, DOMAIN],
  ['the nearer of two visible areas', 6.715, null, NEIGHBOR],
  ['nothing when no area is visible', 7, DOMAIN, null],
])('selects %s', (_name, lon, currentArea, expectedArea) => {
  const region = createRegionAround({ lat: 45.35, lon });

  expect(selectAreaInRegion(region, AREAS, currentArea)).toBe(expectedArea);
});
