import { expect } from '@playwright/test';

import type { SkiDay } from '@core/day/types';
import { MS_PER_DAY } from '@core/time/constants';
import { analyzeTrack } from '@core/track/analyzeTrack';
import { MAX_POINT_COUNT } from '@core/track/types';
import { encodeTrack } from '@core/trackFile/trackCodec';
import type { AccountContext } from '@data/accountContext';
import { unwrapResponse } from '@data/api/client';
import { downloadTrack, uploadTrack } from '@data/days/trackTransfer';
import { buildDay, buildDayAnalysis } from '@test/factories/days';
import { buildDescent, buildLongDay, buildTrack } from '@test/factories/tracks';
import { PAGE_SIZE } from '@test/server/recordTable';

import { describeEachServer, test } from './contractFixture';

const DAY = buildDay({ titleUpdatedAt: 1000, analysisUpdatedAt: 1000 });
const TRACK = encodeTrack(buildTrack([buildDescent()], { hasReceiverData: false }));

function saveDay({ api }: AccountContext, { id, ...body }: SkiDay) {
  return unwrapResponse(api.PUT('/days/{day_id}', { params: { path: { day_id: id } }, body }));
}

function deleteDay({ api }: AccountContext, id: string) {
  return unwrapResponse(api.DELETE('/days/{day_id}', { params: { path: { day_id: id } } }));
}

function listChanges({ api }: AccountContext, since?: string) {
  return unwrapResponse(api.GET('/days', { params: { query: { since } } }));
}

describeEachServer(() => {
  test('stores the largest day that the app can record', async ({ account }) => {
    const points = buildLongDay({ pointCount: MAX_POINT_COUNT });
    const day = buildDay({ analysis: analyzeTrack(points), title: '🎿'.repeat(100) });

    await saveDay(account, day);
    await uploadTrack(account, day.id, encodeTrack(points));

    expect((await listChanges(account)).records).toEqual([{ ...day, hasTrack: true }]);
  });

  test('merges the newer title with the newer analysis', async ({ account }) => {
    const analysis = buildDayAnalysis({ runCount: 1 });
    await saveDay(account, { ...DAY, analysis, analysisUpdatedAt: 2000 });

    const day = await saveDay(account, { ...DAY, title: 'Powder', titleUpdatedAt: 3000 });

    expect(day).toMatchObject({ title: 'Powder', analysis });
  });

  test('keeps the stored title on equal timestamps', async ({ account }) => {
    await saveDay(account, { ...DAY, title: 'First' });

    expect(await saveDay(account, { ...DAY, title: 'Second' })).toMatchObject({ title: 'First' });
  });

  test('never resets healthSaved', async ({ account }) => {
    await saveDay(account, { ...DAY, healthSaved: true });

    expect(await saveDay(account, DAY)).toMatchObject({ healthSaved: true });
  });

  test('clamps future timestamps', async ({ account }) => {
    const future = Date.UTC(2199, 0);

    const day = await saveDay(account, {
      ...DAY,
      titleUpdatedAt: future,
      analysisUpdatedAt: future,
    });

    const tomorrow = account.serverClock.getTime() + MS_PER_DAY;
    expect(Math.max(day.titleUpdatedAt, day.analysisUpdatedAt)).toBeLessThan(tomorrow);
  });

  test('refuses a title above the limit', async ({ account }) => {
    await expect(saveDay(account, { ...DAY, title: 'a'.repeat(101) })).rejects.toMatchObject({
      status: 422,
      code: 'invalid_request',
    });
  });

  test('lists changes after a cursor in upload order, whatever their timestamps', async ({
    account,
  }) => {
    await saveDay(account, buildDay());
    const { cursor } = await listChanges(account);

    await saveDay(account, DAY);

    expect((await listChanges(account, cursor)).records).toMatchObject([{ id: DAY.id }]);
  });

  test('pages changes without a gap or a repeat', async ({ account }) => {
    const days = Array.from({ length: PAGE_SIZE + 1 }, () => buildDay());
    for (const day of days) {
      await saveDay(account, day);
    }

    const firstPage = await listChanges(account);
    const lastPage = await listChanges(account, firstPage.cursor);

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.records, ...lastPage.records]).toMatchObject(days);
  });

  test('lists a day deleted twice as one tombstone', async ({ account }) => {
    await saveDay(account, DAY);

    await deleteDay(account, DAY.id);
    await deleteDay(account, DAY.id);

    expect(await listChanges(account)).toMatchObject({ records: [], deletedIds: [DAY.id] });
  });

  test('refuses uploads that arrive after the deletion', async ({ account }) => {
    const expectedError = { status: 410, code: 'record_deleted' };

    await deleteDay(account, DAY.id);

    await expect(saveDay(account, DAY)).rejects.toMatchObject(expectedError);
    await expect(uploadTrack(account, DAY.id, TRACK)).rejects.toMatchObject(expectedError);
  });

  test('returns an uploaded track unchanged', async ({ account }) => {
    await saveDay(account, DAY);

    await uploadTrack(account, DAY.id, TRACK);

    expect(await downloadTrack(account, DAY.id)).toEqual(TRACK);
  });

  test('has no track before its upload', async ({ account }) => {
    expect(await saveDay(account, DAY)).toMatchObject({ hasTrack: false });

    await expect(downloadTrack(account, DAY.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses a truncated track', async ({ account }) => {
    await saveDay(account, DAY);

    await expect(uploadTrack(account, DAY.id, TRACK.slice(0, -20))).rejects.toMatchObject({
      status: 422,
      code: 'invalid_track',
    });
  });

  test('does not show a day or its track to another user', async ({ account, createAccount }) => {
    await saveDay(account, DAY);
    await uploadTrack(account, DAY.id, TRACK);

    const otherAccount = await createAccount();

    expect((await listChanges(otherAccount)).records).toEqual([]);
    await expect(downloadTrack(otherAccount, DAY.id)).rejects.toMatchObject({ status: 404 });
  });

  test('keeps a day when another user writes and deletes its id', async ({
    account,
    createAccount,
  }) => {
    const expectedDay = await saveDay(account, DAY);
    const otherAccount = await createAccount();

    await saveDay(otherAccount, { ...DAY, title: 'Other', titleUpdatedAt: 2000 });
    await uploadTrack(otherAccount, DAY.id, TRACK);
    await deleteDay(otherAccount, DAY.id);

    expect(await listChanges(account)).toMatchObject({ records: [expectedDay], deletedIds: [] });
  });
});
