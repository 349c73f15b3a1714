import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackFix } from '@core/day/types';
import { formatCoordinates } from '@core/emergency/coordinates';
import type { Landmark } from '@core/emergency/surroundings';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import { Divider } from '@ui/components/Divider';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { Column, Row } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';
import { Stat } from '@ui/components/Stat';
import { spacing } from '@ui/tokens';

import { describeLandmark, getFixStats } from './positionText';

function CoordinateStat({ label, text }: { label: string; text: string }): ReactNode {
  return <Stat label={label} quantity={{ value: text, unit: '', text }} />;
}

interface PositionDetailsProps {
  fix: TrackFix;
  landmark: Landmark | null;
}

export function PositionDetails({ fix, landmark }: PositionDetailsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { latitude, longitude } = formatCoordinates(fix);
  return (
    <Card style={landmark && { paddingBottom: spacing.xs }}>
      <Row gap="md" align="stretch" justify="space-between" style={{ flexWrap: 'wrap' }}>
        <Column gap="md">
          <CoordinateStat label={t('emergency.latitude')} text={latitude} />
          <CoordinateStat label={t('emergency.longitude')} text={longitude} />
        </Column>
        <Column gap="md">
          {getFixStats(fix, formatter, t).map((stat) => (
            <Stat key={stat.label} {...stat} />
          ))}
        </Column>
      </Row>
      {landmark && (
        <>
          <Divider />
          <Column>
            <AppText variant="label" color="textSecondary">
              {t('emergency.nearestLine')}
            </AppText>
            <ListRow
              {...describeLandmark(landmark, formatter, t)}
              leading={
                <FeatureBadge
                  feature={landmark.feature.properties}
                  convention={landmark.area.difficultyConvention}
                />
              }
            />
          </Column>
        </>
      )}
    </Card>
  );
}
