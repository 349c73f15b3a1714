import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkiArea } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { navigateBack } from '@features/common/navigateBack';
import { Screen } from '@features/common/Screen';
import { useAction } from '@features/common/useAction';

import { AreaSearch } from './AreaSearch';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { selectedAreaStore } = useAccount();
  const openArea = useAction(async (area: SkiArea) => {
    await selectedAreaStore.getState().openArea(area);
    navigateBack();
  });
  return (
    <Screen title={t('areaSearch.title')}>
      <AreaSearch onSelect={openArea.run} />
    </Screen>
  );
}
