import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BackupStatus } from '@core/day/types';
import { PagedList } from '@features/common/PagedList';
import type { SavedRoute } from '@state/plannedRoutesStore';
import { AppText } from '@ui/components/AppText';
import { Divider } from '@ui/components/Divider';
import { Icon, type IconName } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';
import { SectionLabel } from '@ui/components/SectionLabel';
import type { ColorName } from '@ui/tokens';

import { SavedRouteMenu } from './SavedRouteMenu';
import { SavedRouteRow } from './SavedRouteRow';

const ROUTE_PAGE_SIZE = 10;
const BACKUP_APPEARANCES: Record<BackupStatus['state'], { icon: IconName; color: ColorName }> = {
  synced: { icon: 'cloud-check-outline', color: 'textSecondary' },
  pending: { icon: 'cloud-upload-outline', color: 'textSecondary' },
  refused: { icon: 'cloud-alert-outline', color: 'error' },
};

function BackupLabel({ state }: Pick<BackupStatus, 'state'>): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = BACKUP_APPEARANCES[state];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={{ flexShrink: 1 }}>
        {t(`planner.saved.backup.${state}`)}
      </AppText>
    </Row>
  );
}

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
              <BackupLabel state={route.backup.state} />
            </SavedRouteRow>
          </Fragment>
        )}
      />
    </View>
  );
}
