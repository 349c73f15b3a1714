import type { FileChooser } from '@playwright/test';

import { MS_PER_DAY } from '@core/time/constants';
import { exportDayAsGpx } from '@core/trackFile/exportDays';

import { createSeedClient } from '../../dev/seed/seedClient';
import { fetchResort, RESORT_UTC_OFFSET_MIN } from '../../dev/seed/uploadDay';
import { simulateSkiDay } from '../../dev/simulation/simulateSkiDay';
import type { TestUser } from './fixtures';
import type { Phone } from './phone';
import { API_URL } from './urls';

const FIRST_START_TIME = Date.parse('2025-01-15T09:00:00+01:00');

/** One simulated GPX day in the demo resort for each title, on consecutive dates. */
export async function buildResortFiles(user: TestUser, titles: string[]) {
  const { features } = await fetchResort(createSeedClient(API_URL, user.token));
  return titles.map((title, index) => {
    const points = simulateSkiDay(features, {
      seed: index + 1,
      startTime: FIRST_START_TIME + index * MS_PER_DAY,
      durationSec: 3600,
    });
    const day = { points, name: title, utcOffsetMin: RESORT_UTC_OFFSET_MIN, edits: null };
    const { name, mimeType, content } = exportDayAsGpx(day);
    return { name, mimeType, buffer: Buffer.from(content) };
  });
}

export async function chooseFiles(phone: Phone, files: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressButton(phone.t('import.chooseFiles')),
  ]);
  await fileChooser.setFiles(files);
}
