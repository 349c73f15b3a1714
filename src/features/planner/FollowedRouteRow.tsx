import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { IconBadge } from '@ui/components/IconBadge';
import { IconButton } from '@ui/components/IconButton';
import { ListRow } from '@ui/components/ListRow';

import { SavedRouteRow } from './saved/SavedRouteRow';
import { useSavedRoutes } from './saved/useSavedRoutes';

export function FollowedRouteRow({ areaId }: { areaId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { route, setFollowedRoute } = useStore(useAccount().followedRouteStore);
  const savedRoutes = useSavedRoutes(areaId);
  const follow = useAction(setFollowedRoute);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const visibleRoute = areaId === null || route?.areaId === areaId ? route : null;

  if (visibleRoute === null && savedRoutes.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        title={visibleRoute?.name ?? t('planner.follow.select')}
        subtitle={visibleRoute ? t('planner.follow.title') : undefined}
        leading={<IconBadge icon="sign-direction" size={44} />}
        onPress={savedRoutes.length > 0 ? () => setIsDialogOpen(true) : undefined}
        actions={
          visibleRoute && (
            <IconButton
              icon="eye-off-outline"
              label={t('planner.follow.hide')}
              size="glove"
              onPress={() => follow.run(null)}
            />
          )
        }
      />
      {isDialogOpen && (
        <Dialog title={t('planner.follow.select')} onClose={() => setIsDialogOpen(false)}>
          <View>
            {savedRoutes.map((savedRoute) => (
              <SavedRouteRow
                key={savedRoute.id}
                route={savedRoute}
                onPress={() => {
                  setIsDialogOpen(false);
                  void follow.run(savedRoute);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
