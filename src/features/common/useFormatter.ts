import { createContext, use } from 'react';

import type { Formatter } from '@core/format/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats numbers and dates in the signed-in user's language and unit system. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter must be called below FormatterContext');
  }
  return formatter;
}
