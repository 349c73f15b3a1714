import type { Page } from '@playwright/test';

import { SERVER_TIME_HEADER } from '@data/api/client';

import { API_URL } from './urls';

/** Answers the API paths that match `pathGlob` with an error in the server's format. */
export async function refuseRequests(page: Page, pathGlob: string, status: number, code: string) {
  await page.route(`${API_URL}${pathGlob}`, (route) =>
    route.fulfill({
      status,
      headers: {
        'Access-Control-Expose-Headers': SERVER_TIME_HEADER,
        [SERVER_TIME_HEADER]: String(Date.now()),
      },
      json: { code, message: code },
    }),
  );
}
