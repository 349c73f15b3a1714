import type { TFunction } from 'i18next';

import type { DayHeader } from '@core/day/types';

export function getDayTitle(
  { title, areaName }: Pick<DayHeader, 'title' | 'areaName'>,
  t: TFunction,
): string {
  return title || areaName || t('common.untitledDay');
}
