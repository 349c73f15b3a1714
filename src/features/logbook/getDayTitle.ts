import type { TFunction } from 'i18next';

import type { DayHeader } from '@core/day/types';

export function getDayTitle({ title, areaName }: DayHeader, t: TFunction): string {
  return title || areaName || t('common.untitledDay');
}
