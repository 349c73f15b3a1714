import { act, screen, userEvent } from '@testing-library/react-native';

import type { UnitSystem } from '@core/profile/types';
import { MS_PER_DAY, MS_PER_MINUTE } from '@core/time/constants';
import { createTestPhone } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { buildForecast } from '@test/factories/forecasts';
import { INITIAL_TIME } from '@test/fakes/fakeClock';
import { renderApp } from '@test/renderApp';

const AREA = buildArea();
const WEATHER_PATH = `/weather/${AREA.id}`;

function createPhoneWithForecast(forecast = buildForecast(), units: UnitSystem = 'metric') {
  const phone = createTestPhone({ units });
  phone.areaData.addArea(AREA);
  phone.areaData.forecasts.set(AREA.id, { ...forecast, fetchedAt: INITIAL_TIME });
  return phone;
}

async function renderTwoDayOldForecast() {
  const { services } = await renderApp(WEATHER_PATH, createPhoneWithForecast());
  await act(async () => {
    services.clock.advanceTime(2 * MS_PER_DAY);
    services.network.setOnline(false);
  });
}

test('a row names each of its values for screen readers', async () => {
  await renderApp(WEATHER_PATH, createPhoneWithForecast());

  expect(screen.getAllByRole('listitem')[0]).toHaveAccessibleName(
    'Today: Snow. Top: high −5°, low −10°. Base: high −2°, low −7°. Snowfall: 14 cm. ' +
      'Wind: 24 km/h, gusts 40 km/h. Freezing level: 900 m',
  );
});

test('values follow the imperial unit system', async () => {
  await renderApp(WEATHER_PATH, createPhoneWithForecast(buildForecast(), 'imperial'));

  expect(screen.getByLabelText(/^Today.*high 23°.*6 in.*15 mph.*2,953 ft$/)).toBeOnTheScreen();
});

test('a missing value is not reported as zero', async () => {
  const days = buildForecast().days.map((day) => ({ ...day, snowfallCm: null }));

  await renderApp(WEATHER_PATH, createPhoneWithForecast(buildForecast({ days })));

  expect(screen.getByLabelText('Snow today: no data')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/Snowfall: no data/)).toHaveLength(7);
});

test('the age advances while the screen is open', async () => {
  const { services } = await renderApp(WEATHER_PATH, createPhoneWithForecast());

  services.clock.advanceTime(12 * MS_PER_MINUTE);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await screen.findByText('Updated 12 min ago')).toBeOnTheScreen();
});

test('a cached forecast is shown with its age', async () => {
  await renderTwoDayOldForecast();

  expect(await screen.findByText('Saved forecast, updated 2 days ago')).toBeOnTheScreen();
});

test('a two-day-old forecast labels its third day as today', async () => {
  await renderTwoDayOldForecast();

  const todayRow = screen.getByRole('listitem', { name: /^Today/ });
  expect(screen.getAllByRole('listitem').indexOf(todayRow)).toBe(2);
});

test('a failed request without a cache reads "Weather unavailable offline"', async () => {
  const phone = createPhoneWithForecast();
  phone.server.failures.add('unreachable', { pattern: /areas/ });

  await renderApp(WEATHER_PATH, phone);

  expect(screen.getByText('Weather unavailable offline')).toBeOnTheScreen();
});

test('Retry loads the forecast', async () => {
  const phone = createPhoneWithForecast();
  phone.server.failures.add('unreachable', { pattern: /areas/ });
  await renderApp(WEATHER_PATH, phone);
  phone.server.failures.clear();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findAllByRole('listitem')).toHaveLength(7);
});

test('an area without data reads "Forecast unavailable for this area"', async () => {
  const phone = createPhoneWithForecast();
  phone.areaData.forecasts.clear();

  await renderApp(WEATHER_PATH, phone);

  expect(screen.getByText('Forecast unavailable for this area')).toBeOnTheScreen();
});

test("the credit opens the provider's site", async () => {
  const { services } = await renderApp(WEATHER_PATH, createPhoneWithForecast());

  await userEvent.press(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' }));

  expect(services.device.openedUrls).toEqual(['https://open-meteo.com/']);
});
