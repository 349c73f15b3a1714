import { expect } from '@playwright/test';

import { summarizeDay } from '@core/day/summary';
import type { SkiDay } from '@core/day/types';
import { findOwnLatestDay, summarizeOwnSeasons } from '@core/friends/ownSeasons';
import type { AccountContext } from '@data/accountContext';
import { unwrapResponse } from '@data/api/client';
import { createFriendApi } from '@data/friends/friendApi';
import { buildDay, buildDayAnalysis, buildDaySummary } from '@test/factories/days';

import { describeEachServer, test } from './contractFixture';

/** Newest first. The second day is on 1 July only in local time. */
const DAYS = [
  buildDay({
    startedAt: Date.parse('2025-02-01T09:00:00Z'),
    title: 'Private title',
    analysis: buildDayAnalysis({ verticalM: 4950, runCount: 12, maxSpeedKmh: 76 }),
  }),
  buildDay({ startedAt: Date.parse('2024-06-30T21:00:00Z'), utcOffsetMin: 720 }),
  buildDay({ startedAt: Date.parse('2024-03-01T09:00:00Z') }),
];
const DAY_SUMMARIES = DAYS.map((day) => buildDaySummary(summarizeDay(day)));

async function uploadDays({ api }: AccountContext, days: SkiDay[]) {
  for (const { id, ...body } of days) {
    await unwrapResponse(api.PUT('/days/{day_id}', { params: { path: { day_id: id } }, body }));
  }
}

async function setUpInvitation(createAccount: () => Promise<AccountContext>) {
  const sender = await createAccount();
  const senderApi = createFriendApi(sender);
  const recipientApi = createFriendApi(await createAccount());
  const { code } = await senderApi.createInvitation();
  return { sender, senderApi, recipientApi, code };
}

describeEachServer(() => {
  test('gives a friend only a name and the totals that the app computes', async ({
    createAccount,
  }) => {
    const { sender, recipientApi, code } = await setUpInvitation(createAccount);
    await uploadDays(sender, DAYS);

    await recipientApi.acceptInvitation(code);

    expect(await recipientApi.fetchFriends()).toEqual([
      {
        id: sender.userId,
        displayName: expect.any(String),
        since: expect.any(Number),
        seasons: summarizeOwnSeasons(DAY_SUMMARIES),
      },
    ]);
  });

  test('gives a friend only the date and totals of each latest day', async ({ createAccount }) => {
    const { sender, recipientApi, code } = await setUpInvitation(createAccount);
    await uploadDays(sender, DAYS);

    await recipientApi.acceptInvitation(code);

    expect(await recipientApi.fetchLatestDays(sender.userId)).toEqual({
      '2024/25': findOwnLatestDay(DAY_SUMMARIES, '2024/25'),
      '2023/24': findOwnLatestDay(DAY_SUMMARIES, '2023/24'),
    });
  });

  test('accepts exactly one of two simultaneous uses of a code', async ({ createAccount }) => {
    const { recipientApi, code } = await setUpInvitation(createAccount);
    const apis = [recipientApi, createFriendApi(await createAccount())];

    const results = await Promise.allSettled(apis.map((api) => api.acceptInvitation(code)));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'invitation_used' } },
    ]);
  });

  test('keeps a fresh code from an existing friend pending', async ({ createAccount }) => {
    const { senderApi, recipientApi, code } = await setUpInvitation(createAccount);
    await recipientApi.acceptInvitation(code);
    const { code: freshCode } = await senderApi.createInvitation();

    await recipientApi.acceptInvitation(freshCode);

    expect(await senderApi.fetchInvitations()).toMatchObject([{ code: freshCode }]);
  });

  test('refuses a revoked code', async ({ createAccount }) => {
    const { senderApi, recipientApi, code } = await setUpInvitation(createAccount);

    await senderApi.revokeInvitation(code);

    await expect(recipientApi.acceptInvitation(code)).rejects.toThrow('code=invitation_revoked');
  });

  test('refuses the code of the current user', async ({ createAccount }) => {
    const { senderApi, code } = await setUpInvitation(createAccount);

    await expect(senderApi.acceptInvitation(code)).rejects.toThrow('code=invitation_self');
  });

  test('refuses an unknown code', async ({ account }) => {
    const request = createFriendApi(account).acceptInvitation('22222222');

    await expect(request).rejects.toThrow('code=invitation_unknown');
  });

  test('refuses an email address without a top-level domain', async ({ account }) => {
    const request = createFriendApi(account).createInvitation('ibex@example');

    await expect(request).rejects.toThrow('code=invalid_request');
  });

  test('refuses the stats of a removed friend', async ({ createAccount }) => {
    const { sender, recipientApi, code } = await setUpInvitation(createAccount);
    await recipientApi.acceptInvitation(code);

    await recipientApi.removeFriend(sender.userId);

    await expect(recipientApi.fetchLatestDays(sender.userId)).rejects.toThrow('status=404');
  });
});
