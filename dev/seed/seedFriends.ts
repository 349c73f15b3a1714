import { unwrapResponse } from '@data/api/client';

import { createLogin, type Login } from './createLogin';
import { createSeedClient } from './seedClient';
import { seedSeasons, type SeasonOptions } from './seedSeasons';

const FRIENDS: { login: Login; options: SeasonOptions }[] = [
  {
    login: { email: 'powder.fox@example.com', displayName: 'Powder Fox' },
    options: { seed: 2, currentSeasonDayCount: 5, previousSeasonDayCount: 1, speedFactor: 1.25 },
  },
  {
    login: { email: 'carving.ibex@example.com', displayName: 'Carving Ibex' },
    options: { seed: 3, currentSeasonDayCount: 3, previousSeasonDayCount: 1, durationFactor: 0.6 },
  },
  {
    login: { email: 'mellow.marmot@example.com', displayName: 'Mellow Marmot' },
    options: {
      seed: 4,
      currentSeasonDayCount: 2,
      previousSeasonDayCount: 0,
      durationFactor: 0.4,
      speedFactor: 0.65,
      maxDifficulty: 'easy',
    },
  },
];

/** Gives the account of `token` three friends with days of their own. */
export async function seedFriends(apiUrl: string, token: string): Promise<void> {
  const api = createSeedClient(apiUrl, token);
  const existingFriends = await unwrapResponse(api.GET('/friends'));

  for (const { login, options } of FRIENDS) {
    const friend = await createLogin(apiUrl, login);
    await seedSeasons(apiUrl, friend.token, options);
    if (!existingFriends.some(({ id }) => id === friend.userId)) {
      const { code } = await unwrapResponse(api.POST('/invitations'));
      const friendApi = createSeedClient(apiUrl, friend.token);
      await unwrapResponse(
        friendApi.POST('/invitations/{code}/accept', { params: { path: { code } } }),
      );
    }
  }
}
