import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupLabel } from '@features/common/BackupLabel';
import { PagedList } from '@features/common/PagedList';
import type { SavedRoute } from '@state/plannedRoutesStore';
import { Divider } from '@ui/components/Divider';
import { SectionLabel } from '@ui/components/SectionLabel';

import { SavedRouteMenu } from './SavedRouteMenu';
import { SavedRouteRow } from './SavedRouteRow';

const ROUTE_PAGE_SIZE = 10;
interface SavedRouteListProps {
  routes: readonly SavedRoute[];
  onOpen: (route: SavedRoute) => void;
}

export function SavedRouteList({ routes, onOpen }: SavedRouteListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel>{t('planner.saved.title')}</SectionLabel>
      <PagedList
        items={routes}
        pageSize={ROUTE_PAGE_SIZE}
        renderItem={(route, index) => (
          <Fragment key={route.id}>
            {index > 0 && <Divider />}
            <SavedRouteRow
              route={route}
              onPress={() => onOpen(route)}
              actions={<SavedRouteMenu route={route} />}
            >
              <BackupLabel
                state={route.backup.state}
                text={t(`planner.saved.backup.${route.backup.state}`)}
              />
            </SavedRouteRow>
          </Fragment>
        )}
      />
    </View>
  );
}
