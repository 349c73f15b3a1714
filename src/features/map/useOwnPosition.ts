import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLon } from '@core/geo/types';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { useThrottledPosition } from '@features/common/useThrottledPosition';
import { useCurrentPosition } from '@features/recording/useCurrentPosition';
import { useShowToast } from '@ui/components/Toast';

interface OwnPosition {
  position: LatLon | null;
  /** Centers the map on the user, after the permission prompt and the first fix if necessary. */
  locateUser: () => void;
  /** True after `locateUser` was denied, until `dismissLocationOff` is called. */
  isLocationOff: boolean;
  dismissLocationOff: () => void;
}

/** Passes the user's position to the area selection. */
export function useOwnPosition(): OwnPosition {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { centerOnPosition, followPosition } = useAccount().selectedAreaStore.getState();
  const { position, requestPosition } = useCurrentPosition();
  const throttledPosition = useThrottledPosition(position);
  const [isLocationOff, setIsLocationOff] = useState(false);
  const isAwaitingFixRef = useRef(false);

  useEffect(() => void followPosition(throttledPosition), [followPosition, throttledPosition]);

  useEffect(() => {
    if (position && isAwaitingFixRef.current) {
      isAwaitingFixRef.current = false;
      void centerOnPosition(position);
    }
  }, [centerOnPosition, position]);

  const locateUser = useAction(async () => {
    if (position) {
      void centerOnPosition(position);
      return;
    }
    isAwaitingFixRef.current = true;
    if (!(await requestPosition())) {
      setIsLocationOff(true);
    } else if (isAwaitingFixRef.current) {
      showToast(t('map.locating'));
    }
  });

  return {
    position,
    locateUser: locateUser.run,
    isLocationOff,
    dismissLocationOff: () => setIsLocationOff(false),
  };
}
