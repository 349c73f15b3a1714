import { expect } from '@playwright/test';

import { describeEachServer, test } from './contractFixture';

describeEachServer(() => {
  test('changes only the profile fields that are sent', async ({ account: { api } }) => {
    await api.PUT('/me', { body: { weightKg: 72.5 } });
    await api.PUT('/me', { body: { displayName: 'Renamed' } });

    expect((await api.GET('/me')).data).toMatchObject({ displayName: 'Renamed', weightKg: 72.5 });
  });

  test('refuses a weight out of range', async ({ account: { api } }) => {
    const { error } = await api.PUT('/me', { body: { weightKg: 20 } });

    expect(error?.code).toBe('invalid_request');
  });

  test('refuses an unknown authorization code', async ({ account: { api } }) => {
    const body = {
      code: 'unknown',
      codeVerifier: 'v'.repeat(43),
      redirectUri: 'firnline://auth/callback',
    };

    const { error, response } = await api.POST('/auth/session', { body });

    expect([response.status, error?.code]).toEqual([400, 'invalid_grant']);
  });

  for (const path of ['/auth/session', '/me'] as const) {
    test(`revokes the token on DELETE ${path}`, async ({ account: { api } }) => {
      await api.DELETE(path);

      const { error, response } = await api.GET('/days');

      expect([response.status, error?.code]).toEqual([401, 'unauthorized']);
    });
  }
});
