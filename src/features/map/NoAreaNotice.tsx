import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaMatch } from '@core/area/types';
import { AreaList } from '@features/areaSearch/AreaList';
import { CachedResultsBanner } from '@features/areaSearch/CachedResultsBanner';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Column } from '@ui/components/Layout';
import { useIsCompact } from '@ui/theme';

interface NoAreaNoticeProps {
  nearestMatch: AreaMatch | null;
  isFromCache: boolean;
}

export function NoAreaNotice({ nearestMatch, isFromCache }: NoAreaNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { selectedAreaStore } = useAccount();
  const openArea = useAction(selectedAreaStore.getState().openArea);
  const retryLookup = useAction(selectedAreaStore.getState().retryLookup);
  return (
    <Column gap="sm">
      <AppText role="heading" variant={useIsCompact() ? 'title' : 'sheetTitle'}>
        {t(isFromCache ? 'map.noCachedAreaTitle' : 'map.noAreaTitle')}
      </AppText>
      {isFromCache && <CachedResultsBanner onRetry={retryLookup.run} />}
      {nearestMatch ? (
        <AreaList title={t('map.nearestArea')} matches={[nearestMatch]} onSelect={openArea.run} />
      ) : (
        <AppText color="textSecondary">{t('map.noArea')}</AppText>
      )}
    </Column>
  );
}
