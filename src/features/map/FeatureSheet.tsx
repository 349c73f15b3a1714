import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeatureDetail } from '@core/area/featureDetail';
import type { SkiArea } from '@core/area/types';
import type { Formatter } from '@core/format/formatter';
import { getFeatureName, getFeatureSubtitle } from '@features/common/featureLabels';
import { useFormatter } from '@features/common/useFormatter';
import { ProTag } from '@features/paywall/ProTag';
import { useProGate } from '@features/paywall/useProGate';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { IconButton } from '@ui/components/IconButton';
import { Column, Row } from '@ui/components/Layout';
import { StatGrid, type StatItem } from '@ui/components/Stat';
import { useIsCompact } from '@ui/theme';

import { FeatureProfile } from './FeatureProfile';

/** Durations are shown in whole minutes, and a shorter ride would read as 0. */
const MIN_RIDE_TIME_SEC = 60;

function getFeatureStats(detail: FeatureDetail, formatter: Formatter, t: TFunction): StatItem[] {
  if (detail.type === 'point') {
    return [{ label: t('stats.altitude'), quantity: formatter.formatHeight(detail.elevationM) }];
  }
  const { kind, durationSec } = detail.properties;
  const stats = [
    { label: t('stats.length'), quantity: formatter.formatLength(detail.lengthM) },
    { label: t('stats.vertical'), quantity: formatter.formatHeight(detail.verticalM) },
  ];
  if (kind === 'piste') {
    const quantity = formatter.formatAngle(detail.averageSlopeDeg);
    return [...stats, { label: t('map.detail.averageSlope'), quantity }];
  }
  if (durationSec) {
    const quantity = formatter.formatDuration(Math.max(durationSec, MIN_RIDE_TIME_SEC));
    return [...stats, { label: t('map.detail.rideTime'), quantity }];
  }
  return stats;
}

interface FeatureSheetProps {
  area: SkiArea;
  detail: FeatureDetail;
  onClose: () => void;
}

export function FeatureSheet({ area, detail, onClose }: FeatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const runWithPro = useProGate();
  const { properties } = detail;
  const subtitle = getFeatureSubtitle(properties, t);
  const stats = getFeatureStats(detail, formatter, t);

  function openPlanner(): void {
    router.navigate({
      pathname: '/planner/[areaId]',
      params: { areaId: area.id, destinationId: properties.id },
    });
  }

  return (
    <>
      <Row gap="md">
        <FeatureBadge feature={properties} convention={area.difficultyConvention} />
        <Column fill>
          <AppText role="heading" variant={useIsCompact() ? 'title' : 'sheetTitle'}>
            {getFeatureName(properties, t)}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Column>
        <IconButton variant="tonal" icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <StatGrid stats={stats} columnCount={stats.length} />
      {detail.type === 'line' && (
        <FeatureProfile detail={detail} convention={area.difficultyConvention} />
      )}
      <Button
        icon="directions"
        label={t('map.detail.findWay')}
        trailing={<ProTag />}
        onPress={() => runWithPro(openPlanner)}
      />
    </>
  );
}
