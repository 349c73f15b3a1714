import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFeatureName } from '@features/common/featureLabels';
import { LoadingState } from '@features/common/LoadStates';
import { useFormatter } from '@features/common/useFormatter';
import { useOpenSettings } from '@features/common/useOpenSettings';
import { Banner } from '@ui/components/Banner';
import { Column, Row } from '@ui/components/Layout';
import { touchTargets } from '@ui/tokens';

import { FollowButton } from '../route/FollowButton';
import { NoRouteNotice } from '../route/NoRouteNotice';
import { SaveRouteButton } from '../saved/SaveRouteButton';
import type { RouteFinder } from './useRouteFinder';

function OutcomeNotice({ finder }: { finder: RouteFinder }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openSettings = useOpenSettings();
  const { outcome, start } = finder;

  switch (outcome.status) {
    case 'loading':
      return <LoadingState blockHeights={[touchTargets.primary]} />;
    case 'needsDestination':
    case 'locating':
      return <Banner icon="gesture-tap" message={t(`planner.find.status.${outcome.status}`)} />;
    case 'needsStart':
      return (
        <Banner
          icon="gesture-tap"
          message={t('planner.find.status.needsStart')}
          action={{ label: t('planner.find.useMyPosition'), onPress: start.selectSkierPosition }}
        />
      );
    case 'locationDenied':
      return (
        <Banner
          tone="warning"
          message={t('planner.find.status.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      );
    case 'startTooFar':
    case 'destinationTooFar':
      return <Banner tone="warning" message={t(`planner.find.status.${outcome.status}`)} />;
    case 'alreadyThere':
      return (
        <Banner
          icon="flag-variant"
          message={t('planner.find.status.alreadyThere', {
            distance: formatter.formatLength(outcome.walkingDistanceM).text,
          })}
        />
      );
    case 'noRoute':
      return (
        <NoRouteNotice alternatives={outcome.alternatives} onApply={finder.applyAlternative} />
      );
  }
}

export function FinderActions({
  areaId,
  finder,
}: {
  areaId: string;
  finder: RouteFinder;
}): ReactNode {
  const { t } = useTranslation();
  if (finder.route === null || finder.destination === null) {
    return <OutcomeNotice finder={finder} />;
  }
  const name = t('planner.find.routeName', {
    name: getFeatureName(finder.destination.properties, t),
  });
  const route = { areaId, name, steps: finder.route.steps };
  return (
    <Row gap="sm">
      <Column fill>
        <SaveRouteButton route={route} label={t('common.save')} variant="outlined" />
      </Column>
      <Column fill>
        <FollowButton route={route} />
      </Column>
    </Row>
  );
}
