import type { ReactNode } from 'react';

export function LogbookScreen(): ReactNode {
  return null;
}
