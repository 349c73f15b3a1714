import type { TFunction } from 'i18next';

import type { DayHeader } from '@core/day/types';

export function getDayTitle({ title, areaName }: DayHeader, t: TFunction): string {
  return title || areaName || t('common.untitledDay');
}

/** `dateText` and the area, unless the title already names it. */
export function getDaySubtitle({ title, areaName }: DayHeader, dateText: string): string {
  return areaName && title && title !== areaName ? `${dateText} · ${areaName}` : dateText;
}
