import type { UnitSystem } from '@core/profile/types';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';

export type Formatter = QuantityFormatter & DateFormatter & { locale: string };

export function createFormatter(locale: string, unitSystem: UnitSystem): Formatter {
  return { locale, ...createQuantityFormatter(locale, unitSystem), ...createDateFormatter(locale) };
}
