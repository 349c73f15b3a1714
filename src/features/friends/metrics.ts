import type { Formatter } from '@core/format/formatter';
import type { Metric } from '@core/friends/types';

export const METRICS = {
  verticalM: { labelKey: 'stats.vertical', formatMethod: 'formatHeight' },
  days: { labelKey: 'stats.days', formatMethod: 'formatCount' },
  runs: { labelKey: 'stats.runs', formatMethod: 'formatCount' },
  distanceM: { labelKey: 'stats.distance', formatMethod: 'formatDistance' },
  movingSec: { labelKey: 'stats.time', formatMethod: 'formatDuration' },
  maxSpeedKmh: { labelKey: 'stats.maxSpeed', formatMethod: 'formatSpeed' },
} as const satisfies Record<Metric, { labelKey: string; formatMethod: keyof Formatter }>;

export const MISSING_VALUE = '–';

export function formatMetric(formatter: Formatter, metric: Metric, value: number): string {
  return formatter[METRICS[metric].formatMethod](value).text;
}
