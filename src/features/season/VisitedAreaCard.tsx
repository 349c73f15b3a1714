import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Season } from '@core/season/season';
import type { VisitedArea } from '@core/season/visitedAreas';
import { usePisteProgress } from '@features/pistesSkied/usePisteProgress';
import { Card } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { Column, Row } from '@ui/components/Layout';
import { ProgressBar } from '@ui/components/ProgressBar';
import { Touchable } from '@ui/components/Touchable';

import { CardHeader } from './CardHeader';

export function VisitedAreaCard({
  area,
  season,
}: {
  area: VisitedArea;
  season: Season;
}): ReactNode {
  const { t } = useTranslation();
  const { progress, failure } = usePisteProgress(area.id, season);

  function getDetail(): string {
    if (failure) {
      return t('pistesSkied.unavailable');
    }
    return progress && progress.totalCount > 0
      ? t('pistesSkied.progress', { skiedCount: progress.skiedCount, count: progress.totalCount })
      : t('common.dayCount', { count: area.dayCount });
  }

  return (
    <Touchable
      onPress={() => router.navigate({ pathname: `/pistes/${area.id}`, params: { season } })}
    >
      <Card>
        <Row gap="sm">
          <Column fill gap="sm">
            <CardHeader title={area.name} detail={getDetail()} />
            <ProgressBar label={t('pistesSkied.title')} fraction={progress?.skiedFraction ?? 0} />
          </Column>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </Row>
      </Card>
    </Touchable>
  );
}
