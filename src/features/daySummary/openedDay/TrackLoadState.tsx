import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCause } from '@core/errors/errorCause';
import { LoadingState } from '@features/common/LoadStates';
import { Banner } from '@ui/components/Banner';

import { useOpenedDay } from './openedDayContext';

/** The placeholder of a chart while the track is loading or unavailable. */
export function TrackLoadState({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  const { points } = useOpenedDay();
  if (points.status !== 'error') {
    return <LoadingState blockHeights={[height]} />;
  }
  const cause = getErrorCause(points.error);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t(
        cause === 'offline' || cause === 'notFound' ? `day.track.${cause}` : `errors.${cause}`,
      )}
      action={{ label: t('common.retry'), onPress: points.reload }}
    />
  );
}
