import { ServerUnreachableError } from '@core/errors/requestErrors';
import { MS_PER_DAY } from '@core/time/constants';
import { createTestServices } from '@test/createTestServices';

import { createApiClient, SERVER_TIME_HEADER, unwrapResponse } from './client';
import { loadServerClock } from './serverClock';

const SERVER_TIME = Date.parse('2027-01-09T10:00:00Z');
const SERVER_HEADERS = { [SERVER_TIME_HEADER]: String(SERVER_TIME) };

async function createClientWithResponse(response: Response) {
  const services = createTestServices({ handleRequest: async () => response });
  const onUnauthorized = jest.fn();
  const api = createApiClient(services, await loadServerClock(services), {
    getToken: async () => 'token',
    onUnauthorized,
  });
  return { services, onUnauthorized, getProfile: () => unwrapResponse(api.GET('/me')) };
}

test('a 401 from our server reports the session as unauthorized', async () => {
  const { getProfile, onUnauthorized } = await createClientWithResponse(
    Response.json({ code: 'unauthorized', message: '' }, { status: 401, headers: SERVER_HEADERS }),
  );

  await expect(getProfile()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onUnauthorized).toHaveBeenCalled();
});

test.each([200, 401])(
  'a %i from a captive portal counts as an unreachable server',
  async (status) => {
    const { getProfile, onUnauthorized } = await createClientWithResponse(
      Response.json({}, { status }),
    );

    await expect(getProfile()).rejects.toThrow(ServerUnreachableError);
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test('a reply corrects a clock that is a year ahead, also after a restart', async () => {
  const { getProfile, services } = await createClientWithResponse(
    Response.json({}, { headers: SERVER_HEADERS }),
  );
  services.clock.setTime(SERVER_TIME + 365 * MS_PER_DAY);

  await getProfile();

  expect((await loadServerClock(services)).getTime()).toBe(SERVER_TIME);
});
