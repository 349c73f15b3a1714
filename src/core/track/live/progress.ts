import { MS_PER_SECOND } from '@core/time/constants';

import { describeRun } from '../describeRun';
import type { AreaIndex } from '../matching/areaIndex';
import type { Section } from '../sections/section';
import { addSection, type RunningTotals, ZERO_TOTALS } from '../totals';
import type { Run } from '../types';
import { type AltitudePoint, downsampleByTime, toAltitudePoints } from '../views/timeline';

export const MAX_SPARKLINE_POINT_COUNT = 240;

/** What a recording has added up to. Its size does not depend on the length of the day. */
export interface Progress {
  totals: RunningTotals;
  lastRun: Run | null;
  sparkline: AltitudePoint[];
  sparklineSpacingMs: number;
}

export const NO_PROGRESS: Progress = {
  totals: ZERO_TOTALS,
  lastRun: null,
  sparkline: [],
  sparklineSpacingMs: 4 * MS_PER_SECOND,
};

export function addProgress(
  progress: Progress,
  sections: readonly Section[],
  area: AreaIndex,
): Progress {
  let { totals, lastRun, sparkline, sparklineSpacingMs } = progress;
  for (const section of sections) {
    totals = addSection(totals, section);
    if (section.kind === 'run') lastRun = describeRun(section, totals, area);
    sparkline = sparkline.concat(
      toAltitudePoints(downsampleByTime(section.samples, sparklineSpacingMs)),
    );
  }
  sparkline = downsampleByTime(sparkline, sparklineSpacingMs);
  while (sparkline.length > MAX_SPARKLINE_POINT_COUNT) {
    sparklineSpacingMs *= 2;
    sparkline = downsampleByTime(sparkline, sparklineSpacingMs);
  }
  return { totals, lastRun, sparkline, sparklineSpacingMs };
}
