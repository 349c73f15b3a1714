import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@features/common/useAction';
import { useOpenSettings } from '@features/common/useOpenSettings';
import type { CurrentPosition } from '@features/recording/useCurrentPosition';
import { Banner } from '@ui/components/Banner';

export function NoPositionBanner({
  requestPosition,
}: Pick<CurrentPosition, 'requestPosition'>): ReactNode {
  const { t } = useTranslation();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const request = useAction(async () => setIsGranted(await requestPosition()));
  const openSettings = useOpenSettings();

  if (isGranted === null) {
    return (
      <Banner
        icon="crosshairs-question"
        message={t('emergency.noPosition')}
        action={{ label: t('map.useLocation'), onPress: request.run }}
      />
    );
  }
  return isGranted ? (
    <Banner icon="crosshairs" message={t('map.locating')} />
  ) : (
    <Banner
      tone="warning"
      message={t('map.locationOff')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
