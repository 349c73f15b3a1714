import { createHash } from 'node:crypto';

import { getSeason } from '@core/season/season';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, SECONDS_PER_HOUR } from '@core/time/constants';
import { getLocalDate, type LocalDate } from '@core/time/localDate';
import { unwrapResponse, type ApiClient, type ApiSchemas } from '@data/api/client';

import { createRandomGenerator } from '../simulation/random';
import type { SkiDayOptions } from '../simulation/simulateSkiDay';
import { pickSkiDates } from './schedule';
import { createSeedClient } from './seedClient';
import { fetchResort, RESORT_UTC_OFFSET_MIN, uploadDay, type DayPlan } from './uploadDay';

/** By the index of a day, counted back from the newest. */
const TITLES: Partial<Record<number, string>> = {
  0: 'Bluebird day',
  2: 'First tracks',
  3: 'Storm laps in the trees',
  6: 'Top to bottom',
  9: 'Fresh corduroy',
  11: 'Season opener',
  12: 'Spring slush',
  15: 'Deepest day of the year',
  18: 'Above the clouds',
};
const DAYS_PER_GONDOLA_RIDE_DOWN = 5;

export interface SeasonOptions extends Pick<SkiDayOptions, 'speedFactor' | 'maxDifficulty'> {
  currentSeasonDayCount?: number;
  previousSeasonDayCount?: number;
  /** 1 gives days of about 2 to 6 h. */
  durationFactor?: number;
  seed?: number;
  /** The newest day is the one before this timestamp. */
  now?: number;
}

interface DayPage {
  records: Pick<ApiSchemas['DayResponse'], 'id' | 'hasTrack' | 'startedAt'>[];
  deletedIds: string[];
}

/** Equal for each run of the seed, so that no day is uploaded twice. */
function deriveDayId(userId: string, date: LocalDate, indexInSeason: number): string {
  const digest = createHash('md5').update(`${userId} ${getSeason(date)} ${indexInSeason}`);
  return digest.digest('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Newest first. */
function planDays(userId: string, options: SeasonOptions): DayPlan[] {
  const { currentSeasonDayCount = 12, previousSeasonDayCount = 9, durationFactor = 1 } = options;
  const { seed = 1, now = Date.now(), speedFactor = 1, maxDifficulty } = options;
  const random = createRandomGenerator(seed);
  const today = getLocalDate(now, RESORT_UTC_OFFSET_MIN);
  const days = [currentSeasonDayCount, previousSeasonDayCount].flatMap((dayCount, seasonsAgo) =>
    pickSkiDates({ today, seasonsAgo, dayCount }, random)
      .map((date, index) => ({ id: deriveDayId(userId, date, index), date }))
      .reverse(),
  );

  return days.map(({ id, date }, index) => {
    const localStartMin = Math.round(random.getNumber(8.5, 10.25) * MINUTES_PER_HOUR);
    const title = TITLES[index] ?? '';
    const durationHours = title ? random.getNumber(3.6, 5.2) : random.getNumber(1.5, 4);
    return {
      id,
      title,
      seed: seed * 1000 + index,
      startTime: Date.parse(date) + (localStartMin - RESORT_UTC_OFFSET_MIN) * MS_PER_MINUTE,
      durationSec: durationFactor * durationHours * SECONDS_PER_HOUR,
      speedFactor: speedFactor * random.getNumber(0.8, 1.1),
      maxDifficulty,
      endsWithGondolaDown: index % DAYS_PER_GONDOLA_RIDE_DOWN === 0,
    };
  });
}

async function fetchDayPages(api: ApiClient, since?: string): Promise<DayPage[]> {
  const page = await unwrapResponse(api.GET('/days', { params: { query: { since } } }));
  return page.hasMore ? [page, ...(await fetchDayPages(api, page.cursor))] : [page];
}

/** Adds days at Mount Firn to the account of `token`. Edited and deleted days stay as they are. */
export async function seedSeasons(
  apiUrl: string,
  token: string,
  options: SeasonOptions = {},
): Promise<void> {
  const api = createSeedClient(apiUrl, token);
  const [profile, resort, pages] = await Promise.all([
    unwrapResponse(api.GET('/me')),
    fetchResort(api),
    fetchDayPages(api),
  ]);
  const storedDays = new Map(pages.flatMap((page) => page.records).map((day) => [day.id, day]));
  const deletedIds = new Set(pages.flatMap((page) => page.deletedIds));

  for (const plan of planDays(profile.id, options)) {
    const storedDay = storedDays.get(plan.id);
    if (!deletedIds.has(plan.id) && !storedDay?.hasTrack) {
      // An interrupted run can leave a day without its track.
      await uploadDay(api, resort, { ...plan, startTime: storedDay?.startedAt ?? plan.startTime });
    }
  }
}
