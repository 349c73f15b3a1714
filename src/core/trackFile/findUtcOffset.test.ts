import { findUtcOffsetMin } from './findUtcOffset';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Val Thorens in winter', 45.3, 6.58, '2025-01-15T09:00:59Z', 60],
  ['Val Thorens in summer time', 45.3, 6.58, '2025-04-15T09:00:00Z', 120],
  ['Val Thorens just after midnight', 45.3, 6.58, '2024-12-31T23:30:00Z', 60],
  ['Sierra Nevada', 37.09, -3.39, '2025-01-15T09:00:00Z', 60],
  ['Whistler', 50.08, -122.95, '2025-01-16T00:00:00Z', -480],
  ['Gulmarg', 34.05, 74.38, '2025-01-15T05:00:00Z', 330],
  ['Cardrona', -44.87, 168.95, '2025-06-30T21:00:00Z', 720],
])('finds the UTC offset of %s', (_location, lat, lon, time, expected) => {
  expect(findUtcOffsetMin({ lat, lon, t: Date.parse(time) })).toBe(expected);
});

test('uses the longitude when the system does not know the time zone', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid time zone');
  });

  expect(findUtcOffsetMin({ lat: 48.36, lon: 24.4, t: Date.UTC(2025, 3, 15) })).toBe(120);
});
