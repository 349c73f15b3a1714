import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedRoute } from '@core/plannedRoute/types';
import { useFormatter } from '@features/common/useFormatter';
import { LineThumbnail } from '@ui/components/LineThumbnail';
import { ListRow } from '@ui/components/ListRow';
import { useColors } from '@ui/theme';

interface SavedRouteRowProps {
  route: PlannedRoute;
  onPress: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function SavedRouteRow({ route, ...rowProps }: SavedRouteRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = useColors().secondary;
  return (
    <ListRow
      {...rowProps}
      title={route.name}
      subtitle={t('planner.saved.figures', {
        distance: formatter.formatDistance(route.distanceM).text,
        vertical: formatter.formatHeight(route.verticalM).text,
      })}
      leading={
        <LineThumbnail lines={route.steps.map(({ coordinates }) => ({ coordinates, color }))} />
      }
    />
  );
}
