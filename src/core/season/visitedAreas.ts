import { groups, sort } from 'd3-array';

import type { DaySummary } from '@core/day/types';

export interface VisitedArea {
  id: string;
  name: string;
  dayCount: number;
}

/** Most visited first. A renamed area takes its name from the first of its `days`. */
export function listVisitedAreas(days: readonly DaySummary[]): VisitedArea[] {
  const areas = groups(days, (day) => day.areaId).flatMap(([id, areaDays]) => {
    const name = areaDays[0]?.areaName;
    return id && name ? [{ id, name, dayCount: areaDays.length }] : [];
  });
  return sort(areas, (area) => -area.dayCount);
}
