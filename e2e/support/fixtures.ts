import { randomUUID } from 'node:crypto';

import { test as base, expect, type BrowserContext } from '@playwright/test';

import { USER_ID_KEY } from '@data/auth/sessionStorage';

import type { DevSettings } from '../../dev/devSettings';
import { createLogin, type LoginSession } from '../../dev/seed/createLogin';
import { TOKEN_KEY } from '../../dev/standIns/tokenStore';
import { Phone, type PhoneOptions } from './phone';
import { API_URL, PREVIEW_URL } from './urls';

const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

export type TestUser = LoginSession & { email: string };

interface Fixtures {
  /** A new verified account. A null `displayName` leaves its profile incomplete. */
  createUser(displayName?: string | null): Promise<TestUser>;
  /** Starts the app on a new device, signed in as `user` if one is given. */
  openPhone(options?: {
    user?: TestUser;
    devSettings?: Partial<DevSettings>;
    path?: string;
  }): Promise<Phone>;
  user: TestUser;
  /** A device that is signed in as `user`. */
  phone: Phone;
}

export const test = base.extend<PhoneOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  savesScreenshots: [false, { option: true }],

  createUser: ({ language, request }, provide) =>
    provide(async (displayName = 'Snow Owl') => {
      const email = `skier-${randomUUID().slice(0, 8)}@example.com`;
      const session = await createLogin(API_URL, { email, displayName });
      const headers = { Authorization: `Bearer ${session.token}` };
      await request.put(`${API_URL}/me`, {
        headers,
        data: { locale: language },
        failOnStatusCode: true,
      });
      return { ...session, email };
    }),

  async openPhone({ browser, language, fontScale, savesScreenshots }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ user, devSettings, path = '/' } = {}) => {
      const storageItems = {
        apiUrl: API_URL,
        fontScale: String(fontScale),
        devSettings: JSON.stringify({
          state: { isPanelVisible: false, ...devSettings },
          version: 0,
        }),
        ...(user && { [USER_ID_KEY]: user.userId, [TOKEN_KEY]: user.token }),
      };
      const localStorage = Object.entries(storageItems).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        locale: language === 'en' ? 'en-GB' : language,
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(path);
      return new Phone(page, { language, fontScale, savesScreenshots });
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  user: async ({ createUser }, provide) => provide(await createUser()),
  phone: async ({ openPhone, user }, provide) => provide(await openPhone({ user })),
});

export { expect };
