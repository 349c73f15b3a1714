import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@ui/components/Tag';

import { useIsPro } from './useIsPro';

/** Marks a paid feature. Renders nothing for a Pro user. */
export function ProTag(): ReactNode {
  const { t } = useTranslation();
  return !useIsPro() && <Tag label={t('common.pro')} />;
}
