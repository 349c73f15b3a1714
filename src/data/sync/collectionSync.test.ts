import { MS_PER_DAY, MS_PER_HOUR } from '@core/time/constants';
import { buildDay } from '@test/factories/days';
import { PAGE_SIZE } from '@test/server/recordTable';
import {
  buildDayPoints,
  createSyncFixture,
  FIRST_RUN_EDITS,
  flushPendingWork,
} from '@test/fixtures/sync';

/** Both devices have the day. The second is offline, and its clock is an hour later. */
async function shareDay() {
  const fixture = createSyncFixture();
  const [first, second] = [await fixture.launchDevice(), await fixture.launchDevice()];
  const dayId = await first.recordDay();
  await second.setOnline(false);
  second.services.clock.advanceTime(MS_PER_HOUR);
  return { ...fixture, first, second, dayId };
}

test('a deleted day stays deleted after a later offline rename', async () => {
  const { first, second, dayId, user } = await shareDay();
  await first.daysStore.getState().deleteDay(dayId);
  await flushPendingWork();

  await second.daysStore.getState().renameDay(dayId, 'Powder');
  await second.setOnline(true);

  expect(user.days.listRecords()).toEqual([]);
  expect(second.daysStore.getState().days).toEqual([]);
});

test('a trim and a later offline rename both survive', async () => {
  const { first, second, dayId } = await shareDay();
  await first.daysStore.getState().applyEdits(dayId, FIRST_RUN_EDITS);

  await second.daysStore.getState().renameDay(dayId, 'Powder');
  await second.setOnline(true);

  expect(first.daysStore.getState().days).toMatchObject([{ title: 'Powder', runCount: 1 }]);
  expect(second.daysStore.getState().days).toEqual(first.daysStore.getState().days);
});

test('a rename from a clock a year ahead loses to a later rename', async () => {
  const { first, second, dayId } = await shareDay();
  await first.setOnline(false);
  second.services.clock.advanceTime(365 * MS_PER_DAY);
  await second.daysStore.getState().renameDay(dayId, 'Earlier');
  await second.setOnline(true);

  first.services.clock.advanceTime(MS_PER_HOUR);
  await first.daysStore.getState().renameDay(dayId, 'Later');
  await first.setOnline(true);

  expect(second.daysStore.getState().days).toMatchObject([{ title: 'Later' }]);
});

test('a day uploaded a week late reaches the other device', async () => {
  const { first, second, server } = await shareDay();
  const lateDayId = await second.recordDay(buildDayPoints(1));
  server.clock.advanceTime(8 * MS_PER_DAY);
  await first.recordDay(buildDayPoints(7));

  await second.setOnline(true);

  expect(first.daysStore.getState().days.map((day) => day.id)).toContain(lateDayId);
});

test('an edit during an upload is uploaded too', async () => {
  const { first, server, user } = await shareDay();
  const heldReply = server.failures.holdNextReply(/^PUT .*track$/);
  const dayId = await first.recordDay(buildDayPoints(1));

  await first.daysStore.getState().renameDay(dayId, 'Powder');
  (await heldReply)();
  await flushPendingWork();

  expect(user.days.findRecord(dayId)?.title).toBe('Powder');
});

test('the reply to an upload does not restore a day deleted meanwhile', async () => {
  const { first, server, dayId, user } = await shareDay();
  const heldReply = server.failures.holdNextReply(/^PUT/);
  await first.daysStore.getState().renameDay(dayId, 'Powder');
  const releaseReply = await heldReply;

  await first.daysStore.getState().deleteDay(dayId);
  releaseReply();
  await flushPendingWork();

  expect(first.daysStore.getState().days).toEqual([]);
  expect(user.days.listRecords()).toEqual([]);
});

test('a new device downloads every page and no track', async () => {
  const { server, user, launchDevice } = createSyncFixture();
  const days = Array.from({ length: 2 * PAGE_SIZE + 1 }, () => buildDay());
  days.forEach((day) => user.days.saveRecord({ ...day, hasTrack: true }));

  const device = await launchDevice();

  expect(device.daysStore.getState().days).toHaveLength(days.length);
  expect(server.requestLines.filter((line) => line.endsWith('/track'))).toEqual([]);
});
