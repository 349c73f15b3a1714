import { unwrapResponse } from '@data/api/client';

import { createSeedClient } from '../../dev/seed/seedClient';
import { seedSeasons } from '../../dev/seed/seedSeasons';
import type { TestUser } from './fixtures';
import { API_URL } from './urls';

/** Seeds one day with named runs and a gondola ride down. Returns the path of its summary. */
export async function seedSingleDay({ token }: TestUser, { durationFactor = 0.3 } = {}) {
  await seedSeasons(API_URL, token, {
    currentSeasonDayCount: 0,
    previousSeasonDayCount: 1,
    durationFactor,
  });
  const { records } = await unwrapResponse(createSeedClient(API_URL, token).GET('/days'));
  return `/days/${records[0]?.id}`;
}
