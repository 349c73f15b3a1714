import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { NamedRoute } from '@core/plannedRoute/types';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { Button } from '@ui/components/Button';
import { useShowToast } from '@ui/components/Toast';

export function FollowButton({ route }: { route: NamedRoute }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { route: followedRoute, setFollowedRoute } = useStore(useAccount().followedRouteStore);
  const isFollowed = followedRoute?.steps === route.steps;
  const toggle = useAction(async () => {
    await setFollowedRoute(isFollowed ? null : route);
    if (!isFollowed) {
      showToast(t('planner.follow.confirmation'));
    }
  });
  return (
    <Button
      label={t(isFollowed ? 'planner.follow.stop' : 'planner.follow.start')}
      variant={isFollowed ? 'outlined' : 'primary'}
      icon={isFollowed ? undefined : 'navigation-variant'}
      size="primary"
      onPress={toggle.run}
    />
  );
}
