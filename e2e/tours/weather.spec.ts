import { MS_PER_DAY } from '@core/time/constants';
import { buildForecast } from '@test/factories/forecasts';

import { createSeedClient } from '../../dev/seed/seedClient';
import { fetchResort } from '../../dev/seed/uploadDay';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { API_URL } from '../support/urls';

/** Keeps the headers, by which the app recognizes its server. */
async function replaceForecastResponse({ page }: Phone, status: number, json: object) {
  await page.route('**/forecast', async (route) =>
    route.fulfill({ response: await route.fetch(), status, json }),
  );
}

test('Weather @check-12', async ({ phone }) => {
  const { t } = phone;
  const teaser = phone.getButton(new RegExp(`^${t('weather.title')}: .*°`));
  await expect(teaser).toBeVisible();
  await phone.captureScreen('weather-teaser');

  await teaser.click();
  await expect(phone.page.getByRole('listitem')).toHaveCount(7);
  await phone.captureScreen('weather');

  await phone.setDevSettings({ isAirplaneMode: true, clockOffsetMs: 2 * MS_PER_DAY });
  await expect(phone.getText(t('weather.age.days', { count: 2 }))).toBeVisible();
  await phone.captureScreen('weather-cached');
});

test('Weather with missing data @check-12', async ({ openPhone, user }) => {
  const api = createSeedClient(API_URL, user.token);
  await api.PUT('/me', { body: { units: 'imperial' } });
  const { area } = await fetchResort(api);
  const phone = await openPhone({
    user,
    path: `/weather/${area.id}`,
    devSettings: { isAirplaneMode: true },
  });
  await expect(phone.getText(phone.t('weather.offlineTitle'))).toBeVisible();
  await phone.captureScreen('weather-offline');

  await replaceForecastResponse(phone, 404, { code: 'no_forecast_data', message: 'No data' });
  await phone.setDevSettings({ isAirplaneMode: false });
  await expect(phone.getText(phone.t('weather.noDataTitle'))).toBeVisible();
  await phone.captureScreen('weather-no-data');

  const forecast = buildForecast({ startTime: Date.now() + MS_PER_DAY });
  const days = forecast.days.map((day, index) =>
    index < 5 ? day : { ...day, weatherCode: null, snowfallCm: null, freezingLevelM: null },
  );
  await replaceForecastResponse(phone, 200, { ...forecast, days, fetchedAt: Date.now() });
  await phone.setDevSettings({ clockOffsetMs: MS_PER_DAY });
  await phone.page.getByRole('link', { name: /Open-Meteo/ }).scrollIntoViewIfNeeded();
  await phone.captureScreen('weather-imperial-missing-values');
});
