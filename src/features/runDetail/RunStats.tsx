import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MS_PER_SECOND } from '@core/time/constants';
import type { Run } from '@core/track/types';
import { getMeanSlopeDeg } from '@core/track/views/runDetail';
import { useFormatter } from '@features/common/useFormatter';
import { StatGrid } from '@ui/components/Stat';

export function RunStats({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const durationSec = (run.endT - run.startT) / MS_PER_SECOND;
  return (
    <>
      <StatGrid
        stats={[
          { label: t('stats.vertical'), quantity: formatter.formatHeight(run.verticalM) },
          { label: t('stats.distance'), quantity: formatter.formatDistance(run.distanceM) },
          { label: t('stats.duration'), quantity: formatter.formatTimer(durationSec) },
        ]}
      />
      <StatGrid
        size="small"
        stats={[
          { label: t('stats.maxSpeed'), quantity: formatter.formatSpeed(run.maxSpeedKmh) },
          { label: t('run.average'), quantity: formatter.formatSpeed(run.avgSpeedKmh) },
          { label: t('run.slope'), quantity: formatter.formatAngle(getMeanSlopeDeg(run)) },
        ]}
      />
    </>
  );
}
