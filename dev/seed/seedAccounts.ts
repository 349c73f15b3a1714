import { createLogin } from './createLogin';
import { seedFriends } from './seedFriends';
import { seedSeasons } from './seedSeasons';

/** Mirrors dev/server/logins.py. */
const TEST_PASSWORD = 'firnline-dev';

const SKIER_LOGIN = {
  email: 'skier@example.com',
  password: TEST_PASSWORD,
  displayName: 'Snow Owl',
  description: 'two seasons of days and three friends',
};
const EMPTY_LOGIN = {
  email: 'empty@example.com',
  password: TEST_PASSWORD,
  displayName: 'Fresh Tracks',
  description: 'no days',
};

export const TEST_LOGINS = [SKIER_LOGIN, EMPTY_LOGIN];

/** Creates whatever is missing of `TEST_LOGINS` and their data. */
export async function seedAccounts(apiUrl: string): Promise<void> {
  await createLogin(apiUrl, EMPTY_LOGIN);
  const skier = await createLogin(apiUrl, SKIER_LOGIN);
  await seedSeasons(apiUrl, skier.token);
  await seedFriends(apiUrl, skier.token);
}
