import { createFormatter } from './formatter';

const metric = createFormatter('en-GB', 'metric');
const imperial = createFormatter('en-US', 'imperial');

test.each([
  [metric.formatHeight(5491.4), '5,491', 'm'],
  [imperial.formatHeight(1000), '3,281', 'ft'],
  [metric.formatDistance(28_000), '28.0', 'km'],
  [metric.formatDistance(452_300), '452', 'km'],
  [metric.formatDistance(0), '0', 'km'],
  [imperial.formatDistance(16_093), '10.0', 'mi'],
  [metric.formatLength(640), '640', 'm'],
  [imperial.formatSpeed(100), '62', 'mph'],
  [metric.formatTemperature(-6.2), '−6°', ''],
  [metric.formatTemperature(-0.3), '0°', ''],
  [imperial.formatTemperature(-10), '14°', ''],
  [imperial.formatSnowDepth(1), '0.4', 'in'],
  [metric.formatDuration(3590), '1:00', 'h'],
  [metric.formatDuration(960), '16', 'min'],
  [metric.formatTimer(252), '4:12', ''],
  [metric.formatTimer(8076), '2:14:36', ''],
  [metric.formatFileSize(24_000), '0.1', 'MB'],
])('formats quantity %# as its display value and unit', (quantity, value, unit) => {
  expect(quantity).toMatchObject({ value, unit });
});

test('uses the decimal separator of the locale', () => {
  expect(createFormatter('hr', 'metric').formatDistance(21_400).value).toBe('21,4');
});

test('formats a local date without shifting it', () => {
  expect(metric.formatDate('2027-01-07', 'dayMonthYear')).toBe('7 Jan 2027');
});

test('formats a clock time at the given UTC offset', () => {
  expect(metric.formatClockTime(Date.parse('2027-01-07T01:05:00Z'), 9 * 60)).toBe('10:05');
});
