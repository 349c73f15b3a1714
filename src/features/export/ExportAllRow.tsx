import type { ReactNode } from 'react';

export function ExportAllRow(): ReactNode {
  return null;
}
